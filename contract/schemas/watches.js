import { WATCH_INTERVALS_MIN, WATCH_STATES } from "../enums.js";
import { SENTENCE_MAX_CHARS } from "../limits.js";
import {
  flag,
  id,
  input,
  integer,
  listOf,
  oneOf,
  orNull,
  output,
  pageQuery,
  reach,
  text,
  time,
} from "./common.js";

const sentence = {
  ...text,
  minLength: 1,
  maxLength: SENTENCE_MAX_CHARS,
  pattern: "\\S",
  description: "more than spaces",
};
const intervalMin = { ...integer, enum: WATCH_INTERVALS_MIN };

// Spaces around either are dropped, and an empty one counts as none.
const header = {
  headerName: orNull({
    ...text,
    maxLength: 100,
    pattern: "^\\s*([\\w!#$%&'*+.^`|~-]+:?\\s*)?$",
    description: "a header's name, such as Authorization",
  }),
  headerValue: orNull({
    ...text,
    maxLength: 4096,
    pattern: "^\\s*([!-~]+([ \\t]+[!-~]+)*\\s*)?$",
    description: "one line of ASCII characters",
  }),
};

export const newWatch = input({ sentence, ...header }, ["sentence"]);
export const confirmation = input({ intervalMin });

export const watchChange = input({
  sentence,
  // A name alone keeps the stored value; a null or empty name removes both.
  ...header,
  // The `selector` of one of the watch's candidates, or any other. Null keeps it.
  selector: orNull({ ...sentence, maxLength: 1000 }),
  intervalMin,
  reach,
  everyChange: flag,
});

export const newIgnore = input({ checkId: id }, ["checkId"]);
export const ignoreParams = input({ id: text, ignoreId: text }, [
  "id",
  "ignoreId",
]);
export const checksQuery = pageQuery({ changed: flag });

export const watch = output({
  id,
  userId: id,
  sentence: text,
  state: oneOf(WATCH_STATES),
  // Null in a draft whose sentence leaves them open.
  kind: orNull(text),
  targetUrl: orNull(text),
  text: orNull(text),
  direction: orNull(text),
  selector: orNull(text),
  jsonPath: orNull(text),
  operator: orNull(text),
  threshold: orNull({ type: "number" }),
  inclusive: orNull(flag),
  headerName: orNull(text),
  intervalMin,
  reach,
  everyChange: flag,
  ignores: listOf(output({ id, label: text })),
  agentName: orNull(text),
  createdAt: time,
  expiresAt: orNull(time),

  preview: listOf(
    output({
      name: oneOf(["target", "kind", "condition", "interval", "value"]),
      text,
      missing: flag,
    }),
  ),
  excerpt: orNull(text),
  warnings: listOf(text),
  candidates: listOf(output({ selector: text, label: text, text })),
  confirmable: flag,

  // Whether its values are decimals that can be charted.
  numeric: flag,
  lastValue: orNull(text),
  lastCheckedAt: orNull(time),
  lastChangedAt: orNull(time),
  nextCheckAt: orNull(time),
  consecutiveErrors: integer,
  lastError: orNull(text),
  pausedByPlan: flag,
  // Why a change would not reach the owner now.
  cannotNotify: orNull(text),
});

export const check = output({
  id,
  watchId: id,
  at: time,
  value: orNull(text),
  changed: flag,
  // Whether it is a first read, with nothing before it to compare with.
  baseline: flag,
  error: orNull(text),
  // Such as why a change made no card.
  note: orNull(text),
  notificationId: orNull(id),
  diff: orNull(
    listOf(output({ op: oneOf(["same", "removed", "added"]), text })),
  ),
  ignored: listOf(output({ reason: text, before: text, after: text })),
  // Whether "ignore changes like this" can be asked of it.
  ignorable: flag,
});

export const usage = output({
  count: integer,
  limit: orNull(integer),
  canCreate: flag,
});
