import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { decimalMarkOf, findNumbers } from "./numbers.js";

const values = (text, hints) => findNumbers(text, hints).map((n) => n.value);

for (const [text, expected] of [
  ["1,299.50 or 1.299,50", [1299.5, 1299.5]],
  ["1 299,50 and 12\u202f000 and 1\u00a0000\u00a0000", [1299.5, 12000, 1e6]],
  ["CHF 1'299.50, 2’000", [1299.5, 2000]],
  ["₹12,34,567.80", [1234567.8]],
  ["8.000.000 and 8,000,000", [8e6, 8e6]],
  ["0.125, 0,125, 1234.567 and .5", [0.125, 0.125, 1234.567, 0.5]],
  ["-5, −3,5 °C, -$20, $-20 and +7", [-5, -3.5, -20, -20, 7]],
  ["10-20, A-4, 5 - 3", [10, 20, 4, 5, 3]],
  ["Rs.450, wait...7", [450, 7]],
  ["12.3k, 1.1M, 2 million, 5 km, 5kg", [12300, 1.1e6, 2e6, 5, 5]],
  ["1.5e+06 and 2e-3", [1.5e6, 0.002]],
  ["۱۲٬۵۰۰ and １２３", [12500, 123]],
  ["in 2024 100 came", [2024, 100]],
  ["15.08.2024, 2024-08-15T09:30:00.123Z, 8/15/24, v1.2.3, 192.0.2.1", []],
  ["9".repeat(400), []],
]) {
  test(`reads ${text.slice(0, 60)}`, () => {
    assert.deepEqual(values(text), expected);
  });
}

test("a number knows where it stands", () => {
  const [{ text, start, end }] = findNumbers("Low: -1 200,5 m");
  assert.deepEqual([text, start, end], ["-1 200,5", 5, 13]);
});

test("three digits after one mark are ambiguous until a convention is given", () => {
  const read = (hints) =>
    findNumbers("3.350 3,350", hints).map((n) => [n.value, n.ambiguous]);
  assert.deepEqual(read(), [
    [3.35, true],
    [3350, true],
  ]);
  assert.deepEqual(read({ decimalMark: "," }), [
    [3350, false],
    [3.35, false],
  ]);
});

test("other numbers settle the convention before the language does", () => {
  assert.equal(decimalMarkOf(findNumbers("3.350 and 4.95"), "de"), ".");
  assert.equal(decimalMarkOf(findNumbers("3.350 and 12"), "de_DE"), ",");
  assert.equal(decimalMarkOf([], "de-CH"), ".");
  for (const language of [undefined, "", "zz", "{{lang}}"]) {
    assert.equal(decimalMarkOf([], language), null);
  }
});

test("any amount reads back as its locale writes it", () => {
  const locales = ["en", "de", "fr", "de-CH", "en-IN", "pt-BR", "sv", "bn"];
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom(...locales), (units, locale) => {
      const amount = units / 1000;
      const decimalMark = decimalMarkOf([], locale);
      const written = amount.toLocaleString(locale);
      assert.deepEqual(values(written, { decimalMark }), [amount]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
