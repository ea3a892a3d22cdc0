import assert from "node:assert/strict";
import { test } from "node:test";
import {
  BODY_MAX_CHARS,
  TITLE_MAX_CHARS,
} from "@webhook-inbox/contract/limits";
import fc from "fast-check";
import { cutText } from "../../policy/text.js";
import { composeCard } from "./compose.js";
import { mapWebhook } from "./index.js";

const SEEDED = { seed: 3, numRuns: 200 };
const cardOf = (payload, headers = {}) =>
  mapWebhook(payload, headers, "Shop").fields;

test("an unknown payload gives the generic card", () => {
  assert.deepEqual(cardOf({ order: 7 }), {
    title: "Webhook from Shop",
    body: '{\n  "order": 7\n}',
  });
  assert.deepEqual(cardOf({}), { title: "Webhook from Shop", body: "{}" });
  assert.equal(cardOf("plain words").body, "plain words");
});

test("a payload that its mapper cannot read gives the generic card", () => {
  for (const [payload, headers] of [
    [{ ref: 7 }, { "x-github-event": "push" }],
    [{ action: "opened", issue: null }, { "x-github-event": "issues" }],
    [{ total: 3 }, { "x-github-event": "new_event" }],
    [{ data: {} }, { "sentry-hook-resource": "issue" }],
    [{ text: "\x1b[0m\u200b" }],
  ]) {
    assert.equal(cardOf(payload, headers).title, "Webhook from Shop");
  }
});

test("the generic body is what printing the whole payload would have given", () => {
  const printsAlike = (value, copies) => {
    const payload = Array(copies).fill(value);
    assert.equal(
      cutText(cardOf(payload).body, BODY_MAX_CHARS),
      cutText(JSON.stringify(payload, null, 2), BODY_MAX_CHARS),
    );
  };
  fc.assert(fc.property(fc.jsonValue(), fc.nat(2000), printsAlike), SEEDED);
  printsAlike("😀".repeat(9000), 1);
});

test("a long title keeps its outcome, and differs when only its end does", () => {
  const text = fc.string({ unit: "grapheme", maxLength: 200, size: "max" });
  const staysDistinct = (subject, place) => {
    const [one, two] = ["1", "2"].map(
      (end) =>
        composeCard({ what: "Job failed", subject: subject + end, place })
          .title,
    );
    assert.ok(one.startsWith("Job failed: "));
    assert.ok([...one].length <= TITLE_MAX_CHARS);
    assert.notEqual(one, two);
  };
  fc.assert(fc.property(text, text, staysDistinct), SEEDED);
});

test("a subject that was cut from the title opens the body", () => {
  const subject = "long ".repeat(40).trim();
  assert.equal(
    composeCard({ what: "Opened", subject, lines: ["More"] }).body,
    `${subject}\nMore`,
  );
});
