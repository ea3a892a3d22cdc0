import assert from "node:assert/strict";
import { test } from "node:test";
import { activityOf, postRaw } from "../testing/doors.js";
import { startProcess } from "../testing/process.js";
import { startWithSource } from "../testing/server.js";
import { createStorage } from "../testing/storage.js";
import {
  BAD_KEYS_PER_ADDRESS_MINUTE,
  REQUESTS_PER_KEY_MINUTE,
} from "./limits.js";

const BATCH = 100;

/** Uses up a minute's requests quickly, since each message of a batch counts. */
async function useAllowance(server, key) {
  const body = JSON.stringify(
    Array(BATCH).fill({ jsonrpc: "2.0", method: "notifications/initialized" }),
  );
  const headers = {
    "content-type": "application/json",
    accept: "application/json, text/event-stream",
  };
  for (let used = 0; used < REQUESTS_PER_KEY_MINUTE; used += BATCH) {
    const { status } = await fetch(`${server.url}/mcp?key=${key}`, {
      method: "POST",
      body,
      headers,
    });
    assert.equal(status, 202);
  }
}

test("a key past its pace gets 429 and one activity entry, and slows no other key", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  await useAllowance(server, source.key);
  for (const title of ["One", "Two", "Three"]) {
    const { status, headers } = await source.trySend({ title });
    assert.equal(status, 429);
    assert.ok(headers.get("retry-after") > 0);
  }
  assert.deepEqual(
    (await activityOf(owner, source)).map((entry) => entry.reason),
    ["This key made more than 1000 requests in a minute."],
  );

  const { key } = await owner.post(`/sources/${source.id}/rotate`);
  assert.equal(
    (await postRaw(`${server.url}/send?key=${key}`, "x")).status,
    200,
  );
});

for (const [limits, expected] of [
  ["on", 429],
  ["off", 401],
]) {
  test(`with RATE_LIMITS=${limits}, many bad keys get ${expected} and a good one still passes`, async (t) => {
    const { server, source } = await startWithSource(
      t,
      {},
      { env: { RATE_LIMITS: limits } },
    );
    const tryBadKey = async () =>
      (await postRaw(`${server.url}/hook/wrong`)).status;
    for (let tries = 0; tries < BAD_KEYS_PER_ADDRESS_MINUTE; tries += 1)
      assert.equal(await tryBadKey(), 401);
    assert.equal(await tryBadKey(), expected);
    assert.equal((await source.send({ title: "Still here" })).count, 1);
  });
}

test("no key reaches an answer or the server's output", async (t) => {
  const storage = await createStorage();
  const server = await startProcess(storage.env);
  t.after(() => server.stop().then(storage.remove));
  const { key } = await (await server.signIn()).addSource();

  const paths = [
    "/send?key=K",
    "/send/K",
    "/sned?key=K",
    "/hook/K",
    "/hook/K/",
    "/hook/K%zz",
    "/hook/KKKK",
    "/mcp?key=K",
  ];
  for (const path of paths) {
    for (const [method, body] of [
      ["GET"],
      ["POST", "Fine"],
      ["POST", `{"key": x${key}}`],
    ]) {
      const answer = await fetch(server.url + path.replaceAll("K", key), {
        method,
        body,
        headers: { authorization: `Bearer ${key}` },
      });
      const whole = `${[...answer.headers]} ${await answer.text()}`;
      assert.ok(
        answer.status < 500 && !whole.includes(key.slice(0, 8)),
        `${method} ${path}: ${whole}`,
      );
    }
  }
  await server.stop();
  assert.ok(!server.output().includes(key));
});

test("the OpenAPI document describes each door", async (t) => {
  const { server } = await startWithSource(t);
  const { paths } = await server.get("/openapi.json");
  for (const path of ["/send", "/hook/{key}", "/mcp"])
    assert.deepEqual(Object.keys(paths[path]), ["post"]);
  const [fields] =
    paths["/send"].post.requestBody.content["application/json"].schema.anyOf;
  assert.deepEqual(Object.keys(fields.properties), [
    "title",
    "body",
    "url",
    "critical",
  ]);
});
