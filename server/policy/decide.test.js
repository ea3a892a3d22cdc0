import assert from "node:assert/strict";
import { test } from "node:test";
import { REACHES } from "@webhook-inbox/contract/enums";
import fc from "fast-check";
import { decide } from "./decide.js";
import { normaliseMessage } from "./message.js";
import { compileRules } from "./rules.js";

const NOW = 1_000_000;
const AWAKE = { active: false, allowCritical: false };
const check = (...property) =>
  fc.assert(fc.property(...property), { seed: 3, numRuns: 1000 });

const senderWith = ({ rules = [], ...choices }) => ({
  ...choices,
  findRule: compileRules(rules).first,
});

// Few words, so that conditions often hold.
const word = fc.constantFrom("ok", "Failed", "disk", "7", "90");
const words = fc
  .array(word, { minLength: 1, maxLength: 2 })
  .map((list) => list.join(" "));
const reach = fc.constantFrom(...REACHES);
const destinationIds = fc.subarray(["phone", "mail"]);
const rule = fc.record({
  enabled: fc.constantFrom(true, undefined, false),
  when: fc.array(
    fc.record({
      field: fc.constantFrom("title", "body", "event", "payload.level"),
      op: fc.constantFrom(
        "contains",
        "notContains",
        "equals",
        "notEquals",
        "matches",
        "gt",
        "lt",
      ),
      value: word,
    }),
    { maxLength: 2 },
  ),
  then: fc.record(
    { reach, critical: fc.boolean(), destinationIds, discard: fc.boolean() },
    { requiredKeys: [] },
  ),
});
const source = fc.record({
  reach,
  rules: fc.array(rule, { maxLength: 5 }),
  destinationIds: fc.option(destinationIds),
  mutedUntil: fc.constantFrom(null, null, NOW, NOW + 1),
});
const send = fc.record({
  message: fc.record({
    title: words,
    body: words,
    event: fc.option(word),
    critical: fc.boolean(),
  }),
  payload: fc.option(fc.record({ level: fc.oneof(word, fc.nat(100)) })),
});
const quiet = fc.record({ active: fc.boolean(), allowCritical: fc.boolean() });

function plainlyHolds({ field, op, value }, { message, payload }) {
  const sent = field === "payload.level" ? payload?.level : message[field];
  const text = String(sent ?? "").toLowerCase();
  const wanted = value.toLowerCase();
  const number = /^\d+$/.test(text) ? Number(text) : NaN;
  return {
    contains: text.includes(wanted),
    notContains: !text.includes(wanted),
    equals: text === wanted,
    notEquals: text !== wanted,
    matches: new RegExp(wanted).test(text),
    gt: number > Number(wanted),
    lt: number < Number(wanted),
  }[op];
}

// Reach, "allow critical", marked critical, held.
const EITHER = [true, false];
const IN_QUIET_HOURS = [
  ["breakthrough", [true], EITHER, false],
  ["breakthrough", [false], [true], false],
  ["breakthrough", [false], [false], true],
  ["banner", EITHER, EITHER, true],
  ["badge", EITHER, EITHER, true],
  ["silent", EITHER, EITHER, false],
];

function plainDecision(source, send, quiet) {
  const winner = source.rules.find(
    ({ enabled, when }) =>
      enabled !== false && when.every((each) => plainlyHolds(each, send)),
  );
  const { discard, critical, destinationIds, ...chosen } = {
    ...source,
    ...send.message,
    ...winner?.then,
  };
  if (discard) return "discarded";
  const reach = source.mutedUntil > NOW ? "silent" : chosen.reach;
  const row = IN_QUIET_HOURS.find(
    ([own, allowed, marked]) =>
      own === reach &&
      allowed.includes(quiet.allowCritical) &&
      marked.includes(critical),
  );
  return { reach, critical, destinationIds, held: quiet.active && row[3] };
}

test("every decision agrees with a plain model of the rules and the quiet-hours table", () => {
  check(source, send, quiet, (source, send, quiet) => {
    const { discard, reason, ...decision } = decide(
      senderWith(source),
      send,
      quiet,
      NOW,
    );
    assert.deepEqual(
      discard ? "discarded" : decision,
      plainDecision(source, send, quiet),
    );
    assert.match(reason, /^(Rule \d|The source).*\.$/);
  });
});

test("nothing that a sender sends gets it a reach that its owner did not give it", () => {
  const demands = fc.dictionary(
    fc.constantFrom(
      "reach",
      "critical",
      "priority",
      "held",
      "destinationIds",
      "mutedUntil",
      "effects",
    ),
    fc.oneof(reach, fc.constant(true), fc.jsonValue()),
  );
  check(source, words, demands, quiet, (source, title, demands, quiet) => {
    const outcomeOf = (payload) =>
      decide(
        senderWith(source),
        { ...normaliseMessage(payload), payload },
        quiet,
        NOW,
      );
    const modest = outcomeOf({ title });
    const pushy = outcomeOf({ title, ...demands });
    assert.equal(pushy.reach, modest.reach);
    assert.deepEqual(pushy.destinationIds, modest.destinationIds);
    if (modest.reach !== "breakthrough") assert.equal(pushy.held, modest.held);
  });
});

test("a decision says why in the owner's terms", () => {
  const when = [{ field: "title", op: "contains", value: "failed" }];
  function reasonFor(then, { quiet = AWAKE, ...choices } = {}) {
    const rules = [
      { enabled: false, when, then },
      { when, then },
    ];
    const sender = senderWith({ reach: "badge", rules, ...choices });
    return decide(
      sender,
      normaliseMessage({ title: "Job failed", critical: true }),
      quiet,
      NOW,
    ).reason;
  }
  const rule2 = "Rule 2 (title contains failed)";
  const night = { quiet: { ...AWAKE, active: true } };

  for (const [then, setting, reason] of [
    [{ reach: "banner" }, {}, `${rule2} made it Banner.`],
    [{ discard: true }, {}, `${rule2} discarded it.`],
    [
      { critical: false },
      {},
      `${rule2} cleared its critical mark. The source's reach is Badge.`,
    ],
    [
      { reach: "banner" },
      night,
      `${rule2} made it Banner. Quiet hours held it.`,
    ],
    [
      { reach: "breakthrough" },
      night,
      `${rule2} made it Break through. It broke through quiet hours because it was marked critical.`,
    ],
    [
      { reach: "breakthrough" },
      { mutedUntil: NOW + 1 },
      "The source was muted, so this was only stored.",
    ],
    [{}, { rules: [] }, "The source's reach is Badge."],
  ]) {
    assert.equal(reasonFor(then, setting), reason);
  }
});
