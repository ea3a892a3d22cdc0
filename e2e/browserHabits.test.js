import assert from "node:assert/strict";
import { test } from "node:test";
import {
  eventually,
  openApp,
  shown,
  startWithSource,
} from "./support/index.js";
import { stepsOn } from "./support/steps.js";

async function open(t, pathOf) {
  const { server, owner, source } = await startWithSource(t);
  const page = await openApp(t, server, { owner, path: pathOf(source) });
  return { owner, source, page, ...stepsOn(page) };
}

test("the keyboard alone chooses in a sheet, and cannot leave it", async (t) => {
  const { owner, source, page } = await open(t, ({ id }) => `sources/${id}`);
  const focused = page.locator(":focus");

  await shown(page, "source-reach").press("Enter");
  await page.getByRole("dialog").and(focused).waitFor();
  // Past Close and the four reaches, then round to Close and the first.
  for (let stop = 0; stop < 7; stop += 1) await page.keyboard.press("Tab");
  await page.keyboard.press("Space");

  await shown(page, "source-reach").and(focused).waitFor();
  await eventually(async () =>
    assert.equal((await owner.get(`/sources/${source.id}`)).reach, "silent"),
  );
});

test("Back closes a sheet along with its tab", async (t) => {
  const { page, press } = await open(t, () => "inbox");
  await press("tab-settings", "quiet-hours");
  await shown(page, "quiet-hours-save").hover();

  await page.goBack();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await press("tab-settings", "quiet-hours", "quiet-hours-save");
});

test("a reload asks before it loses what was typed", async (t) => {
  const { page, press, type } = await open(t, () => "watches/new");
  await press("watch-sentence");
  await type("watch-sentence", "Tell me when");

  const asked = page.waitForEvent("dialog");
  await page.evaluate(() => setTimeout(() => location.reload()));
  await (await asked).dismiss();
  assert.equal(
    await shown(page, "watch-sentence").inputValue(),
    "Tell me when",
  );
});

test("a source deleted elsewhere says so and leads back", async (t) => {
  const { owner, source, page, sees } = await open(
    t,
    ({ id }) => `sources/${id}`,
  );
  await sees("source-reach", "Banner");

  await owner.delete(`/sources/${source.id}`);
  await shown(page, "gone-state").getByText("Back").click();
  await sees("inbox-empty", "No notifications yet");
});
