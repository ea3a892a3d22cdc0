import { TRIAL_NOTIFICATIONS } from "@webhook-inbox/contract/limits";

/** Every error code of the HTTP interface. Scripts rely on these names. */
const CATALOGUE = {
  bad_request: [400, "The request could not be read."],
  missing_key: [
    401,
    "Add the source's key as an Authorization: Bearer header or as ?key=.",
  ],
  unknown_key: [401, "No source has this key."],
  revoked_key: [401, "This key was revoked."],
  bad_signature: [
    401,
    "This source accepts only signed requests, on its webhook URL.",
  ],
  wrong_code: [401, "That code is wrong or has expired."],
  wrong_passkey: [
    401,
    "That passkey was not accepted. It may have been removed: sign in with a code.",
  ],
  signed_out: [401, "Sign in to continue."],
  trial_used: [
    402,
    `The trial's ${TRIAL_NOTIFICATIONS} notifications are used up. Choose a plan under the app's Settings.`,
  ],
  plan_needed: [402, "This needs the Watch plan."],
  forbidden: [403, "This is not allowed here."],
  billing_off: [
    403,
    "Purchases are turned off on this server. Ask its operator for a plan.",
  ],
  purchase_declined: [
    403,
    "The purchase was declined. Your plan is unchanged.",
  ],
  not_found: [404, "There is nothing here."],
  method_not_allowed: [405, "Use POST."],
  conflict: [409, "This cannot be done in the present state."],
  too_large: [413, "The request is too large."],
  invalid: [422, "The request is not valid."],
  rate_limited: [429, "Too many requests. Try again shortly."],
  internal: [500, "The server failed to handle this request."],
  unavailable: [
    503,
    "The server cannot use its database right now. Try again shortly.",
  ],
};

/** An answer for the client. Anything else that is thrown is a fault. */
export class Refusal extends Error {}

/** A reason not to start that the operator can mend; shown as one line. */
export class StartError extends Error {}

/** `details` may hold a more exact `message`, a `field` and `retryAfterSeconds`. */
export function refusal(code, details) {
  const [status, message] = CATALOGUE[code];
  return Object.assign(new Refusal(message), { code, status }, details);
}

export function invalid(message, field) {
  return refusal("invalid", { message, field });
}

export function orNotFound(found) {
  if (!found) throw refusal("not_found");
  return found;
}
