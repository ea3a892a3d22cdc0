import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@webhook-inbox/contract/time";
import { addReceiver, statusesOf } from "../../testing/deliveries.js";
import { MORNING, startAtNight } from "../../testing/night.js";
import { connectDevice } from "../../testing/socket.js";

const ENDINGS = {
  "the morning": ({ server }) => server.moveTo(MORNING),
  "switching off": ({ owner }) =>
    owner.put("/settings", { quietHours: { enabled: false } }),
  "other hours": ({ owner }) =>
    owner.put("/settings", { quietHours: { start: "23:30" } }),
  "a day off": ({ owner }) =>
    owner.put("/settings", { quietHours: { days: { wed: null } } }),
  "another zone": ({ owner }) =>
    owner.put("/settings", { timeZone: "Asia/Tokyo" }),
  async "a server that was down at the end"({ server }) {
    await server.stop();
    server.setClock("2027-01-09T12:00Z");
    await server.restart();
  },
};

for (const [name, endQuiet] of Object.entries(ENDINGS)) {
  test(`${name} releases one digest, once`, async (t) => {
    const night = await startAtNight(t);
    const { server, owner, source, heard } = night;
    await source.send({ title: "First" });
    await source.send({ title: "Second" });
    assert.deepEqual(await heard(), []);

    await endQuiet(night);
    assert.deepEqual(await heard(), ["2 held notifications"]);
    assert.deepEqual(await owner.cards("?state=held"), []);
    await server.restart();
    await server.advance(DAY_MS);
    assert.equal((await heard()).length, 1);
  });
}

test("a server that comes back in the next night waits for that night's end", async (t) => {
  const { server, source, heard } = await startAtNight(t);
  await source.send({ title: "Held" });
  server.setClock("2027-01-08T03:00Z");
  await server.restart();
  assert.deepEqual(await heard(), []);
  await server.moveTo("2027-01-08T07:00Z");
  assert.deepEqual(await heard(), ["1 held notification"]);
});

test("a card that repeats into the night is in the digest once, with its count", async (t) => {
  const { server, source, receiver, heard } = await startAtNight(t);
  await server.moveTo("2027-01-07T21:55Z");
  for (let sent = 0; sent < 4; sent += 1) {
    await source.send({ title: "Disk full" });
    await server.runJobs();
    await server.advance(9 * MINUTE_MS);
  }
  await server.moveTo("2027-01-08T07:00Z");
  assert.deepEqual(await heard(), ["Disk full", "1 held notification"]);
  assert.equal(
    receiver.payloads()[1].data.body,
    "Backups\n• Disk full ×4 (22:22)",
  );
});

test("a repeat that breaks through takes its card out of the digest", async (t) => {
  const { server, source, heard } = await startAtNight(t, {
    reach: "breakthrough",
  });
  await source.send({ title: "Disk full" });
  await source.send({ title: "Disk full", critical: true });
  assert.deepEqual(await heard(), ["Disk full"]);
  await server.moveTo(MORNING);
  assert.deepEqual(await heard(), ["Disk full"]);
});

test("a digest is retried, and its cards show how that stands", async (t) => {
  const { server, owner, source } = await startAtNight(t);
  await addReceiver(t, owner, {
    kind: "chat",
    answers: [{ status: 500 }, "ok"],
  });
  const card = await source.send({ title: "Held" });
  await server.moveTo(MORNING);
  assert.deepEqual(await statusesOf(owner, card), {
    webhook: "sent 1",
    chat: "pending 1",
  });
  await server.advance(MINUTE_MS);
  assert.deepEqual(await statusesOf(owner, card), {
    webhook: "sent 1",
    chat: "sent 2",
  });
});

test("a phone that was away in the morning gets the digest when it returns", async (t) => {
  const { server, owner, source } = await startAtNight(t);
  await (await connectDevice(t, server, owner)).close();
  await source.send({ title: "Held" });
  await server.moveTo(MORNING);
  await server.moveTo("2027-01-07T09:00Z");

  const phone = await connectDevice(t, server, owner);
  await phone.settle();
  const [digest] = await owner.all("/digests");
  assert.deepEqual(
    phone.alerts.map(({ title, digestId }) => [title, digestId]),
    [["1 held notification", digest.id]],
  );
});

test("a digest uses no trial count, and comes when the trial is used up", async (t) => {
  const { server } = await startAtNight(t);
  const owner = await server.signIn({ email: "trial@example.org" });
  const source = await owner.addSource();
  await owner.post("/quiet/start", { minutes: 1 });
  for (let sent = 0; sent < 10; sent += 1)
    await source.send({ title: `Job ${sent}` });
  await server.advance(MINUTE_MS);
  assert.equal((await owner.all("/digests"))[0].count, 10);
  assert.equal((await owner.get("/me")).trialNotificationsUsed, 10);
});

test("a digest's retry outlasts more than a week of quiet", async (t) => {
  const { server, owner, source } = await startAtNight(t);
  await addReceiver(t, owner, {
    kind: "chat",
    answers: [{ status: 500 }, "ok"],
  });
  const card = await source.send({ title: "Held" });
  await owner.post("/quiet/release");
  await server.runJobs();
  await owner.post("/quiet/start", { minutes: 7 * 24 * 60 });

  await server.moveTo("2027-01-14T06:59Z");
  assert.equal((await statusesOf(owner, card)).chat, "pending 1");
  await server.advance(MINUTE_MS);
  assert.equal((await statusesOf(owner, card)).chat, "sent 2");
});
