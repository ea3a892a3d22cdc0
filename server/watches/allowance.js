import { CAPPED_WATCHES } from "@webhook-inbox/contract/limits";
import { currentPlan } from "../plans/entitlement.js";
import { countRows } from "../platform/database/rows.js";
import { refusal } from "../platform/errors.js";
import { IS_RUNNING, isRunning } from "./rows.js";

const countWatches = (db, user) =>
  countRows(
    db("watches").where({ userId: user.id }).whereNot({ state: "draft" }),
  );

async function whyNoMore(db, user, now) {
  const plan = currentPlan(user, now);
  if (plan === "send") return "New watches need the Watch plan.";
  return plan === "trial" && (await countWatches(db, user)) >= CAPPED_WATCHES
    ? `The trial has room for ${CAPPED_WATCHES} watches. Delete one, or choose the Watch plan.`
    : null;
}

export async function usageOf(db, user, now) {
  return {
    count: await countWatches(db, user),
    limit: currentPlan(user, now) === "watch" ? null : CAPPED_WATCHES,
    canCreate: !(await whyNoMore(db, user, now)),
  };
}

export async function requireRoomToAdd(db, user, now) {
  const message = await whyNoMore(db, user, now);
  if (message) throw refusal("plan_needed", { message });
}

export async function requireRoomToRun(db, user, watch, now) {
  if (isRunning(watch) || currentPlan(user, now) === "watch") return;
  const running = db("watches").where({ userId: user.id }).whereRaw(IS_RUNNING);
  if ((await countRows(running)) >= CAPPED_WATCHES) {
    throw refusal("plan_needed", {
      message: `Without the Watch plan, ${CAPPED_WATCHES} watches can run at a time. Pause one first.`,
    });
  }
}
