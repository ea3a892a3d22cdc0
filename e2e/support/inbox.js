import assert from "node:assert/strict";
import { shown } from "./app.js";
import { eventually } from "../../server/testing/eventually.js";

export const cardTitled = (page, title) =>
  shown(page, "notification-card").filter({
    has: page.getByTestId("card-title").getByText(title, { exact: true }),
  });

/** From top to bottom. The list reuses its rows, so the page's order differs. */
export function shownTitles(page) {
  return shown(page, "card-title").evaluateAll((titles) =>
    titles
      .map((title) => [title.getBoundingClientRect().top, title.textContent])
      .filter(([top]) => top > 0 && top < window.innerHeight)
      .sort(([a], [b]) => a - b)
      .map(([, text]) => text),
  );
}

export const expectTitles = (page, titles) =>
  eventually(async () => assert.deepEqual(await shownTitles(page), titles));
