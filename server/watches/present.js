import { mayNotify } from "../plans/entitlement.js";
import { toIso } from "../platform/clock.js";
import { refusal } from "../platform/errors.js";
import { forKind } from "./aim.js";
import { presentPreview } from "./preview.js";
import { isRunning } from "./rows.js";

const DECIMAL = /^-?\d+(?:\.\d+)?$/;

function isNumeric({ kind, threshold, lastValue }) {
  return (
    kind === "number_threshold" ||
    (kind === "json_threshold" &&
      (threshold !== null || DECIMAL.test(lastValue)))
  );
}

export function presentWatch(watch, user, now) {
  return {
    ...forKind(watch),
    ...presentPreview(watch),
    id: watch.id,
    sentence: watch.sentence,
    state: watch.state,
    headerName: watch.headerName,
    intervalMin: watch.intervalMin,
    reach: watch.reach,
    agentName: watch.agentName,
    createdAt: toIso(watch.createdAt),
    expiresAt: toIso(watch.expiresAt),
    numeric: isNumeric(watch),
    lastValue: watch.lastValue,
    lastCheckedAt: toIso(watch.lastCheckedAt),
    lastChangedAt: toIso(watch.lastChangedAt),
    nextCheckAt: isRunning(watch) ? toIso(watch.nextCheckAt) : null,
    consecutiveErrors: watch.consecutiveErrors,
    lastError: watch.lastError,
    pausedByPlan: Boolean(watch.pausedByPlan),
    cannotNotify: mayNotify(user, now) ? null : refusal("trial_used").message,
  };
}
