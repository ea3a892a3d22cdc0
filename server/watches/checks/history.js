import { CHANGES_KEPT, CHECKS_KEPT } from "@webhook-inbox/contract/limits";
import { toIso } from "../../platform/clock.js";
import { readPage } from "../../platform/database/pages.js";

export const CHECKS_BETWEEN_TRIMS = 25;

export function presentCheck({ ignoreRule, ...check }) {
  return {
    ...check,
    at: toIso(check.at),
    changed: Boolean(check.changed),
    baseline: Boolean(check.baseline),
    diff: JSON.parse(check.diff),
    ignored: JSON.parse(check.ignored) ?? [],
    ignorable: ignoreRule !== null,
  };
}

export function listChecks(db, watchId, { limit, cursor, ...filters }) {
  const checks = db("checks").where({ watchId, ...filters });
  return readPage(checks, { limit, cursor }, presentCheck);
}

export async function trimHistory(trx, { id: watchId, checkCount }) {
  if (checkCount <= CHECKS_KEPT || checkCount % CHECKS_BETWEEN_TRIMS) return;
  const checks = () => trx("checks").where({ watchId });
  const latest = (count) =>
    checks().orderBy("id", "desc").limit(count).select("id");
  await checks()
    .whereNotIn("id", latest(CHECKS_KEPT))
    .whereNotIn("id", latest(CHANGES_KEPT).where({ changed: true }))
    .delete();
}
