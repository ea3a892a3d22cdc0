import { mayNotify } from "../plans/entitlement.js";
import { toIso } from "../platform/clock.js";
import { refusal } from "../platform/errors.js";
import { forKind } from "./aim.js";
import { pricedThing, subjectOf } from "./page/part/subject.js";
import { presentPreview } from "./preview.js";
import { isRunning } from "./rows.js";

const DECIMAL = /^-?\d+(?:\.\d+)?$/;

const isPrice = (selector) =>
  subjectOf(selector) === "price" || Boolean(pricedThing(selector));

function isNumeric({ kind, selector, threshold, lastValue }) {
  if (kind === "json_threshold")
    return threshold !== null || DECIMAL.test(lastValue);
  if (kind === "page_part") return DECIMAL.test(lastValue) && isPrice(selector);
  return kind === "number_threshold";
}

export function presentWatch(watch, user, now) {
  return {
    ...forKind(watch),
    ...presentPreview(watch),
    id: watch.id,
    userId: watch.userId,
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
