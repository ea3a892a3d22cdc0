import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { shortlist } from "./digest.js";

/** Oldest first; "a!" is a critical card from the sender a. */
const cardsOf = (names) =>
  names.map((name, position) => ({
    sourceName: name[0],
    critical: name.endsWith("!"),
    position,
  }));
const namesOf = (cards) =>
  cards.map(({ sourceName, position }) => sourceName + position).join(" ");

test("a digest is grouped by sender, critical first and then newest first", () => {
  const cards = cardsOf(["a", "b!", "c", "b", "a"]);
  assert.equal(namesOf(shortlist(cards, 10)), "b1 b3 a4 a0 c2");
});

test("a noisy sender gives up its lines before any other does", () => {
  const cards = cardsOf(["b!", "c", "a!", "a", "a", "a", "a"]);
  assert.equal(namesOf(shortlist(cards, 4)), "a2 a6 b0 c1");
});

test("no critical card is cut while an ordinary one is listed", () => {
  const names = fc.array(fc.constantFrom("a", "a!", "b", "b!", "c"), {
    maxLength: 30,
  });
  const criticalIn = (cards) => cards.filter((card) => card.critical).length;
  fc.assert(
    fc.property(names.map(cardsOf), fc.nat(12), (cards, limit) => {
      const listed = shortlist(cards, limit);
      assert.equal(listed.length, Math.min(limit, cards.length));
      assert.equal(criticalIn(listed), Math.min(limit, criticalIn(cards)));
    }),
    { seed: 4 },
  );
});
