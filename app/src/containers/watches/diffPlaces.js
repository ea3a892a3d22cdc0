// The server parts the changed places of a page with an empty line.
const BREAK = "\n\n";

function splitPlaces(diff) {
  const places = [[]];
  for (const { op, text } of diff) {
    const [first, ...others] = op === "same" ? text.split(BREAK) : [text];
    places.at(-1).push({ op, text: first });
    places.push(...others.map((other) => [{ op, text: other }]));
  }
  return places;
}

const isBlank = ({ op, text }) => op === "same" && !text.trim();

function side(name, parts, leftOut) {
  const kept = parts.filter(({ op }) => op !== leftOut);
  return { name, parts: isBlank(kept[0]) ? kept.slice(1) : kept };
}

function sidesOf(parts) {
  const has = (wanted) => parts.some(({ op }) => op === wanted);
  if (has("removed") && has("added"))
    return [side("before", parts, "added"), side("after", parts, "removed")];
  return [side(["removed", "added"].find(has), parts)];
}

/**
 * A diff as its places, each a list of `{name, parts}`: "before" and "after",
 * or only "removed" or "added". A remark of the server's has no name.
 */
export default function diffPlaces(diff) {
  return splitPlaces(diff).map(sidesOf);
}
