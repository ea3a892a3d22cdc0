import assert from "node:assert/strict";
import { test } from "node:test";
import { DESTINATIONS_MAX } from "@webhook-inbox/contract/limits";
import {
  addReceiver,
  deliveriesOf,
  statusesOf,
} from "../../testing/deliveries.js";
import { startWithSource } from "../../testing/server.js";
import { connectLive } from "../../testing/socket.js";
import { destinationColumns } from "./columns.js";

const PHONE = { kind: "phone", target: "Pixel", deviceToken: "phone-token" };
const listOf = async (owner) => (await owner.get("/destinations")).items;

test("a device that registers again keeps its place and its pause", async (t) => {
  const { owner } = await startWithSource(t);
  const { id } = await owner.post("/destinations", PHONE);
  await owner.patch(`/destinations/${id}`, { paused: true });

  await Promise.all(
    [1, 2, 3].map(() =>
      owner.post("/destinations", { ...PHONE, target: " Work\nphone " }),
    ),
  );

  assert.deepEqual(await listOf(owner), [
    {
      ...PHONE,
      id,
      target: "Work phone",
      paused: true,
      allowed: true,
      state: "ready",
      lastError: null,
      userId: owner.user.id,
    },
  ]);
});

test("a phone without permission is skipped along with its watch, until it has it", async (t) => {
  const { owner, source } = await startWithSource(t);
  const states = async () => (await listOf(owner)).map(({ state }) => state);
  await owner.post("/destinations", { ...PHONE, allowed: false });
  await owner.post("/destinations", { ...PHONE, kind: "watch" });
  assert.deepEqual(await states(), ["not_allowed", "not_allowed"]);

  const card = await source.send({ title: "Build done" });
  assert.deepEqual(await statusesOf(owner, card), {
    phone: "skipped 0",
    watch: "skipped 0",
  });

  await owner.post("/destinations", PHONE);
  assert.deepEqual(await states(), ["ready", "ready"]);
});

test("signing out removes the device's token, and signing in again brings the same destination back", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const onPhone = await server.signIn();
  const { id } = await onPhone.post("/destinations", PHONE);
  const before = await source.send({ title: "Before" });

  await onPhone.post("/auth/sign-out", { deviceToken: PHONE.deviceToken });

  const [{ deviceToken, state }] = await listOf(owner);
  assert.deepEqual([deviceToken, state], [null, "signed_out"]);
  assert.deepEqual(await statusesOf(owner, before), { phone: "skipped 0" });
  assert.deepEqual(
    await statusesOf(owner, await source.send({ title: "After" })),
    {},
  );
  assert.equal((await owner.post("/destinations", PHONE)).id, id);
});

test("silent goes nowhere, a badge only to devices, and a source can choose its destinations", async (t) => {
  const { owner } = await startWithSource(t);
  await owner.post("/destinations", PHONE);
  const { destination } = await addReceiver(t, owner);
  async function kindsReached(fields) {
    const source = await owner.addSource(fields);
    return Object.keys(
      await statusesOf(owner, await source.send({ title: "Hello" })),
    );
  }

  assert.deepEqual(await kindsReached({ reach: "silent" }), []);
  assert.deepEqual(await kindsReached({ reach: "badge" }), ["phone"]);
  assert.deepEqual(await kindsReached({ reach: "banner" }), [
    "phone",
    "webhook",
  ]);
  assert.deepEqual(await kindsReached({ destinationIds: [destination.id] }), [
    "webhook",
  ]);
});

test("a removed destination gets nothing more, and its cards stay", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const hook = await addReceiver(t, owner);
  await source.send({ title: "Before" });
  await server.runJobs();

  await owner.delete(`/destinations/${hook.destination.id}`);
  await source.send({ title: "After" });
  await server.runJobs();

  assert.deepEqual(
    [hook.requests.length, (await owner.cards()).length],
    [1, 2],
  );
});

test("a chat address and a signing secret are neither shown again nor stored in clear", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const chat = await addReceiver(t, owner, {
    kind: "chat",
    path: "/services/T1/B2/very-secret-part",
  });
  const { signingSecret } = (await addReceiver(t, owner)).destination;
  chat.stop();
  const card = await source.send({ title: "Hello" });
  await server.runJobs();

  const { db } = server.services;
  const seen = JSON.stringify([
    chat.destination,
    await listOf(owner),
    await deliveriesOf(owner, card),
    await db("destinations"),
    await db("deliveries"),
  ]);
  assert.match(seen, /The connection was refused/);
  assert.ok(!seen.includes("very-secret") && !seen.includes(signingSecret));
});

test("a bad destination is refused by its field, and nothing is stored", async (t) => {
  const { owner } = await startWithSource(t);
  const cases = [
    [{ kind: "pigeon", target: "roof" }, "kind"],
    [{ ...PHONE, deviceToken: "\u0007" }, "deviceToken"],
    [{ kind: "email" }, "target"],
    [{ kind: "email", target: "a@example.org, b@example.org" }, "target"],
    [{ kind: "email", target: "a@example.org\nBcc: b@example.org" }, "target"],
    [{ kind: "chat", target: "#alerts" }, "target"],
    [{ kind: "webhook", target: "ftp://127.0.0.1/hook" }, "target"],
    [{ kind: "webhook", target: "http://[broken/" }, "target"],
    [{ kind: "webhook", target: "http://me:pass@127.0.0.1/" }, "target"],
  ];
  for (const [wanted, field] of cases) {
    const { status, body } = await owner.request(
      "POST",
      "/destinations",
      wanted,
    );
    assert.deepEqual([status, body.error.field], [422, field], wanted.target);
  }
  assert.deepEqual(await listOf(owner), []);
});

test("a private address in numbers is refused when it is added", () => {
  const services = { config: { allowPrivateTargets: [] } };
  for (const host of ["127.0.0.1", "[::1]", "0x7f.1", "10.1.2.3"]) {
    assert.throws(
      () =>
        destinationColumns(
          services,
          {},
          { kind: "webhook", target: `http://${host}/` },
        ),
      /private network/,
    );
  }
});

test("an address that was pasted with spaces and marks is the same address", async (t) => {
  const { owner } = await startWithSource(t);
  const { destination } = await addReceiver(t, owner);
  await owner.post("/destinations", {
    kind: "email",
    target: "owner@example.org",
  });

  for (const [kind, target] of [
    ["webhook", `\ufeff ${destination.target}\u200b\r\n`],
    ["email", "\u00a0Owner@Example.org "],
  ]) {
    assert.equal(
      (await owner.request("POST", "/destinations", { kind, target })).status,
      409,
    );
  }
});

test("parallel requests cannot pass the limit on destinations", async (t) => {
  const { owner } = await startWithSource(t);
  const answers = await Promise.all(
    Array.from({ length: DESTINATIONS_MAX + 3 }, (_, n) =>
      owner.request("POST", "/destinations", {
        kind: "browser",
        deviceToken: `tab ${n}`,
      }),
    ),
  );
  assert.equal(answers.filter(({ status }) => status === 422).length, 3);
});

test("a device that brings no token is given one to connect with", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const { deviceToken } = await owner.post("/destinations", { kind: "phone" });
  const phone = await connectLive(t, server, owner, { deviceToken });
  await source.send({ title: "Done" });
  assert.equal((await phone.next("alert")).title, "Done");
});
