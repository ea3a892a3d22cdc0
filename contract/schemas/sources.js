import { ACTIVITY_OUTCOMES, RULE_OPS, SOURCE_KINDS } from "../enums.js";
import {
  RULES_MAX,
  RULE_CONDITIONS_MAX,
  RULE_FIELD_MAX_CHARS,
  RULE_VALUE_MAX_CHARS,
  SOURCE_NAME_MAX_CHARS,
} from "../limits.js";
import {
  flag,
  id,
  input,
  integer,
  listOf,
  oneOf,
  orNull,
  output,
  reach,
  text,
  time,
} from "./common.js";

const DAY_MIN = 24 * 60;
const destinationIds = { ...listOf(id), maxItems: 100 };
const offOrUpTo = (maximum) => orNull({ ...integer, minimum: 1, maximum });

const condition = input(
  {
    field: {
      ...text,
      maxLength: RULE_FIELD_MAX_CHARS,
      pattern: "^(title|body|url|critical|event|payload\\..+)$",
      description: "title, body, url, critical, event or payload.PATH",
    },
    op: oneOf(RULE_OPS),
    value: {
      type: ["string", "number", "boolean"],
      maxLength: RULE_VALUE_MAX_CHARS,
    },
  },
  ["field", "op", "value"],
);

export const rule = input(
  {
    enabled: flag,
    when: { ...listOf(condition), maxItems: RULE_CONDITIONS_MAX },
    then: {
      ...input({ reach, critical: flag, destinationIds, discard: flag }),
      minProperties: 1,
    },
  },
  ["when", "then"],
);
const rules = { ...listOf(rule), maxItems: RULES_MAX };

const choices = {
  name: {
    ...text,
    minLength: 1,
    maxLength: SOURCE_NAME_MAX_CHARS,
    pattern: "\\S",
    description: "more than spaces",
  },
  reach,
  rules,
  // Null means every destination, also those added later.
  destinationIds: orNull(destinationIds),
  mutedUntil: orNull(time),
  maxAlertsPerMinute: offOrUpTo(120),
  alertAgainAfterMin: offOrUpTo(7 * DAY_MIN),
  expectEveryMin: offOrUpTo(366 * DAY_MIN),
};
const signingSecret = orNull({ ...text, minLength: 1, maxLength: 512 });

export const newSource = input(
  { ...choices, signingSecret, kind: oneOf(SOURCE_KINDS) },
  ["name"],
);
export const sourceChange = input({ ...choices, signingSecret });
export const rotation = input({
  graceMinutes: { ...integer, minimum: 0, maximum: DAY_MIN, default: 0 },
});

export const source = output({
  id,
  userId: id,
  ...choices,
  kind: oneOf(SOURCE_KINDS),
  keyPrefix: text,
  revoked: flag,
  signed: flag,
  createdAt: time,
  lastSeenAt: orNull(time),
  oldKey: orNull(
    output({
      prefix: text,
      working: flag,
      endsAt: time,
      lastUsedAt: orNull(time),
    }),
  ),
});

export const sourceWithKey = output({
  ...source.properties,
  key: text,
  curl: text,
  webhookUrl: text,
  agentConfig: { type: "object", additionalProperties: true },
});

export const activity = output({
  id,
  at: time,
  outcome: oneOf(ACTIVITY_OUTCOMES),
  reason: text,
  title: orNull(text),
  notificationId: orNull(id),
  keyPrefix: text,
});

export const ruleField = output({ field: text, examples: listOf(text) });

export const previewRequest = input({ rules }, ["rules"]);

const treatment = orNull(
  output({
    discard: flag,
    reach,
    critical: flag,
    destinationIds: orNull(destinationIds),
    reason: text,
  }),
);

export const preview = output({
  items: listOf(
    output({
      id,
      at: time,
      title: text,
      changed: flag,
      tooLarge: flag,
      before: treatment,
      after: treatment,
      // Places in the given rules, from 0. The first is the one that decides.
      matchingRules: listOf(integer),
    }),
  ),
});
