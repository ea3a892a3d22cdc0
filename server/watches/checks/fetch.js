import { refusal } from "../../platform/errors.js";
import { OutboundError } from "../../platform/outbound/errors.js";
import { secretHeaderFor, withoutEcho } from "../header.js";
import { conditionalHeaders, validatorsOf } from "./validators.js";

// These say nothing of the site, which was never asked.
const NOT_ASKED = ["bad_address", "private_address"];
const BEYOND_LIMITS = [...NOT_ASKED, "too_large", "too_many_redirects"];

function failed({ code, message }, { readsFailures }) {
  if (code === "aborted")
    throw refusal("unavailable", { message: "The server is shutting down." });
  return readsFailures && !NOT_ASKED.includes(code)
    ? { response: { failure: message }, validators: null }
    : { error: message, beyondLimits: BEYOND_LIMITS.includes(code) };
}

/**
 * Fetches one address for a watch. Gives `{response, validators}`, `{error}`,
 * or `{same: true, validators}` when it is the answer that `stored` describes.
 */
export async function fetchAnswer(services, watch, address, stored) {
  const { outbound, reader, secrets, clock, jobs } = services;
  const traits = await reader.traitsOf(watch.kind);
  const known =
    stored?.address === address && stored.version === traits.version
      ? stored
      : null;
  const secretHeader = secretHeaderFor(secrets, watch, address);
  const statusOnly = traits.readsFailures;

  let answer;
  try {
    answer = await outbound.request(address, {
      headers: statusOnly ? {} : conditionalHeaders(known, clock.now()),
      secretHeader,
      statusOnly,
      signal: jobs.stopping,
    });
  } catch (error) {
    if (error instanceof OutboundError) return failed(error, traits);
    throw error;
  }

  if (known && !statusOnly && answer.status === 304) {
    // After a redirect to somewhere new, "not modified" is about another page.
    return answer.url === known.url
      ? { same: true, validators: known }
      : fetchAnswer(services, watch, address, null);
  }
  const body = withoutEcho(answer.body, secretHeader);
  const response = { ...answer, body, at: clock.now() };
  const validators = validatorsOf(address, traits.version, response);
  return validators.hash === known?.hash
    ? { same: true, validators }
    : { response, validators };
}
