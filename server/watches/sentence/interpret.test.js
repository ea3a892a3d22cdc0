import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { interpret } from "./interpret.js";
import { LEXICON } from "./lexicon.js";

const SEEDED = { seed: 1, numRuns: 300 };
const ADDRESS = "https://example.org/a";
const COMMAND_WORDS = fc.constantFrom(
  ...Object.values(LEXICON)
    .join()
    .match(/[a-z]+/g),
);
const commands = fc.array(COMMAND_WORDS, { minLength: 1, maxLength: 6 });

/** Each is a subject and what becomes of it. */
const CONDITIONS = fc.constantFrom(
  ['"Add to cart"', "appears"],
  ["sold out", "disappears"],
  ["the Opening hours section", "changes"],
  ["#status", "changes"],
  ["anything", "changes"],
  ["the endpoint", "stops returning 200"],
  ["queue.depth", "goes above 100"],
  ["the feed", "has a new entry"],
  ["a new release", "is published"],
  ["the price", "drops below $49.99"],
);

function assertSameWatch(sentence, plain) {
  const [watch, expected] = [sentence, plain].map(interpret);
  assert.deepEqual(expected.missing, {});
  assert.equal(
    JSON.stringify(watch).toLowerCase(),
    JSON.stringify(expected).toLowerCase(),
    sentence,
  );
}

test("word order, case, politeness and punctuation leave a watch the same", () => {
  const clauses = fc.constantFrom(
    (what, event) => `when ${what} ${event} on ${ADDRESS}`,
    (what, event) => `if ${what} at ${ADDRESS} ${event}`,
    (what, event) => `on ${ADDRESS}, as soon as ${what} ${event}`,
  );
  const orders = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
  const requests = fc.constantFrom(
    "tell me",
    "please let me know",
    "could you kindly alert me",
  );
  const endings = fc.constantFrom(
    "",
    ".",
    "!",
    "?",
    "…",
    ", thanks!",
    "\r\n",
    " 🙏",
  );
  const cases = fc.constantFrom("toString", "toLowerCase", "toUpperCase");
  const spaces = fc.constantFrom(" ", "  ", "\u00a0", "\n");
  fc.assert(
    fc.property(
      CONDITIONS,
      clauses,
      orders,
      requests,
      endings,
      cases,
      spaces,
      ([what, event], clause, order, request, ending, toCase, space) => {
        const parts = [request, clause(what, event), "every hour"];
        const sentence = order.map((index) => parts[index]).join(", ") + ending;
        assertSameWatch(
          sentence[toCase]().replaceAll(" ", space),
          `${what} on ${ADDRESS} ${event}, hourly`,
        );
      },
    ),
    SEEDED,
  );
});

test("words in any kind of quotes are never commands", () => {
  const marks = fc.constantFrom('""', "“”", "''", "‘’", "„“", "«»", "``");
  fc.assert(
    fc.property(commands, marks, (words, [open, close]) => {
      const text = words.join(" ");
      assert.deepEqual(
        interpret(
          `tell me when ${open}${text}${close} disappears from ${ADDRESS}`,
        ),
        {
          ...interpret(`"x" disappears from ${ADDRESS}`),
          text,
        },
      );
    }),
    SEEDED,
  );
});

test("words in an address are never commands", () => {
  fc.assert(
    fc.property(commands, fc.constantFrom(..."/-_+,"), (words, joint) => {
      const targetUrl = `${ADDRESS}/${words.join(joint)}`;
      assert.deepEqual(interpret(`${targetUrl} says Open`), {
        ...interpret(`${ADDRESS} says Open`),
        targetUrl,
      });
    }),
    SEEDED,
  );
});

test("any input gives a whole watch or names what is missing", () => {
  const pieces = fc.oneof(
    { arbitrary: COMMAND_WORDS, weight: 6 },
    {
      arbitrary: fc.constantFrom(
        ADDRESS,
        "a/b",
        "5",
        '"x"',
        "#a",
        "a.b",
        ..."\"'(),:$%",
      ),
      weight: 3,
    },
    fc.string({ unit: "binary", maxLength: 4 }),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 14 }), (words) => {
      const { kind, targetUrl, threshold, missing } = interpret(
        words.join(" "),
      );
      assert.notEqual(Boolean(targetUrl), Boolean(missing.target));
      assert.notEqual(Boolean(kind), Boolean(missing.condition));
      assert.ok(threshold === null || Number.isFinite(threshold));
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});

test("the work is bounded: nothing past the length limit is read", () => {
  for (const filler of ["a.", "(", "'", "1 ", "when or ", "#a "]) {
    assert.equal(interpret(`${filler.repeat(1e5)} ${ADDRESS}`).targetUrl, null);
  }
});

test("the preview says what was assumed or left out", () => {
  const notesOf = (sentence) => interpret(sentence).notes;
  assert.match(notesOf("releases of acme/widget").target, /on GitHub/);
  assert.match(
    notesOf(`watch ${ADDRESS} every 2 hours`).interval,
    /nearest interval to “every 2 hours”/,
  );
  assert.match(
    notesOf(`${ADDRESS} is down for 5 minutes`).condition,
    /“for 5 minutes” is left out/,
  );
  assert.deepEqual(notesOf(`watch ${ADDRESS} hourly`), {});
});

test("an address with a password is refused, and not repeated", () => {
  const watch = interpret("watch https://me:hunter2@example.org");
  assert.match(watch.missing.target, /send them in a header/);
  assert.doesNotMatch(JSON.stringify(watch), /hunter2/);
});
