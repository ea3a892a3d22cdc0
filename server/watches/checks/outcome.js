import { toJson } from "../../platform/database/rows.js";
import { newId } from "../../platform/ids.js";
import { normaliseMessage } from "../../policy/message.js";
import { nextCheckAfter } from "../schedule/slots.js";

const ERRORS_BEFORE_NOTICE = 3;

function sendFrom(watch, message, extra) {
  const { id: watchId, userId, host: name, reach, lastCardId } = watch;
  return {
    userId,
    sender: { name, reach, watchId, lastCardId, ...extra },
    message: normaliseMessage({
      ...message,
      url: message.url ?? watch.targetUrl,
    }).message,
  };
}

function erroringNotice(watch, error) {
  const message = {
    title: `Can't check ${watch.host}`,
    body: `${error}\nThe last ${ERRORS_BEFORE_NOTICE} checks of “${watch.sentence}” failed. It keeps trying.`,
  };
  return sendFrom(watch, message, {
    notice: true,
    why: "A watch tells you once when its checks keep failing.",
    // Only what the watch waits for is worth waking its owner.
    reach: watch.reach === "breakthrough" ? "banner" : watch.reach,
  });
}

/** What the owner waits for may have come while the site could not be read. */
function lateBaselineNotice(watch, { first, value, warnings }) {
  if (!first || !watch.consecutiveErrors || !warnings?.length) return null;
  const message = {
    title: `First reading of ${watch.host}: ${value}`,
    body: [...warnings, `The watch is “${watch.sentence}”.`].join("\n"),
  };
  return sendFrom(watch, message, {
    notice: true,
    why: "The watch could not read its site at first, so its preview gave no warning.",
  });
}

function afterError(watch, error) {
  const consecutiveErrors = watch.consecutiveErrors + 1;
  const starts =
    watch.state === "active" && consecutiveErrors >= ERRORS_BEFORE_NOTICE;
  return {
    columns: {
      state: starts ? "erroring" : watch.state,
      consecutiveErrors,
      lastError: error,
    },
    send: starts && erroringNotice(watch, error),
  };
}

function afterRead(watch, found, now) {
  return {
    columns: {
      ...found.columns,
      state: watch.state === "erroring" ? "active" : watch.state,
      consecutiveErrors: 0,
      lastError: null,
      hasSighting: Boolean(found.sighting),
      ...(found.baseline && { lastValue: found.value }),
      ...(found.changed && { lastChangedAt: now }),
      // Validators are kept only with the baseline that they describe.
      ...(!found.sighting && {
        validators: found.partial ? null : toJson(found.validators),
      }),
    },
    send: found.message
      ? sendFrom(watch, found.message)
      : lateBaselineNotice(watch, found),
  };
}

function noteFor({ sighting }) {
  return sighting
    ? "A change showed on only one of two reads. You will be told if the next check shows it too."
    : null;
}

function diffOf({ lastValue }, { diff, value }) {
  return (
    diff ?? [
      { op: "removed", text: lastValue },
      { op: "added", text: value },
    ]
  );
}

/** What a check's findings mean: the watch's new columns, its history row, its card. */
export function outcomeOf(watch, found, now) {
  const { columns, send } = found.error
    ? afterError(watch, found.error)
    : afterRead(watch, found, now);
  return {
    send,
    columns: {
      ...columns,
      revision: watch.revision + 1,
      checkCount: watch.checkCount + 1,
      lastCheckedAt: now,
      nextCheckAt: nextCheckAfter(watch, now),
      leasedUntil: 0,
    },
    check: {
      id: newId(),
      watchId: watch.id,
      at: now,
      changed: Boolean(found.changed),
      baseline: Boolean(found.first),
      value: found.error ? null : (found.value ?? watch.lastValue),
      error: found.error ?? null,
      note: noteFor(found),
      notificationId: null,
      diff: toJson(found.changed ? diffOf(watch, found) : null),
      ignored: toJson(found.ignored),
      ignoreRule: toJson(found.changed ? found.ignore : null),
    },
  };
}
