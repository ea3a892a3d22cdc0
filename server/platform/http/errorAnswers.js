import { isOutage } from "../database/outage.js";
import { Refusal, refusal } from "../errors.js";

const MB = 1024 * 1024;

/** What to tell the client about anything thrown while handling `request`. */
export function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    return refusal("too_large", {
      message: `The request is larger than ${request.routeOptions.bodyLimit / MB} MB.`,
    });
  }
  // Fastify's own messages can quote the URL, which can hold a key.
  if (error.statusCode < 500) return refusal("bad_request");
  request.log.error(
    { err: error, route: request.routeOptions.url },
    "A request failed",
  );
  return isOutage(error)
    ? refusal("unavailable", { retryAfterSeconds: 5 })
    : refusal("internal");
}

export function answerError(error, request, reply) {
  const { status, code, message, field, retryAfterSeconds } = asRefusal(
    error,
    request,
  );
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  reply.code(status).send({ error: { code, message, field } });
}
