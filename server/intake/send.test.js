import assert from "node:assert/strict";
import { exec } from "node:child_process";
import { once } from "node:events";
import { connect } from "node:net";
import { test } from "node:test";
import { promisify } from "node:util";
import { SEND_MAX_BYTES } from "@webhook-inbox/contract/limits";
import { DAY_MS } from "@webhook-inbox/contract/time";
import { activityOf, curl, postRaw } from "../testing/doors.js";
import { startTestServer, startWithSource } from "../testing/server.js";

const inParallel = (length, call) =>
  Promise.all(Array.from({ length }, (unused, index) => call(index)));

test("the curl line that the app shows works as pasted", async (t) => {
  const { owner, source } = await startWithSource(t);
  await promisify(exec)(source.curl, { env: { PATH: process.env.PATH } });
  assert.equal((await owner.cards())[0].title, "Build done");
});

test("/send takes what people type after curl", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const url = `${server.url}/send?key=${source.key}`;
  const piped = ["--data-binary", "@-"];

  for (const [args, expected, input] of [
    [
      [url, "-d", "backup failed: 100% & rising"],
      { title: "backup failed: 100% & rising" },
    ],
    [
      [url, "-d", '{"title":"JSON","message":"a&b=c","critical":"true"}'],
      { title: "JSON", body: "a&b=c", critical: true },
    ],
    [
      [url, "-d", "title=R&D form", "-d", "text=at 5%"],
      { title: "R&D form", body: "at 5%" },
    ],
    [
      [url, "-F", "title=Größe", "-F", "log=@-"],
      { title: "Größe", body: "one\ntwo" },
      "one\r\ntwo\r\n",
    ],
    [
      [url, ...piped],
      { title: "FAIL api", body: "FAIL api\n2 tests" },
      "\n\x1b[31mFAIL\x1b[0m api\n2 tests\n",
    ],
    [
      [url, ...piped, "-H", "Content-Type: application/json"],
      { title: "Marked" },
      '\ufeff{"title":"Marked"}',
    ],
    [[url, "-d", "No type", "-H", "Content-Type:"], { title: "No type" }],
    [
      [url, "-d", '{"title":"Half a type"}', "-H", "Content-Type: json"],
      { title: "Half a type" },
    ],
    [[`${url}&title=No+body`, "-X", "POST"], { title: "No body", body: "" }],
    [[`${url}%0D&key=`, "-d", "Untidy key"], { title: "Untidy key" }],
  ]) {
    const { status, body } = await curl(args, input);
    assert.equal(status, 200, `${expected.title}: ${body.error?.message}`);
    const card = await owner.get(`/notifications/${body.id}`);
    assert.deepEqual(card, { ...card, ...expected });
  }
});

test("what was cut or dropped is named in the answer", async (t) => {
  const { source } = await startWithSource(t);
  const { warnings } = await source.send({
    title: "x".repeat(121),
    url: "javascript:alert(1)",
  });
  assert.match(warnings.join(), /url was dropped.*title was cut/);
});

test("bad input gets its cause, enters the activity and stores nothing", async (t) => {
  const { owner, source } = await startWithSource(t);
  for (const [sent, expectedStatus, field] of [
    [undefined, 422, "title"],
    [{ title: " ", body: "\n" }, 422, "title"],
    [{ title: "x", critical: "perhaps" }, 422, "critical"],
    [["x"], 422],
    [{ body: "x".repeat(SEND_MAX_BYTES) }, 413],
  ]) {
    const { status, body } = await source.trySend(sent);
    assert.deepEqual([status, body.error.field], [expectedStatus, field]);
    const [{ outcome, reason }] = await activityOf(owner, source);
    assert.deepEqual([outcome, reason], ["refused", body.error.message]);
  }
  assert.equal((await activityOf(owner, source)).length, 5);
  assert.deepEqual(await owner.cards(), []);
});

test("a client that is still uploading far too much gets to read its 413", async (t) => {
  const { server, source } = await startWithSource(t);
  const url = `${server.url}/send?key=${source.key}`;
  const log = "x".repeat(20 * SEND_MAX_BYTES);
  const chunked = [
    url,
    "--data-binary",
    "@-",
    "-H",
    "Transfer-Encoding: chunked",
  ];
  assert.equal((await postRaw(url, log)).status, 413);
  assert.equal((await curl(chunked, log)).status, 413);

  // Like Python's urllib, which writes everything before it reads anything.
  const socket = connect(new URL(url).port, "127.0.0.1").pause();
  await promisify(socket.write).call(
    socket,
    `POST /send?key=${source.key} HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\nContent-Length: ${log.length}\r\n\r\n${log}`,
  );
  const [answer] = await once(socket.resume(), "data");
  socket.destroy();
  assert.match(String(answer), /^HTTP\/1.1 413/);
});

test("a key that is missing, unknown or revoked gets 401, whatever the body", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  await source.send({ title: "Before" });
  await owner.post(`/sources/${source.id}/revoke`);

  for (const [key, code] of [
    ["", "missing_key"],
    [owner.token, "unknown_key"],
    [source.key, "revoked_key"],
  ]) {
    for (const text of ["Fine", '{"broken', "x".repeat(SEND_MAX_BYTES + 1)]) {
      const { status, body } = await postRaw(
        `${server.url}/send?key=${key}`,
        text,
      );
      assert.deepEqual([status, body.error.code], [401, code]);
    }
  }
  const outcomes = (await activityOf(owner, source)).map(
    (entry) => entry.outcome,
  );
  assert.deepEqual(outcomes, ["refused", "refused", "refused", "accepted"]);
});

test("only POST sends", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  for (const path of [
    `/send?key=${source.key}&title=x`,
    `/hook/${source.key}`,
  ]) {
    for (const method of ["GET", "HEAD", "PUT"]) {
      const { status, headers } = await server.request(method, path);
      assert.deepEqual([status, headers.get("allow")], [405, "POST"]);
    }
  }
  assert.deepEqual(await owner.cards(), []);
});

test("an Idempotency-Key is answered as before for three days", async (t) => {
  const { server, source } = await startWithSource(t);
  const send = () => source.send({ title: "Paid" }, { "idempotency-key": "7" });
  const [first, ...repeats] = await inParallel(5, send);
  await server.advance(3 * DAY_MS - 1);
  assert.deepEqual([...repeats, await send()], Array(5).fill(first));
  await server.advance(1);
  assert.notEqual((await send()).id, first.id);
});

test("fifty parallel sends of one title make one card, whatever bad ones come between", async (t) => {
  const { owner, source } = await startWithSource(t);
  await inParallel(60, (index) =>
    source.trySend({ title: index % 6 ? "Deploy" : 0 }),
  );
  assert.deepEqual(
    (await owner.cards()).map((card) => card.count),
    [50],
  );
});

test("parallel sends and webhooks never pass the trial's limit", async (t) => {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  const { key } = await owner.addSource();
  const answers = await inParallel(40, (index) =>
    postRaw(
      server.url + (index % 2 ? `/send?key=${key}` : `/hook/${key}`),
      `{"text": "Job ${index}"}`,
    ),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [
    ...Array(10).fill(200),
    ...Array(30).fill(402),
  ]);
  assert.equal((await owner.cards()).length, 10);
});
