import { hash } from "node:crypto";
import { IDEMPOTENCY_WINDOW_MS } from "@webhook-inbox/contract/limits";
import { insertRows } from "../platform/database/rows.js";

const FORGOTTEN_PER_PASS = 1000;

/** Names a request that may be repeated, so that it is answered as before. */
export function answerId(sourceId, idempotencyKey) {
  return hash("sha256", sourceId + idempotencyKey, "base64url");
}

export async function earlierAnswers(trx, ids, now) {
  const rows = ids.length > 0 ? await trx("answers").whereIn("id", ids) : [];
  return new Map(
    rows
      .filter(({ at }) => at > now - IDEMPOTENCY_WINDOW_MS)
      .map((row) => [row.id, JSON.parse(row.answer)]),
  );
}

export function rememberAnswers(trx, answers, at) {
  const rows = answers.map(({ id, sourceId, answer }) => ({
    id,
    sourceId,
    at,
    answer: JSON.stringify(answer),
  }));
  return insertRows(trx, "answers", rows, (insert) =>
    insert.onConflict("id").merge(),
  );
}

export async function forgetOldAnswers({ db, clock }) {
  const old = db("answers").where(
    "at",
    "<=",
    clock.now() - IDEMPOTENCY_WINDOW_MS,
  );
  const forgotten = await old
    .clone()
    .whereIn("id", old.select("id").limit(FORGOTTEN_PER_PASS))
    .delete();
  return forgotten === FORGOTTEN_PER_PASS;
}
