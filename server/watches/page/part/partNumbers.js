import { LISTING_AMOUNTS, amountsOn } from "./amounts.js";
import { itemsIn, lineAt, sizeOf, textIn } from "./outline.js";
import { priceWithin } from "./shop/price.js";
import { withUnits } from "./units.js";
import { nameKey, stemsOf } from "./words.js";

const CONTEXT_CHARS = 60;
const OUT_OF = /^ ?(?:\/|(?:[a-z]{2,20}(?:s|ed) )?(?:out )?of) ?$/;
const LINKING_WORDS = /(?: (?:is|are|was|at|now|currently|stands))+$/;
const NONE =
  /^(?:none|zero|sold out|out of stock|(?:no|none) (?:\S+ ){0,2}(?:left|remaining))$/;

export function areOne(amounts) {
  return (
    amounts.length < LISTING_AMOUNTS &&
    new Set(amounts.map(({ value }) => value)).size === 1
  );
}

/** A part's numbers, cut down to one where its wording leaves no doubt. */
export function numbersIn(outline, part, selector) {
  if (sizeOf(part) <= CONTEXT_CHARS && NONE.test(nameKey(part.text))) {
    return [{ ...part, value: 0 }];
  }
  const written = itemsIn(amountsOn(outline), part, LISTING_AMOUNTS);
  if (written.length === LISTING_AMOUNTS) return written;
  const all = withUnits(outline, written);
  if (all.length < 2) return all;
  const price =
    all.every(({ currency }) => currency) && priceWithin(outline, part);
  const main = all.filter(
    (amount, index) => !isAside(outline, amount, all[index - 1]),
  );
  const choices = [
    main,
    main.filter((amount) => isBesideName(outline, amount, selector)),
    price ? [price] : [],
  ];
  return choices.find(areOne) ?? all;
}

function sidesOf(outline, { start, end }) {
  const line = lineAt(outline, start);
  return [
    textIn(outline, {
      start: Math.max(line.start, start - CONTEXT_CHARS),
      end: start,
    }),
    textIn(outline, {
      start: end,
      end: Math.min(line.end, end + CONTEXT_CHARS),
    }),
  ];
}

/** "(70 °F)", "5 minutes ago", and the 40 of "12 of 40". */
function isAside(outline, amount, previous) {
  const [before, after] = sidesOf(outline, amount);
  return (
    before.lastIndexOf("(") > before.lastIndexOf(")") ||
    /^ ?[a-z]+ ago\b/.test(after) ||
    (previous &&
      OUT_OF.test(textIn(outline, { start: previous.end, end: amount.start })))
  );
}

function isBesideName(outline, amount, selector) {
  const name = stemsOf(nameKey(selector)).join(" ");
  const [before, after] = sidesOf(outline, amount).map((side) =>
    side.split(/[,;|·•]|\. | and /),
  );
  const phrase = (key) => ` ${stemsOf(key).join(" ")} `;
  return (
    phrase(nameKey(before.at(-1)).replace(LINKING_WORDS, "")).endsWith(
      ` ${name} `,
    ) || phrase(nameKey(after[0])).startsWith(` ${name} `)
  );
}
