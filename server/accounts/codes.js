import { randomInt } from "node:crypto";
import {
  CODE_LIFETIME_MS,
  CODE_MAX_TRIES,
} from "@webhook-inbox/contract/limits";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@webhook-inbox/contract/time";
import { refusal } from "../platform/errors.js";
import { newId } from "../platform/ids.js";

// These spare the mailbox, and leave a guesser 100 tries a day in a million.
const ISSUE_LIMITS = [
  { codes: 20, withinMs: DAY_MS },
  { codes: 5, withinMs: 10 * MINUTE_MS },
];

function checkIssueLimits(newestFirst, now) {
  for (const { codes, withinMs } of ISSUE_LIMITS) {
    const waitMs =
      newestFirst.length < codes ? 0 : newestFirst[codes - 1] + withinMs - now;
    if (waitMs > 0) {
      throw refusal("rate_limited", {
        message: `Too many codes were requested. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min.`,
        retryAfterSeconds: Math.ceil(waitMs / SECOND_MS),
      });
    }
  }
}

/** A new one-time code for `purpose`, which ends any earlier one. */
export async function issueCode(
  { db, clock, secrets, config },
  purpose,
  userId = null,
) {
  const subject = secrets.digest(purpose);
  const createdAt = clock.now();
  // From 1, because 000000 is the demo's code and works nowhere else.
  const code = String(randomInt(1, 1_000_000)).padStart(6, "0");
  await db.transaction(async (trx) => {
    // A new address has no row to lock, so parallel requests queue on this one.
    await trx("installation").forUpdate();
    if (config.rateLimits) {
      checkIssueLimits(
        await trx("codes")
          .where({ subject })
          .orderBy("id", "desc")
          .pluck("createdAt"),
        createdAt,
      );
    }
    await trx("codes").where({ subject }).update({ digest: null });
    await trx("codes").insert({
      id: newId(),
      userId,
      subject,
      digest: secrets.digest(purpose + code),
      createdAt,
    });
  });
  return code;
}

export const digitsOf = (typed) => typed.replace(/\D/g, "");

/** Uses the code up, or throws. Both steps are atomic, so parallel guesses count. */
export async function redeemCode({ db, clock, secrets }, purpose, typed) {
  const tried = await db("codes")
    .where({ subject: secrets.digest(purpose) })
    .where("createdAt", ">", clock.now() - CODE_LIFETIME_MS)
    .where("tries", "<", CODE_MAX_TRIES)
    .update({ tries: db.raw("tries + 1") })
    .returning("id");
  const redeemed = await db("codes")
    .whereIn(
      "id",
      tried.map(({ id }) => id),
    )
    .where({ digest: secrets.digest(purpose + digitsOf(typed)) })
    .update({ digest: null });
  if (!redeemed) throw refusal("wrong_code", { field: "code" });
}

export async function forgetCodes({ secrets }, trx, purpose) {
  await trx("codes")
    .where({ subject: secrets.digest(purpose) })
    .delete();
}

export async function forgetOldCodes({ db, clock }) {
  await db("codes")
    .where("createdAt", "<", clock.now() - DAY_MS)
    .delete();
}
