import fc from "fast-check";

import { applyChanges, matches } from "./cardList";

const step = fc.record({
  id: fc.constantFrom("a", "b", "c", "d", "e"),
  act: fc.constantFrom("send", "send", "hold", "read", "delete"),
  endsBatch: fc.boolean(),
});

/** What the server does with a step: the change that it announces, if any. */
function serve(cards, { id, act }, second) {
  const card = cards.get(id);
  if (card?.deleted || (!card && ["read", "delete"].includes(act))) return null;
  if (act === "delete") return { id, deleted: true };
  if (act === "read") return { ...card, read: true };
  return {
    id,
    read: false,
    count: (card?.count ?? 0) + 1,
    state: act === "hold" ? "held" : "delivered",
    lastAt: new Date(second * 1000).toISOString(),
  };
}

test.each([[{}], [{ state: "held" }]])(
  "live changes in any batches give the list that a reload of %j would",
  (filter) => {
    const property = fc.property(
      fc.array(step, { size: "medium" }),
      (steps) => {
        const cards = new Map();
        let list = { items: [], nextCursor: null };
        const batch = [];
        const flush = () =>
          (list = applyChanges(list, batch.splice(0), filter));
        steps.forEach((next, second) => {
          const change = serve(cards, next, second);
          if (!change) return;
          cards.set(change.id, change);
          batch.push(change);
          if (next.endsBatch) flush();
        });

        expect(flush().items).toEqual(
          [...cards.values()]
            .filter((card) => !card.deleted && matches(card, filter))
            .sort((a, b) => b.lastAt.localeCompare(a.lastAt)),
        );
      },
    );
    fc.assert(property, { seed: 7, numRuns: 200 });
  },
);

test("a change that is older than the loaded card is not laid over it", () => {
  const card = { id: "a", count: 3, lastAt: "2027-01-01T10:03:00.000Z" };
  const late = { id: "a", count: 2, lastAt: "2027-01-01T10:02:00.000Z" };
  const list = { items: [card], nextCursor: null };
  expect(applyChanges(list, [late], {})).toEqual(list);
});
