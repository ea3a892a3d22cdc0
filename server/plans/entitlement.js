import { TRIAL_NOTIFICATIONS } from "@webhook-inbox/contract/limits";
import { toIso } from "../platform/clock.js";

/** The plan in force: one that has run out is the trial again. */
export function currentPlan({ plan, planExpiresAt }, now) {
  return planExpiresAt !== null && planExpiresAt <= now ? "trial" : plan;
}

export function mayNotify(user, now) {
  return (
    currentPlan(user, now) !== "trial" ||
    user.trialNotificationsUsed < TRIAL_NOTIFICATIONS
  );
}

export function presentUser(user, now) {
  return {
    ...user,
    createdAt: toIso(user.createdAt),
    plan: currentPlan(user, now),
    planExpiresAt: toIso(user.planExpiresAt),
  };
}
