import assert from "node:assert/strict";
import { test } from "node:test";
import { WATCH_KINDS } from "@webhook-inbox/contract/enums";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { addWatch, pageWith, startWithSite } from "../testing/watches.js";
import { STORIES } from "../testing/watchStories.js";

test("each kind goes from a sentence to one card on its schedule", async (t) => {
  const { server, site, owner } = await startWithSite(t);

  for (const kind of WATCH_KINDS) {
    await t.test(kind, async () => {
      const { sentence, answers, told } = STORIES[kind];
      const path = `/${WATCH_KINDS.indexOf(kind)}`;
      const url = site.serve(path, answers[0]);
      const watch = await addWatch(owner, sentence.replace("URL", url));
      const cards = () => owner.cards(`?watchId=${watch.id}`);
      assert.equal(watch.kind, kind);

      await server.advance(15 * MINUTE_MS);
      assert.deepEqual(await cards(), []);

      site.serve(path, answers[1]);
      await server.advance(15 * MINUTE_MS);
      await server.advance(15 * MINUTE_MS);
      const [card, ...others] = await cards();
      assert.match(`${card.title}\n${card.body}`, told);
      assert.deepEqual(others, []);
      assert.deepEqual(
        (await watch.history()).map((check) => check.notificationId),
        [null, card.id, null, null],
      );
    });
  }
});

test("a watched price can be charted, and a part that looks like a number cannot", async (t) => {
  const { site, owner } = await startWithSite(t);
  const url = site.serve(
    "/",
    pageWith('<p class="price">Price: $59.90</p><p id="version">1.10</p>'),
  );
  const price = await addWatch(owner, `watch the price on ${url}`);
  const version = await addWatch(owner, `#version on ${url} changes`);
  assert.deepEqual([price.numeric, version.numeric], [true, false]);
});

test("a watch of any kind, sent back whole after a failed check, keeps its baseline", async (t) => {
  const { site, owner } = await startWithSite(t);
  for (const [index, { sentence, answers }] of Object.values(
    STORIES,
  ).entries()) {
    const path = `/${index}`;
    const url = site.serve(path, answers[0]);
    const watch = await addWatch(owner, sentence.replace("URL", url));
    if (watch.kind !== "http_status") site.serve(path, { status: 503 });
    await watch.check();

    site.serve(path, answers[1]);
    const edited = await watch.edit({
      ...(await watch.read()),
      intervalMin: 60,
    });
    assert.deepEqual([edited.userId, edited.intervalMin], [owner.user.id, 60]);
    assert.equal((await watch.check()).changed, true, watch.kind);
  }
});
