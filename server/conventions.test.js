import assert from "node:assert/strict";
import { test } from "node:test";
import { postRaw } from "./testing/doors.js";
import { startWithSource } from "./testing/server.js";

test("what was read can be sent back whole, with one field changed", async (t) => {
  const { owner, source } = await startWithSource(t);
  const phone = await owner.post("/destinations", { kind: "phone" });
  const card = await source.send({ title: "Done" });
  for (const [path, change] of [
    [`/sources/${source.id}`, { reach: "badge" }],
    [`/notifications/${card.id}`, { read: true }],
    [`/destinations/${phone.id}`, { paused: true }],
  ]) {
    const wanted = { ...(await owner.get(path)), ...change };
    assert.deepEqual(
      await owner.patch(path, { ...wanted, userId: "x" }),
      wanted,
    );
  }
});

test("a misspelt field is refused, as is a fixed one sent by itself", async (t) => {
  const { owner, source } = await startWithSource(t);
  const path = `/sources/${source.id}`;
  for (const [sent, field] of [
    [{ ...(await owner.get(path)), raech: "badge" }, "raech"],
    [{ revoked: true }, "revoked"],
  ]) {
    const { status, body } = await owner.request("PATCH", path, sent);
    assert.deepEqual([status, body.error.field], [422, field]);
  }
});

test("an empty filter counts as none", async (t) => {
  const { owner, source } = await startWithSource(t);
  await source.send({ title: "Build Done" });
  const [card] = await owner.cards("?state=&sourceId=&limit=&cursor=");
  assert.equal(card.groupKey, `${source.id}build done`);
});

test("a stray slash in a sender's address loses nothing", async (t) => {
  const { server, source } = await startWithSource(t);
  for (const path of [
    `//send?key=${source.key}`,
    `/send/?key=${source.key}`,
    `/hook/${source.key}/`,
  ]) {
    assert.equal((await postRaw(server.url + path, "Done")).status, 200);
  }
});

test("a link in the query keeps its two slashes", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const link = "https://example.org//a";
  await postRaw(`${server.url}/send?key=${source.key}&body=${link}`, "");
  assert.equal((await owner.cards())[0].body, link);
});

test("a code of the wrong shape is a wrong code", async (t) => {
  const { server, owner } = await startWithSource(t);
  const { email } = owner.user;
  await server.post("/auth/code", { email });
  for (const code of ["12345", "abcdef", ""]) {
    const { status } = await server.request("POST", "/auth/verify", {
      email,
      code,
    });
    assert.equal(status, 401);
  }
});
