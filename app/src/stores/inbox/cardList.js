/**
 * A list is `{items, nextCursor}`, newest first. A change is a whole card, or
 * `{id, deleted: true}`. A filter holds the fields that a card must equal.
 */

export const matches = (card, filter) =>
  Object.entries(filter).every(([field, value]) => card[field] === value);

const newestFirst = (a, b) => Date.parse(b.lastAt) - Date.parse(a.lastAt);

/** Each card's last change, in the order in which the cards last repeated. */
function latestChanges(changes) {
  const latest = new Map();
  for (const change of changes) {
    const earlier = latest.get(change.id);
    if (earlier?.deleted || earlier?.count > change.count) continue;
    if (earlier?.count < change.count) latest.delete(change.id);
    latest.set(change.id, change);
  }
  return latest;
}

function interleave(arrivals, items, isComplete) {
  const merged = [];
  let next = 0;
  for (const item of items) {
    while (arrivals[next]?.lastAt >= item.lastAt) merged.push(arrivals[next++]);
    merged.push(item);
  }
  // Otherwise the rest belong to a page that has not been loaded yet.
  return isComplete ? merged.concat(arrivals.slice(next)) : merged;
}

export function applyChanges({ items, nextCursor }, changes, filter) {
  const latest = latestChanges(changes);
  const staying = [];
  for (const item of items) {
    const change = latest.get(item.id) ?? item;
    if (change.count > item.count) continue;
    latest.delete(item.id);
    const card = change.count < item.count ? item : change;
    if (!card.deleted && matches(card, filter)) staying.push(card);
  }
  const arrivals = [...latest.values()]
    .filter((card) => !card.deleted && matches(card, filter))
    .reverse()
    .sort(newestFirst);
  const isComplete = nextCursor === null || staying.length === 0;
  return { items: interleave(arrivals, staying, isComplete), nextCursor };
}

export function appendPage({ items }, page) {
  const known = new Set(items.map(({ id }) => id));
  return {
    items: items.concat(page.items.filter(({ id }) => !known.has(id))),
    nextCursor: page.nextCursor,
  };
}

/** The cards as they will be once the server has taken the `unsaved` edits. */
export function withEdits(items, unsaved) {
  return items
    .map((card) => (unsaved[card.id] ? { ...card, ...unsaved[card.id] } : card))
    .filter((card) => !card.deleted);
}
