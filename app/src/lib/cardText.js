// More than two lines hold; laying out the rest would only cost time.
const EXCERPT_CHARS = 300;

/** A card's body, less a first line that its title already shows. */
export function bodyBelowTitle({ title, body }) {
  const [first, ...rest] = body.split("\n");
  return first.trim() === title ? rest.join("\n").replace(/^\n+/, "") : body;
}

/** The start of that on one line, with a mark where each line ended. */
export function excerptOf(card) {
  return bodyBelowTitle(card)
    .split("\n")
    .map((line) => line.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join(isPrintedJson(card.body) ? " " : " · ")
    .slice(0, EXCERPT_CHARS);
}

/** As the server prints a payload that it does not know. */
export const isPrintedJson = (body) => /^[[{]\n/.test(body);
