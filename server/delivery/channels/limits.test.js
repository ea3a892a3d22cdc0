import assert from "node:assert/strict";
import { test } from "node:test";
import {
  BODY_MAX_CHARS,
  LINK_MAX_CHARS,
  SOURCE_NAME_MAX_CHARS,
  TITLE_MAX_CHARS,
} from "@webhook-inbox/contract/limits";
import { DAY_MS } from "@webhook-inbox/contract/time";
import fc from "fast-check";
import { chatText, escapeForDiscord, escapeForSlack } from "./chatText.js";
import { digestText } from "./digestText.js";
import { webhookPayload } from "./webhook.js";

const AT = Date.parse("2027-01-07T06:00Z");
const PIECES = [
  "a",
  " ",
  "&",
  "<",
  ">",
  "*",
  "\\",
  "@",
  "here",
  "](",
  "https://",
  "👩‍👩‍👧",
  "漢",
];
const CHATS = [
  [4000, escapeForSlack],
  [2000, escapeForDiscord],
];

const check = (arbitrary, holds) =>
  fc.assert(fc.property(arbitrary, holds), { seed: 4, numRuns: 60 });

// A short pattern, repeated, reaches the worst growth that escaping can cause.
const textUpTo = (maxChars) =>
  fc
    .tuple(
      fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 5 }),
      fc.integer({ min: 1, max: maxChars }),
    )
    .map(([pieces, chars]) =>
      [...pieces.join("").repeat(chars)].slice(0, chars).join(""),
    );

const cardFields = {
  title: textUpTo(TITLE_MAX_CHARS),
  sourceName: textUpTo(SOURCE_NAME_MAX_CHARS),
  url: fc.option(
    fc
      .nat(LINK_MAX_CHARS - 21)
      .map((chars) => `https://example.org/?${"&".repeat(chars)}`),
  ),
  critical: fc.boolean(),
  count: fc.integer({ min: 1, max: 1e6 }),
};
const cards = fc.record({ ...cardFields, body: textUpTo(BODY_MAX_CHARS) });

const digestOf = (items, count = items.length) => ({
  type: "digest",
  title: `${count} held notifications`,
  count,
  at: AT,
  timeZone: "Europe/Berlin",
  items,
});
const digests = fc
  .tuple(
    fc.array(fc.record({ ...cardFields, lastAt: fc.constant(AT) }), {
      minLength: 1,
      maxLength: 60,
      size: "max",
    }),
    fc.nat(1e5),
  )
  .map(([items, unlisted]) => digestOf(items, items.length + unlisted));

test("any card or digest fits each chat, with whole characters", () => {
  check(fc.oneof(cards, digests), (content) => {
    for (const [maxChars, escape] of CHATS) {
      const text = chatText(content, maxChars, escape);
      assert.ok(text.length <= maxChars && text.isWellFormed());
    }
  });
});

test("no mention, markup or half an entity reaches a Slack-compatible chat", () => {
  check(fc.oneof(cards, digests), (content) => {
    assert.doesNotMatch(
      chatText(content, ...CHATS[0]),
      /[<>]|&(?!amp;|lt;|gt;)|(?<![\p{L}\p{N}])@\p{L}|\]\(/u,
    );
  });
});

test("every held card is either listed or counted", () => {
  check(digests, (digest) => {
    for (const chat of CHATS) {
      const text = chatText(digest, ...chat);
      const more = Number(/\nand (\d+) more$/.exec(text)?.[1] ?? 0);
      assert.equal(text.match(/^• /gm).length + more, digest.count);
    }
    const payload = webhookPayload(digest);
    assert.equal(payload.data.items.length + payload.data.more, digest.count);
    assert.ok(Buffer.byteLength(JSON.stringify(payload)) <= 20_000);
  });
});

test("a digest dates what is older than a day, and says how many it left out", () => {
  const item = (title, lastAt) => ({
    title,
    lastAt,
    sourceName: "CI",
    count: 1,
  });
  const digest = digestOf(
    [item("New", AT), item("Old", AT - 2 * DAY_MS), item("Left out", AT)],
    14,
  );
  assert.equal(
    digestText(digest, 60),
    "CI\n• New (07:00)\n• Old (5 Jan 07:00)\nand 12 more",
  );
});
