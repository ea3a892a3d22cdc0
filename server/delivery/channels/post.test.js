import assert from "node:assert/strict";
import { createHmac } from "node:crypto";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@webhook-inbox/contract/time";
import { addReceiver, statusesOf } from "../../testing/deliveries.js";
import { startWithSource } from "../../testing/server.js";
import { waitAskedBy } from "./post.js";

const DISCORD = { kind: "chat", path: "/api/webhooks/123/token?wait=true" };
const RUDE = {
  title: "<!channel> R&D @here",
  body: "[Pay](https://example.org/a_b) *now*, mail me@example.org",
  url: "https://example.org/@all?a=1&b=2",
};

test("a webhook gets the card, signed as Standard Webhooks says", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const hook = await addReceiver(t, owner);
  const card = await source.send({
    title: "Größe",
    body: "2 GB",
    url: "https://example.org/",
  });
  await server.runJobs();

  const [{ headers, body }] = hook.requests;
  const key = Buffer.from(
    hook.destination.signingSecret.slice("whsec_".length),
    "base64",
  );
  const signed = `${headers["webhook-id"]}.${headers["webhook-timestamp"]}.${body}`;
  assert.equal(
    headers["webhook-signature"],
    `v1,${createHmac("sha256", key).update(signed).digest("base64")}`,
  );
  assert.equal(headers["webhook-timestamp"] * 1000, server.clock.now());
  assert.deepEqual(JSON.parse(body), {
    type: "notification",
    data: {
      id: card.id,
      title: "Größe",
      body: "2 GB",
      url: "https://example.org/",
      critical: false,
      reach: "banner",
      sourceName: "Backups",
      count: 1,
      at: "2027-01-06T12:00:00.000Z",
    },
  });
});

test("a redirect is a failure, and is not followed", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const hook = await addReceiver(t, owner, {
    answers: [{ status: 307, headers: { location: "/elsewhere" } }],
  });
  const card = await source.send({ title: "Hello" });
  await server.runJobs();
  assert.deepEqual(await statusesOf(owner, card), { webhook: "pending 1" });
  assert.equal(hook.requests.length, 1);
});

test("an address that is gone fails at once and is paused", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  await addReceiver(t, owner, { answers: [{ status: 410 }] });
  await addReceiver(t, owner, { ...DISCORD, answers: [{ status: 404 }] });
  const card = await source.send({ title: "Hello" });
  await server.runJobs();

  assert.deepEqual(await statusesOf(owner, card), {
    webhook: "failed 1",
    chat: "failed 1",
  });
  assert.deepEqual(
    (await owner.get("/destinations")).items.map(({ paused }) => paused),
    [true, true],
  );
});

test("a sender's text calls nobody and hides no link in a chat", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const slack = await addReceiver(t, owner, { kind: "chat" });
  const discord = await addReceiver(t, owner, {
    kind: "chat",
    path: "/api/webhooks/123/token/slack?thread_id=9",
  });
  await source.send(RUDE);
  await server.runJobs();

  assert.deepEqual(slack.payloads(), [
    {
      text: [
        "Backups: &lt;!channel&gt; R&amp;D @\u200bhere",
        "[Pay]\u200b(https://example.org/a_b) *now*, mail me@example.org",
        "https://example.org/%40all?a=1&amp;b=2",
      ].join("\n"),
    },
  ]);
  assert.equal(
    discord.requests[0].path,
    "/api/webhooks/123/token?thread_id=9&wait=true",
  );
  assert.deepEqual(discord.payloads(), [
    {
      content: [
        "Backups: \\<!channel> R&D @here",
        "\\[Pay\\](https://example.org/a_b) \\*now\\*, mail me@example.org",
        RUDE.url,
      ].join("\n"),
      allowed_mentions: { parse: [] },
    },
  ]);
});

test("Discord's retry_after is honoured", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  await addReceiver(t, owner, {
    ...DISCORD,
    answers: [{ status: 429, json: { retry_after: 120.5 } }, { json: {} }],
  });
  const card = await source.send({ title: "Hello" });
  await server.runJobs();

  await server.advance(2 * MINUTE_MS);
  assert.deepEqual(await statusesOf(owner, card), { chat: "pending 1" });
  await server.advance(500);
  assert.deepEqual(await statusesOf(owner, card), { chat: "sent 2" });
});

test("a test answers with what the destination said, and is not retried", async (t) => {
  const { server, owner } = await startWithSource(t);
  const hook = await addReceiver(t, owner, {
    answers: [{ status: 410 }, "ok"],
  });
  const sendTest = () =>
    owner.post(`/destinations/${hook.destination.id}/test`);

  assert.deepEqual(await sendTest(), {
    status: "failed",
    error: "The address answered 410 Gone.",
  });
  assert.deepEqual(await sendTest(), { status: "sent", error: null });
  await server.advance(DAY_MS);
  assert.deepEqual(
    hook.payloads().map(({ data }) => data.test),
    [true, true],
  );
});

test("a Retry-After that makes no sense asks for no wait, and a huge one for a day", () => {
  const now = Date.parse("2027-01-06T12:00Z");
  for (const value of [
    undefined,
    "",
    "soon",
    "-5",
    "Tue, 05 Jan 2027 12:00:00 GMT",
  ])
    assert.equal(waitAskedBy(value, now), 0);
  assert.equal(waitAskedBy("1e400", now), DAY_MS);
});
