import { STATUS_CODES } from "node:http";
import { DAY_MS, SECOND_MS } from "@webhook-inbox/contract/time";
import { OutboundError } from "../../platform/outbound/errors.js";

const GONE = 410;

/** The wait that a Retry-After value asks for: seconds or a date, up to a day. */
export function waitAskedBy(retryAfter, now) {
  const seconds = Number(retryAfter);
  const waitMs = Number.isNaN(seconds)
    ? Date.parse(retryAfter) - now
    : seconds * SECOND_MS;
  return waitMs > 0 ? Math.min(Math.ceil(waitMs), DAY_MS) : 0;
}

/**
 * Posts JSON text and gives a channel's result. `readRefusal(answer)` can add
 * what a service says in its own way: `{retryAfter, isGone}`.
 */
export async function postJson(
  { outbound, jobs, clock },
  url,
  { body, headers, readRefusal },
) {
  let answer;
  try {
    answer = await outbound.request(url, {
      method: "POST",
      headers: { "content-type": "application/json", ...headers },
      body,
      signal: jobs.stopping,
      statusOnly: !readRefusal,
    });
  } catch (error) {
    if (error instanceof OutboundError) return { error: error.message };
    throw error;
  }
  const { status } = answer;
  if (status >= 200 && status < 300) return {};

  const { retryAfter = answer.headers["retry-after"], isGone } =
    readRefusal?.(answer) ?? {};
  const final = isGone || status === GONE;
  const said = `${status} ${STATUS_CODES[status] ?? ""}`.trim();
  return {
    error: `The address answered ${said}.`,
    retryAfterMs: waitAskedBy(retryAfter, clock.now()),
    final,
  };
}
