import assert from "node:assert/strict";
import { test } from "node:test";
import { addWatch, pageWith, startWithSite } from "../testing/watches.js";

const section = (heading, text) =>
  pageWith(`<h2>${heading}</h2><p>${text}</p>`);

test("a lost part is picked anew from what the page has now", async (t) => {
  const { site, owner } = await startWithSite(t);
  const url = site.serve("/", section("Opening hours", "Nine to five"));
  const watch = await addWatch(
    owner,
    `the Opening hours section of ${url} changes`,
  );
  site.serve("/", section("Visit us", "Weekdays from ten"));
  assert.match((await watch.check()).error, /no longer on the page/);

  const reread = await watch.edit({ sentence: watch.sentence });
  assert.deepEqual(reread.preview, watch.preview);
  const { selector } = reread.candidates.find(
    ({ label }) => label === "Visit us",
  );
  const mended = await watch.edit({ selector });
  assert.deepEqual(
    [mended.lastValue, mended.lastError],
    ["Weekdays from ten", null],
  );
  assert.deepEqual(await owner.cards(), []);
});

test("a failing watch is checked as soon as its header is replaced", async (t) => {
  const { server, site, owner } = await startWithSite(t);
  const url = site.serve("/", ({ headers }) =>
    headers["x-key"] === "new" ? { json: { depth: 3 } } : { status: 401 },
  );
  const watch = await addWatch(owner, `$.depth on ${url} goes above 5`, {
    headerName: "X-Key",
    headerValue: "old",
  });
  assert.match(watch.lastError, /401/);
  assert.deepEqual(watch.warnings, []);

  await watch.edit({ headerValue: "new" });
  await server.runJobs();
  assert.equal((await watch.read()).lastValue, "3");
});

test("rewording a watch while its site is down keeps what was read", async (t) => {
  const { site, owner } = await startWithSite(t);
  const url = site.serve("/", section("Fees", "Room hire is free"));
  const watch = await addWatch(owner, `the Fees section of ${url} changes`);
  site.serve("/", { status: 503 });
  const edited = await watch.edit({ sentence: `tell me if ${watch.sentence}` });
  assert.equal(edited.excerpt, "Room hire is free");
  assert.deepEqual(edited.candidates, watch.candidates);
});
