import { cutText, oneLine } from "../../../policy/text.js";
import { agreedText } from "../agree.js";
import { compareTexts } from "../compare.js";
import { changeMessage } from "../message.js";
import { asPrice, findAmounts } from "./amounts.js";
import { ambiguityWarnings } from "./reading.js";
import { priceDigits } from "./shop/price.js";
import { stockTrend } from "./shop/stock.js";
import { IN_STOCK, OUT_OF_STOCK, UNSTATED } from "./shop/stockWords.js";

const VALUE_MAX_CHARS = 200;
const PRODUCT_MAX_CHARS = 80;
const BRIEF_MAX_WORDS = 4;
const WANTED_WHEN_PICKED = ["Clock", "Counter", "Token", "Timestamp"];
const UNCHANGED = { changed: false, message: null };
const AWAITED_STOCK = { appears: IN_STOCK, disappears: OUT_OF_STOCK };

const replaced = (before, after) => [
  { op: "removed", text: before },
  { op: "same", text: " " },
  { op: "added", text: after },
];

function agreeOnValue(baseline, first, second) {
  return first.value === second.value ? second : null;
}

function namingWarnings({ assumed }) {
  if (!assumed) return [];
  const product = oneLine(cutText(assumed.product, PRODUCT_MAX_CHARS));
  const name = product ? `, “${product}”` : "";
  return [`“${assumed.thing}” is taken to mean this page’s product${name}.`];
}

const price = {
  valueOf: ({ value }) => priceDigits(value),
  warnings: (found) => [...ambiguityWarnings(found), ...namingWarnings(found)],
  agree: agreeOnValue,
  compare(baseline, reading, watch) {
    const [before, after] = [Number(baseline.value), Number(reading.value)];
    const signs = [baseline, reading].flatMap(
      ({ state }) => state.text.match(/\p{Sc}/u) ?? [],
    );
    const isNewCurrency = new Set(signs).size > 1;
    if (before === after && !isNewCurrency) return UNCHANGED;
    const change = `${baseline.state.text} → ${reading.state.text}`;
    const step = isNewCurrency
      ? "The currency changed"
      : `${after < before ? "Down" : "Up"} by ${priceDigits(Number(Math.abs(after - before).toFixed(6)))}`;
    return {
      changed: true,
      message: {
        title: `Price: ${change}`,
        body: `${change}. ${step}.\n${reading.state.about}`,
        url: watch.targetUrl,
      },
      diff: replaced(baseline.state.text, reading.state.text),
    };
  },
};

const stock = {
  valueOf: ({ level }) => level,
  warnings({ level }, { direction }) {
    if (level !== AWAITED_STOCK[direction]) return [];
    return [
      `It is ${level.toLowerCase()} already. You will be told the next time it becomes so.`,
    ];
  },
  agree: agreeOnValue,
  compare(baseline, reading, watch) {
    const trend = stockTrend(baseline.value, reading.value);
    if (trend === 0) return UNCHANGED;
    const edge = trend > 0 ? "appears" : "disappears";
    const change = `${baseline.value} → ${reading.value}`;
    const news =
      reading.value === UNSTATED
        ? `${change}. The page no longer says whether it is in stock.`
        : change;
    const message = {
      title: change,
      body: `${news}\n${reading.state.about}`,
      url: watch.targetUrl,
    };
    return {
      changed: true,
      message: (watch.direction ?? edge) === edge ? message : null,
      diff: replaced(baseline.value, reading.value),
    };
  },
};

const text = {
  valueOf: (part) => oneLine(cutText(part.text, VALUE_MAX_CHARS)) || "(empty)",
  warnings: (part) =>
    part.text
      ? []
      : [
          "This part is empty. If a script fills it in, the watch will not see that.",
        ],
  agree(baseline, first, second, watch) {
    const [before, ...reads] = [baseline, first, second].map(
      ({ state }) => state.text,
    );
    const agreed = agreedText(before, ...reads, watch);
    if (agreed === null) return null;
    const state = { ...second.state, text: agreed };
    return { ...second, value: text.valueOf(state), state };
  },
  compare(baseline, reading, watch) {
    const [before, after] = [baseline.state.text, reading.state.text];
    if (before === after || withPlainPrices(before) === withPlainPrices(after))
      return UNCHANGED;
    const result = compareParts(before, after, watch);
    if (!result.changed) return { ...result, message: null };
    const { title, body } = changeMessage(result.diff);
    const where = `“${watch.selector}” on ${reading.state.about}`;
    return {
      ...result,
      message: { title, body: `${body}\n\n${where}`, url: watch.targetUrl },
    };
  },
};

/** A counter is noise on a page, but not to someone who picked out just that. */
function compareParts(before, after, watch) {
  const result = compareTexts(before, after, watch);
  const isThePoint =
    !result.changed &&
    after.split(/\s/, BRIEF_MAX_WORDS + 1).length <= BRIEF_MAX_WORDS &&
    result.ignored.some(({ reason }) => WANTED_WHEN_PICKED.includes(reason));
  return isThePoint
    ? compareTexts(before, after, { everyChange: true })
    : result;
}

/** "$5.50" and "$5.5" are one price, whereas 1.10 and 1.1 are two versions. */
function withPlainPrices(written) {
  let plain = "";
  let copied = 0;
  for (const amount of findAmounts(written)) {
    if (!amount.currency) continue;
    plain +=
      written.slice(copied, amount.start) +
      amount.currency +
      asPrice(amount).value;
    copied = amount.end;
  }
  return plain + written.slice(copied);
}

/** How each type of part is shown, compared and confirmed. */
export const PART_TYPES = { price, stock, text };
