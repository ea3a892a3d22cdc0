import rateLimit from "@fastify/rate-limit";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { refusal } from "../platform/errors.js";
import {
  BAD_KEYS_PER_ADDRESS_MINUTE,
  REQUESTS_PER_KEY_MINUTE,
} from "./limits.js";

/** Two functions that each count a request, and throw 429 past their limit. */
export async function createPace(app) {
  if (!app.services.config.rateLimits) return null;
  await app.register(rateLimit, { global: false, timeWindow: MINUTE_MS });

  function counter(options, message) {
    const count = app.createRateLimit({ ...options, ban: 1 });
    return async (request) => {
      const { isExceeded, isBanned, ttlInSeconds } = await count(request);
      if (!isExceeded) return;
      throw refusal("rate_limited", {
        message,
        retryAfterSeconds: ttlInSeconds,
        // Only a minute's first refusal is written, so a flood costs no disk.
        recorded: isBanned,
      });
    };
  }

  return {
    // By key, so that whoever holds a revoked one cannot use up its successor's.
    countRequest: counter(
      {
        max: REQUESTS_PER_KEY_MINUTE,
        keyGenerator: (request) => request.keyHolder.keyHash,
      },
      `This key made more than ${REQUESTS_PER_KEY_MINUTE} requests in a minute.`,
    ),
    countBadKey: counter(
      { max: BAD_KEYS_PER_ADDRESS_MINUTE },
      "Too many requests from this address had a missing or unknown key.",
    ),
  };
}
