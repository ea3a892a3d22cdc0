import {
  FETCH_MAX_BYTES,
  FETCH_MAX_REDIRECTS,
  FETCH_TIMEOUT_MS,
} from "@webhook-inbox/contract/limits";
import { SECOND_MS } from "@webhook-inbox/contract/time";

const MESSAGES = {
  bad_address: "Only http and https addresses can be reached.",
  private_address: "This leads to a private network address, which is refused.",
  unknown_host: "The host name was not found.",
  refused: "The connection was refused.",
  certificate:
    "The secure connection failed. The site's certificate may be expired or untrusted.",
  timeout: `The site did not answer within ${FETCH_TIMEOUT_MS / SECOND_MS} seconds.`,
  too_large: `The answer is larger than ${FETCH_MAX_BYTES / 2 ** 20} MB.`,
  too_many_redirects: `The address redirects more than ${FETCH_MAX_REDIRECTS} times.`,
  bad_encoding: "The answer could not be decompressed.",
  aborted: "The request was stopped.",
  connection: "The connection failed or was cut short.",
};

const CAUSES = [
  [/^(ENOTFOUND|EAI_)/, "unknown_host"],
  [/^ECONNREFUSED$/, "refused"],
  [/CERT|TLS|SSL|SIGNATURE/, "certificate"],
  [/^UND_ERR_.*TIMEOUT$/, "timeout"],
];

/** Its message is fit to show and to store: it quotes no address or header. */
export class OutboundError extends Error {
  constructor(code) {
    super(MESSAGES[code]);
    this.code = code;
  }
}

export function asOutboundError(error) {
  if (error instanceof OutboundError) return error;
  const cause = CAUSES.find(([pattern]) => pattern.test(error.code));
  return new OutboundError(cause?.[1] ?? "connection");
}
