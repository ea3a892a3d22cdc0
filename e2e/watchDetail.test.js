import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@webhook-inbox/contract/time";
import { addWatch, pageWith } from "../server/testing/watches.js";
import { eventually, screenshot, shown } from "./support/index.js";
import { startWatching } from "./support/watches.js";

const desk = (name) => pageWith(`<p>On the front desk today: ${name}</p>`);
const updated = (count) => pageWith(`<p>Updated ${count} minutes ago</p>`);
const depth = (value) => ({ json: { depth: value } });

/** Opens a running watch. "URL" in its sentence serves `first`, and then what `checkWith` is given. */
async function openWatch(t, sentence, first) {
  const started = await startWatching(t);
  const { site, owner, open } = started;
  const watch = await addWatch(
    owner,
    sentence.replace("URL", site.serve("/", first)),
  );
  const steps = await open(`watches/${watch.id}`);
  return {
    ...started,
    ...steps,
    watch,
    async checkWith(answer) {
      site.serve("/", answer);
      await Promise.all([
        steps.page.waitForResponse(/\/check$/),
        steps.press("watch-check"),
      ]);
    },
  };
}

test("a watch is paused, resumed, tuned and deleted", async (t) => {
  const { server, owner, watch, press, pick, sees } = await openWatch(
    t,
    "URL goes down",
    "Up",
  );
  await press("watch-pause");
  await sees("watch-state", "Paused");
  await server.advance(HOUR_MS);
  assert.equal((await watch.history()).length, 1);
  await press("watch-resume");
  await sees("watch-state", "Active");
  await server.runJobs();
  await sees("check-same", /No change.*200/);

  await pick("watch-interval", 1440);
  await sees("watch-interval", "1 day");
  await pick("watch-reach", "breakthrough");
  await sees("watch-reach", "Break through");
  const { intervalMin, reach } = await watch.read();
  assert.deepEqual([intervalMin, reach], [1440, "breakthrough"]);

  await press("watch-delete", "confirm-no", "watch-delete", "confirm-yes");
  await sees("watches-empty", "No watches yet");
  assert.deepEqual(await owner.all("/watches"), []);
});

test("changes like one are ignored, until that is undone", async (t) => {
  const { page, owner, press, sees, loses, marks, checkWith } = await openWatch(
    t,
    "URL changes",
    desk("Ada"),
  );
  await checkWith(desk("Grace"));
  await sees("diff-place", /Before.*today: Ada.*After.*today: Grace/);
  await press("check-ignore", "check-ignore-undo", "check-ignore");
  await sees("watch-ignore", "On the front desk today");
  await screenshot(page, "watch-ignoring");

  await checkWith(desk("Edsger"));
  await press("check-same");
  await sees("check-ignored", /Grace.* → .*Edsger/);
  assert.equal((await owner.cards()).length, 1);

  await press("watch-ignore-remove");
  await loses("watch-ignore");
  await checkWith(desk("Barbara"));
  await marks(["Edsger", "Barbara"]);
});

test("history shows the noise that was ignored, and Every change reports it", async (t) => {
  const { press, sees, marks, checkWith } = await openWatch(
    t,
    "URL changes",
    updated(5),
  );
  await checkWith(updated(20));
  await sees("message-bar", "Nothing has changed");
  await press("check-same");
  await sees("check-ignored", "“5 minutes ago” → “20 minutes ago”");

  await press("watch-every-change");
  await sees("watch-every-change", "Nothing is ignored");
  await checkWith(updated(35));
  await marks(["20", "35"]);
});

test("a lost part makes a watch erroring, until another is picked", async (t) => {
  const { page, press, sees, loses, checkWith } = await openWatch(
    t,
    "the Opening hours section of URL changes",
    pageWith("<h2>Opening hours</h2><p>Nine to five</p>"),
  );
  for (const failed of ["check", "2 checks", "3 checks"]) {
    await checkWith(pageWith("<h2>Visit us</h2><p>Weekdays from ten</p>"));
    await sees("watch-error", `The last ${failed} failed`);
  }
  await sees("watch-state", "Erroring");
  await sees("check-failed", "It last read “Nine to five”");

  await press("watch-parts-refresh", "watch-part");
  await page.getByRole("radio", { name: /^Visit us/ }).click();
  await sees("watch-value", "Weekdays from ten");
  await sees("watch-state", "Active");
  await loses("watch-error");
});

test("a change in many places shows the first few, and the rest on request", async (t) => {
  const rooms = (state) =>
    pageWith(
      [..."ABCDE"]
        .map((room) => `<h2>Room ${room}</h2><p>Room ${room} is ${state}.</p>`)
        .join(""),
    );
  const { press, marks, checkWith } = await openWatch(
    t,
    "URL changes",
    rooms("free"),
  );
  const inPlaces = (count) => Array(count).fill(["free", "booked"]).flat();
  await checkWith(rooms("booked"));
  await marks(inPlaces(3));
  await press("diff-more");
  await marks(inPlaces(5));
});

test("a watch that is deleted elsewhere says so", async (t) => {
  const { owner, watch, sees } = await openWatch(t, "URL goes down", "Up");
  await sees("watch-state", "Active");
  await owner.delete(watch.path);
  await sees("watch-gone", "was deleted");
});

test("an edit that is not understood is refused beside the sentence", async (t) => {
  const { site, watch, press, type, sees } = await openWatch(
    t,
    "URL changes",
    desk("Ada"),
  );
  await press("watch-edit");
  await type("watch-sentence", "when it changes");
  await press("watch-save");
  await sees("watch-editor", "Add the address to watch");
  assert.equal((await watch.read()).sentence, watch.sentence);

  await type("watch-sentence", `"Grace" appears on ${site.url}`);
  await press("watch-save");
  await sees("watch-aim", "“Grace” appears");
  await sees("watch-value", "absent");
});

test("the whole history is paged, and narrowed to changes or notifications", async (t) => {
  const { page, site, watch, press, sees, marks } = await openWatch(
    t,
    "URL goes down",
    "Up",
  );
  site.serve("/", { status: 500 });
  for (let count = 0; count < 50; count += 1) await watch.check();

  await press("watch-open-history", "watch-history-more");
  await sees("check-baseline", "200");
  await press("watch-history-changes");
  await marks(["200", "500"]);
  assert.equal(await shown(page, "check-same").count(), 0);
  await press("watch-history-cards", "notification-card", "notification-watch");
  await sees("watch-value", "500");
});

test("the chart is fetched only once there is a line to draw, and follows new values", async (t) => {
  const { server, page, sees, checkWith } = await openWatch(
    t,
    "$.depth on URL goes above 100",
    depth(7),
  );
  await sees("check-baseline", "7");
  assert.equal(await page.evaluate(() => "CanvasKit" in window), false);

  for (const answer of [depth(3), { status: 503 }, depth(120)]) {
    server.setClock(server.clock.now() + HOUR_MS);
    await checkWith(answer);
  }
  await sees("watch-chart", /3 readings.*Lowest3Highest120Threshold.*100/);
  const canvas = shown(page, "watch-chart").locator("canvas");
  const hidden = await canvas.screenshot({ style: "canvas { opacity: 0 }" });
  await eventually(async () =>
    assert.ok(!hidden.equals(await canvas.screenshot()), "It is blank."),
  );
  await screenshot(page, "watch-chart");
});

test("without WebGL the values are still there as text", async (t) => {
  const { page, sees, checkWith } = await openWatch(
    t,
    "$.depth on URL goes above 100",
    depth(7),
  );
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await checkWith(depth(9));
  await sees("watch-chart", /cannot be drawn.*Lowest7Highest9/);
});
