import assert from "node:assert/strict";
import { test } from "node:test";

import { addWatch, pageWith, startWithSite } from "../../testing/watches.js";

const json = (document) => ({ json: document });
const line = (text) => pageWith(`<p>${text}</p>`);
const status = (description) =>
  json({ page: { name: "Cloud" }, status: { description } });

/** The only card that a check gives after `path` changes to `next`. */
async function cardAfter({ site, owner }, watch, path, next) {
  site.serve(path, next);
  await watch.check();
  const [card, ...others] = await owner.cards(`?watchId=${watch.id}`);
  assert.deepEqual(others, []);
  return `${card.title}\n${card.body}`;
}

test("what the address serves settles what the sentence leaves open", async (t) => {
  const world = await startWithSite(t);
  for (const [sentence, path, before, after, kind, told] of [
    [
      "depth goes above 9",
      "/a",
      json({ queue: { depth: 1 } }),
      json({ queue: { depth: 12 } }),
      "json_threshold",
      /1 → 12/,
    ],
    [
      "the number goes above 9",
      "/b",
      json({ total: 1 }),
      json({ total: 12 }),
      "json_threshold",
      /1 → 12/,
    ],
    [
      "the version changes",
      "/c",
      json({ version: "1.0" }),
      json({ version: "1.1" }),
      "json_threshold",
      /1\.0 → 1\.1/,
    ],
    [
      "visitors go above 9",
      "/api/d",
      line("Visitors: 1"),
      line("Visitors: 12"),
      "number_threshold",
      /1 → 12/,
    ],
    [
      "follow the status page",
      "/e",
      status("Fine"),
      status("Outage"),
      "feed",
      /Fine → Outage/,
    ],
    [
      "incidents",
      "/f",
      line("Loans are working."),
      line("Loans are delayed."),
      "page_any",
      /working.* → .*delayed/,
    ],
  ]) {
    await t.test(sentence, async () => {
      const url = world.site.serve(path, before);
      const watch = await addWatch(world.owner, `${sentence} at ${url}`);
      assert.equal(watch.kind, kind);
      assert.match(await cardAfter(world, watch, path, after), told);
    });
  }
});

test("a blog is followed through the feed that its page links to", async (t) => {
  const world = await startWithSite(t);
  const feedOf = (...titles) =>
    json({
      version: "https://jsonfeed.org/version/1.1",
      title: "Blog",
      items: titles.map((title) => ({ id: title, title })),
    });
  world.site.serve("/entries", feedOf("Spring"));
  const url = world.site.serve(
    "/blog",
    pageWith(
      '<link rel="alternate" type="application/feed+json" href="/entries">',
    ),
  );
  const watch = await addWatch(world.owner, `new posts on ${url}`);
  assert.match(
    await cardAfter(world, watch, "/entries", feedOf("Summer", "Spring")),
    /^Summer/,
  );
});
