import assert from "node:assert/strict";
import { test } from "node:test";
import { pageWith } from "../server/testing/watches.js";
import { eventually, screenshot, shown } from "./support/index.js";
import { startWatching } from "./support/watches.js";

const LIBRARY = pageWith(
  "<h2>Opening hours</h2><p>Nine to five</p><h2>Events</h2><p>Chess club (sold out)</p>",
);
const EXAMPLE_CONDITIONS = {
  appears: "“Add to cart” appears",
  disappears: "“Sold out” disappears",
  part: "“Opening hours” changes",
  stock: "back in stock",
  any: "Anything",
  number: "The price falls below 50",
  status: "stops returning 200",
  json: "queue.depth goes above 100",
  feed: "new entry",
  releases: "new release",
};

async function openNewWatch(t) {
  const started = await startWatching(t);
  return {
    ...started,
    ...(await started.open("watches/new")),
    url: started.site.serve("/", LIBRARY),
  };
}

test("a sentence is previewed in five lines, and confirmed with another interval", async (t) => {
  const { page, owner, url, press, type, sees } = await openNewWatch(t);
  await type("watch-sentence", `"(Sold out)" appears on ${url} every 2 hours`);
  await page.keyboard.press("Enter");

  await sees("watch-line-target", `1Target${url}`);
  await sees("watch-line-kind", "2KindText on a page");
  await sees("watch-line-condition", "3Condition“(Sold out)” appears");
  await sees("watch-line-interval", /^4IntervalEvery hour.*nearest/);
  await sees("watch-line-value", "5Current valuepresent");
  await sees("watch-excerpt", "Chess club (sold out)");
  await sees("watch-warning", "already on the page");
  await eventually(async () => {
    const { y } = await shown(page, "watch-preview").boundingBox();
    assert.ok(y < page.viewportSize().height / 3, "The preview scrolls up");
  });
  await screenshot(page, "watch-preview");

  await press("watch-interval-5");
  await sees("watch-line-interval", "Every 5 minutes");
  await page.reload();
  await press("watch-confirm");
  await sees("watch-state", "Active");
  assert.equal((await owner.all("/watches"))[0].intervalMin, 5);
});

test("Confirm is off until what is typed has been read and understood", async (t) => {
  const { owner, url, press, type, sees, read, isOff } = await openNewWatch(t);
  await read("   ");
  await sees("new-watch", "Fill this in.");
  await read("a".repeat(301));
  await sees("new-watch", "Use at most 300 characters.");

  await read("tell me when it changes");
  await sees("watch-line-target", /Missing.*Add the address/);
  await isOff("watch-confirm");

  await read(`tell me when ${url} changes`);
  await sees("watch-line-target", url);
  await type("watch-sentence", `tell me when ${url} goes down`);
  await sees("watch-outdated", "Read again");
  await isOff("watch-confirm");
  assert.equal((await owner.all("/watches")).length, 1);

  await press("watch-discard");
  await sees("watches-empty", "No watches yet");
  assert.deepEqual(await owner.all("/watches"), []);
});

test("a part that was not found is picked from the candidates", async (t) => {
  const { page, url, press, sees, read, isOff } = await openNewWatch(t);
  await read(`the Parking section of ${url} changes`);
  await sees("watch-line-condition", "Missing");
  await isOff("watch-confirm");

  await page.getByRole("radio", { name: /^Events/ }).click();
  await sees("watch-line-value", "Chess club");
  await press("watch-part");
  await screenshot(page, "watch-parts");
  await page.getByRole("radio", { name: /^Opening hours/ }).click();
  await sees("watch-line-value", "Nine to five");
  await press("watch-confirm");
  await sees("watch-value", "Nine to five");
});

test("a site that is down can be watched all the same", async (t) => {
  const { site, press, sees, read } = await openNewWatch(t);
  await read(`${site.serve("/", { status: 503 })} changes`);
  await sees("watch-line-value", /Missing.*503/);
  await press("watch-confirm");
  await sees("watch-error", "503");

  site.serve("/", LIBRARY);
  await press("watch-check");
  await sees("check-baseline", "Town library");
});

test("each example keeps the address, and means what it says", async (t) => {
  const { site, press, type, sees } = await openNewWatch(t);
  await type("watch-sentence", site.serve("/", { status: 503 }));
  for (const name of Object.keys(EXAMPLE_CONDITIONS))
    await press(`watch-example-${name}`);

  for (const [name, condition] of Object.entries(EXAMPLE_CONDITIONS)) {
    await press(`watch-example-${name}`, "watch-read");
    await sees("watch-line-target", site.url);
    await sees("watch-line-condition", condition);
    await press("watch-discard", "watches-add");
    await type("watch-sentence", site.url);
  }
});

test("typed words are not lost without a question", async (t) => {
  const { page, url, press, type, sees } = await openNewWatch(t);
  const typed = () => shown(page, "watch-sentence").inputValue();
  await type("watch-sentence", "my own words");
  await press("header-back", "confirm-no", "watch-example-any", "confirm-no");
  assert.equal(await typed(), "my own words");

  await press("watch-example-any", "confirm-yes");
  await sees("watch-sentence", "anything changes");
  await page.keyboard.type(url);
  assert.equal(await typed(), `Tell me when anything changes on ${url}`);
});

test("a header is sent with each check, never shown again, and can be removed", async (t) => {
  const { page, site, press, type, sees, read } = await openNewWatch(t);
  const secret = "Bearer correct-horse-battery";
  const url = site.serve("/stats", ({ headers }) =>
    headers.authorization === secret ? { json: { depth: 7 } } : { status: 401 },
  );
  await press("watch-header-add");
  await type("watch-header-name", "Authorization: Bearer");
  await read(`$.depth on ${url} goes above 100`);
  await sees("new-watch", "Enter only the name");
  await type("watch-header-name", "Authorization");
  await press("watch-read");
  await sees("new-watch", "Give the header's value.");

  await type("watch-header-value", secret);
  await press("watch-read");
  await sees("watch-line-value", "depth: 7");
  assert.equal(await shown(page, "watch-header-value").inputValue(), "");
  await press("watch-confirm", "watch-edit");
  await type("watch-sentence", `$.depth on ${url} goes above 50`);
  await press("watch-save");
  await sees("watch-aim", /goes above 50.*Authorization/);
  await sees("watch-value", "7");
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  assert.doesNotMatch(stored + (await page.content()), /correct-horse/);

  await press("watch-edit");
  await type("watch-header-name", "");
  await press("watch-save", "watch-check");
  await sees("watch-error", "401");
});
