import assert from "node:assert/strict";
import { test } from "node:test";
import { startWithSource } from "../testing/server.js";

const titles = (cards) => cards.map(({ title }) => title);

test("pages are not shifted by cards that come and go", async (t) => {
  const { owner, source } = await startWithSource(t);
  for (const title of "abcde") await source.send({ title });

  const first = await owner.get("/notifications?limit=2");
  await source.send({ title: "f" });
  await owner.delete(`/notifications/${first.items[1].id}`);
  const rest = await owner.get(
    `/notifications?limit=3&cursor=${first.nextCursor}`,
  );

  assert.deepEqual(titles([...first.items, ...rest.items]), [..."edcba"]);
  assert.equal(rest.nextCursor, null);
});

test("a bad query names its field", async (t) => {
  const { owner } = await startWithSource(t);
  for (const query of [
    "limit=201",
    "limit=many",
    "cursor=nope",
    "state=lost",
    "sourceID=1",
  ]) {
    const { status, body } = await owner.request(
      "GET",
      `/notifications?${query}`,
    );
    assert.deepEqual([status, body.error.field], [422, query.split("=")[0]]);
  }
});

test("filters and counts tell held, silent and read cards apart", async (t) => {
  const { owner, source } = await startWithSource(t);
  const logs = await owner.addSource({ name: "Logs", reach: "silent" });
  const seen = await source.send({ title: "Seen" });
  await owner.patch(`/notifications/${seen.id}`, { read: true });
  await source.send({ title: "Unread" });
  await owner.post("/quiet/start", { minutes: 30 });
  await logs.send({ title: "Stored" });
  await source.send({ title: "Waiting" });

  assert.deepEqual(titles(await owner.cards("?state=held")), ["Waiting"]);
  assert.deepEqual(titles(await owner.cards(`?sourceId=${logs.id}`)), [
    "Stored",
  ]);
  assert.deepEqual(await owner.get("/notifications/counts"), {
    unread: 1,
    held: 1,
  });

  await owner.post("/quiet/end");
  const [digest] = (await owner.get("/digests")).items;
  assert.deepEqual(titles(await owner.cards(`?digestId=${digest.id}`)), [
    "Waiting",
  ]);
  assert.deepEqual(await owner.get("/notifications/counts"), {
    unread: 2,
    held: 0,
  });
});

test("a filter never shows another user's cards", async (t) => {
  const { server, source } = await startWithSource(t);
  await source.send({ title: "Private" });
  const stranger = await server.signIn({ email: "stranger@example.org" });
  assert.deepEqual(await stranger.cards(`?sourceId=${source.id}`), []);
});
