import assert from "node:assert/strict";
import { createHmac } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { test } from "node:test";
import { HOOK_MAX_BYTES } from "@webhook-inbox/contract/limits";
import { activityOf, postRaw } from "../testing/doors.js";
import { startWithSource } from "../testing/server.js";

const RELEASE = JSON.stringify({
  action: "published",
  release: { tag_name: "v2", html_url: "http://localhost/v2" },
  repository: { full_name: "acme/shop" },
});
const FROM_GITHUB = {
  "x-github-event": "release",
  "content-type": "application/json",
};

async function startWithHook(t, fields) {
  const started = await startWithSource(t, { kind: "webhook", ...fields });
  const post = (body, headers) =>
    postRaw(started.source.webhookUrl, body, headers);
  return { ...started, post };
}

/** The status of the answer to a request whose body is announced but never sent. */
async function statusBeforeBody(url, bytes) {
  const sending = request(url, {
    method: "POST",
    headers: { "content-length": bytes },
  });
  sending.flushHeaders();
  const [{ statusCode }] = await once(sending, "response");
  sending.destroy();
  return statusCode;
}

test("a known service's webhook becomes a card that rules can match", async (t) => {
  const when = [
    { field: "event", op: "equals", value: "release.published" },
    { field: "payload.release.tag_name", op: "equals", value: "v2" },
  ];
  const { owner, post } = await startWithHook(t, {
    rules: [{ when, then: { reach: "badge" } }],
  });
  await post(RELEASE, FROM_GITHUB);
  await post(new URLSearchParams({ payload: RELEASE }), {
    "x-github-event": "release",
  });

  const [{ title, url, reach, count }] = await owner.cards();
  assert.deepEqual(
    [title, url, reach, count],
    ["Release published: v2 (acme/shop)", "http://localhost/v2", "badge", 2],
  );
});

test("anything else becomes the generic card, under the source's present name", async (t) => {
  const { owner, source, post } = await startWithHook(t);
  await owner.patch(`/sources/${source.id}`, { name: "Boiler" });
  for (const [sent, expected] of [
    ['{"bar":1.5}', '{\n  "bar": 1.5\n}'],
    ['{"bar":', '{"bar":'],
    [undefined, ""],
  ]) {
    await post(sent);
    const [{ title, body }] = await owner.cards();
    assert.deepEqual([title, body], ["Webhook from Boiler", expected]);
  }
});

test("a redelivery is answered as before and stored once", async (t) => {
  const { post } = await startWithHook(t);
  const deliver = async (id) =>
    (await post(RELEASE, { ...FROM_GITHUB, "x-github-delivery": id })).body
      .count;
  assert.deepEqual(
    [
      await deliver("a"),
      await deliver("b"),
      await deliver("a"),
      await deliver("c"),
    ],
    [1, 2, 1, 3],
  );
});

test("a source with a signing secret takes only signed bytes, on its webhook URL", async (t) => {
  const signingSecret = "s3cret";
  const { owner, source, post } = await startWithHook(t, { signingSecret });
  const digest = createHmac("sha256", signingSecret)
    .update(RELEASE)
    .digest("hex");
  const unsigned = { ...FROM_GITHUB, "x-github-delivery": "a" };
  const signed = { ...unsigned, "x-hub-signature-256": `sha256=${digest}` };
  assert.equal((await post(RELEASE, signed)).status, 200);

  for (const [attempt, cause] of [
    [() => post(RELEASE, unsigned), /not signed/],
    [() => post(`${RELEASE} `, signed), /does not match/],
    [() => source.trySend({ title: "x", signed: true }), /only signed/],
  ]) {
    const { status, body } = await attempt();
    assert.deepEqual([status, body.error.code], [401, "bad_signature"]);
    assert.match((await activityOf(owner, source))[0].reason, cause);
  }
  assert.deepEqual(
    (await owner.cards()).map((card) => card.count),
    [1],
  );
});

test("25 MB are read, but only with a working key", async (t) => {
  const { server, owner, source, post } = await startWithHook(t);
  const largest = `{"log":"${"x".repeat(HOOK_MAX_BYTES - 10)}"}`;
  assert.equal((await post(largest)).status, 200);

  assert.equal(
    await statusBeforeBody(source.webhookUrl, HOOK_MAX_BYTES + 1),
    413,
  );
  assert.equal(await statusBeforeBody(`${server.url}/hook/wrong`, 1000), 401);
  await owner.post(`/sources/${source.id}/revoke`);
  assert.equal(await statusBeforeBody(source.webhookUrl, 1000), 401);
  assert.match((await activityOf(owner, source))[0].reason, /revoked/);
});
