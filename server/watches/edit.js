import { isDeepStrictEqual } from "node:util";
import { invalid } from "../platform/errors.js";
import { cleanText } from "../policy/text.js";
import { aimOf } from "./aim.js";
import { sentenceColumns } from "./drafts.js";
import { headerColumns } from "./header.js";
import { awaitingBaseline, requireResolved } from "./lifecycle.js";
import { readPreview, restateCondition, updatedPreview } from "./preview.js";
import { changeWatch, findWatch } from "./rows.js";
import { nextCheckAfter } from "./schedule/slots.js";

const SELECTOR_FIELDS = {
  page_part: "selector",
  number_threshold: "selector",
  json_threshold: "jsonPath",
};
const NEVER_CHECKED = {
  lastValue: null,
  lastCheckedAt: null,
  lastChangedAt: null,
  lastError: null,
  lastCardId: null,
  consecutiveErrors: 0,
  validators: null,
  hasSighting: false,
};

const isSameAim = (a, b) => isDeepStrictEqual(aimOf(a), aimOf(b));

/** Only what the new words say differently replaces the owner's later choices. */
function reword(watch, sentence) {
  const [before, after] = [watch.sentence, sentence].map(sentenceColumns);
  const { intervalMin } = after;
  return {
    sentence: after.sentence,
    ...(!isSameAim(before, after) && aimOf(after)),
    ...(intervalMin !== before.intervalMin && { intervalMin }),
  };
}

function pickPart({ kind }, selector) {
  const field = SELECTOR_FIELDS[kind];
  if (!field)
    throw invalid("This kind of watch has no part to pick.", "selector");
  return { [field]: cleanText(selector) };
}

/** The columns for a new sentence, part or header, after reading the target. */
async function readAgain(services, watch, { sentence, selector, ...header }) {
  const asked = reword(watch, sentence ?? watch.sentence);
  const edited = () => ({ ...watch, ...asked });
  if (selector) Object.assign(asked, pickPart(edited(), selector));
  Object.assign(
    asked,
    headerColumns(services.secrets, watch, edited().targetUrl, header),
  );
  return { ...asked, ...(await readPreview(services, edited())) };
}

async function startOver(trx, watch, edited, now) {
  await trx("baselines").where({ watchId: watch.id }).delete();
  return {
    ...NEVER_CHECKED,
    ...awaitingBaseline(now),
    state: watch.state === "erroring" ? "active" : watch.state,
    ...(edited.targetUrl !== watch.targetUrl && { ignores: "[]" }),
  };
}

function carryOn(watch, edited, now) {
  const mayBeMended =
    watch.lastError && edited.headerValueEnc !== watch.headerValueEnc;
  return {
    preview: updatedPreview(watch, edited),
    ...(edited.intervalMin !== watch.intervalMin && {
      nextCheckAt: nextCheckAfter(edited, now),
    }),
    ...(mayBeMended && { nextCheckAt: now }),
  };
}

async function previewEdit(services, watch, { everyChange, ...reading }) {
  const edited = { ...watch, everyChange: everyChange ?? watch.everyChange };
  if (Object.keys(reading).length > 0)
    return readAgain(services, edited, reading);
  return everyChange === undefined ? {} : restateCondition(services, edited);
}

/** A watch sent back whole repeats its selector, which picks nothing. */
function withoutRepeat({ selector, ...change }, watch) {
  const isRepeat =
    !selector || (change.sentence && selector === watch.selector);
  return isRepeat ? change : { ...change, selector };
}

export async function editWatch(services, userId, id, change) {
  const before = await findWatch(services.db, userId, id);
  const wanted = withoutRepeat(change, before);
  const { intervalMin, reach, ...previewed } = wanted;
  const read = await previewEdit(services, before, previewed);

  return changeWatch(services, userId, id, async (watch, trx) => {
    const columns = {
      ...read,
      intervalMin: intervalMin ?? read.intervalMin ?? watch.intervalMin,
      reach,
      everyChange: wanted.everyChange,
    };
    if (watch.state === "draft") return columns;
    const now = services.clock.now();
    const edited = { ...watch, ...columns };
    const picksLostPart = wanted.selector && watch.lastError;
    if (!isSameAim(watch, edited) || picksLostPart) {
      requireResolved(edited, wanted.selector ? "selector" : "sentence");
      return { ...columns, ...(await startOver(trx, watch, edited, now)) };
    }
    return { ...columns, ...carryOn(watch, edited, now) };
  });
}
