import { EVENTS } from "@webhook-inbox/contract/events";
import { recordSends } from "../../inbox/record/index.js";
import { insertRows } from "../../platform/database/rows.js";
import {
  afterCommit,
  lockUsers,
} from "../../platform/database/transactions.js";
import { Refusal } from "../../platform/errors.js";
import { presentCheck, trimHistory } from "./history.js";
import { outcomeOf } from "./outcome.js";

async function saveMemory(trx, watch, { baseline, sighting = null, same }) {
  const watchId = watch.id;
  if (baseline) {
    await trx("baselines")
      .insert({ watchId, baseline, sighting })
      .onConflict("watchId")
      .merge();
  } else if (sighting || (same && watch.hasSighting)) {
    await trx("baselines").where({ watchId }).update({ sighting });
  }
}

async function makeCards(services, trx, outcomes) {
  if (outcomes.length === 0) return;
  const sends = outcomes.map(({ send }) => send);
  const answers = await recordSends(services, trx, sends);
  for (const [index, { check }] of outcomes.entries()) {
    const answer = answers[index];
    if (answer instanceof Refusal) {
      check.note = `You were not told. ${answer.message}`;
    } else {
      check.notificationId = answer.id;
      await trx("watches")
        .where({ id: check.watchId })
        .update({ lastCardId: answer.id });
    }
  }
}

/**
 * Stores each `{watch, found}` with its baseline and its card, and gives its
 * check: null where the watch was changed or checked since its row was read.
 */
export async function recordChecks(services, trx, findings) {
  const { clock, events } = services;
  const userIds = new Set(findings.map(({ watch }) => watch.userId));
  await lockUsers(trx, [...userIds]).select("id");

  const outcomes = new Map();
  for (const finding of findings) {
    const { watch, found } = finding;
    const outcome = outcomeOf(watch, found, clock.now());
    const isCurrent = await trx("watches")
      .where({ id: watch.id, revision: watch.revision })
      .update(outcome.columns);
    if (!isCurrent) continue;
    await saveMemory(trx, watch, found);
    await trimHistory(trx, watch);
    outcomes.set(finding, outcome);
  }

  const kept = [...outcomes.values()];
  await makeCards(
    services,
    trx,
    kept.filter(({ send }) => send),
  );
  await insertRows(
    trx,
    "checks",
    kept.map(({ check }) => check),
  );
  return findings.map((finding) => {
    if (!outcomes.has(finding)) return null;
    const check = presentCheck(outcomes.get(finding).check);
    afterCommit(trx, () =>
      events.publish(finding.watch.userId, EVENTS.watchChecked, check),
    );
    return check;
  });
}
