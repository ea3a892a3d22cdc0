// prices.json is `[{text, amount, hard?}]`; a null amount means "no price here".
import { readFile } from "node:fs/promises";
import path from "node:path";
import {
  asPrice,
  findAmounts,
} from "../../server/watches/page/part/amounts.js";

const TARGET = 0.95;

function priceIn(text) {
  const amounts = findAmounts(text.replace(/\s+/g, " "));
  const amount = amounts.find(({ currency }) => currency) ?? amounts[0];
  return amount ? asPrice(amount).value : null;
}

export default async function scorePrices(dir) {
  const rows = JSON.parse(await readFile(path.join(dir, "prices.json")));
  const failures = rows
    .filter(({ text, amount }) => priceIn(text) !== amount)
    .map(
      ({ text, amount }) =>
        `${JSON.stringify(text)}: ${priceIn(text)}, not ${amount}`,
    );
  const passed = rows.length - failures.length;
  return [
    {
      name: "price strings",
      passed,
      total: rows.length,
      ok: passed >= TARGET * rows.length,
      failures,
    },
  ];
}
