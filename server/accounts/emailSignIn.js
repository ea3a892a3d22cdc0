import { CODE_LIFETIME_MS } from "@webhook-inbox/contract/limits";
import { email as emailSchema } from "@webhook-inbox/contract/schemas/accounts";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { invalid, refusal } from "../platform/errors.js";
import { forgetCodes, issueCode, redeemCode } from "./codes.js";
import { startSignIn } from "./signIns.js";
import { findOrCreateUser, normaliseEmail } from "./users.js";

const purposeFor = (email) => `sign in ${email}`;

export async function sendSignInCode(services, typedEmail) {
  const { mailer, print, log } = services;
  const email = normaliseEmail(typedEmail);
  // The route checked it with its invisible characters still in place.
  if (!new RegExp(emailSchema.pattern).test(email))
    throw invalid(`email must be ${emailSchema.description}.`, "email");
  const code = await issueCode(services, purposeFor(email));
  if (!mailer) {
    print(`Sign-in code for ${email}: ${code}`);
    return;
  }
  try {
    await mailer.sendMail({
      to: { address: email },
      subject: `Your sign-in code is ${code}`,
      text: `Enter ${code} to sign in to Webhook Inbox. It works once, for ${CODE_LIFETIME_MS / MINUTE_MS} minutes.\n\nIf you did not ask for it, you can ignore this message.\n`,
    });
  } catch (error) {
    log.error(
      { code: error.code, status: error.responseCode },
      "A sign-in code could not be mailed",
    );
    throw refusal("unavailable", {
      message:
        "The code could not be mailed. Check the address, or try again shortly.",
    });
  }
}

export async function signInWithCode(
  services,
  { email: typedEmail, code, timeZone },
) {
  const email = normaliseEmail(typedEmail);
  await redeemCode(services, purposeFor(email), code);
  return startSignIn(
    services,
    await findOrCreateUser(services, email, timeZone),
  );
}

export function forgetSignInCodes(services, trx, email) {
  return forgetCodes(services, trx, purposeFor(email));
}
