import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "@webhook-inbox/contract/time";
import { statusesOf } from "../../testing/deliveries.js";
import { startWithSource } from "../../testing/server.js";
import { connectDevice } from "../../testing/socket.js";

const PHONE = {
  kind: "phone",
  target: "Test phone",
  deviceToken: "phone-token",
};
const WATCH = { ...PHONE, kind: "watch", target: "Test watch" };
const NIGHTS = {
  enabled: true,
  start: "22:00",
  end: "07:00",
  allowCritical: true,
};

test("a banner reaches an open phone, and is sent once the phone says so", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const phone = await connectDevice(t, server, owner, { acks: false });

  const card = await source.send({ title: "Build done", body: "In 4 min" });
  const { id, ...alert } = await phone.next("alert");
  assert.deepEqual(alert, {
    type: "notification",
    notificationId: card.id,
    title: "Build done",
    body: "In 4 min",
    sourceName: "Backups",
    reach: "banner",
    critical: false,
    count: 1,
  });
  await phone.settle();
  assert.deepEqual(await statusesOf(owner, card), { phone: "pending 0" });

  phone.send("ack", { id });
  await phone.next("deliveries.changed");
  assert.deepEqual(await statusesOf(owner, card), { phone: "sent 1" });
});

test("an unanswered alert neither repeats nor holds up the next, and a merge is silent", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const phone = await connectDevice(t, server, owner, { acks: false });
  for (const title of ["One", "Two", "One", "Three"])
    await source.send({ title });
  await phone.settle();
  assert.deepEqual(
    phone.alerts.map(({ title }) => title),
    ["One", "Two", "Three"],
  );
});

test("a phone with a paired watch shows each card of a burst once", async (t) => {
  const { server, owner, source } = await startWithSource(
    t,
    {},
    { env: { RATE_LIMITS: "off" } },
  );
  const phone = await connectDevice(t, server, owner, { acks: false });
  await owner.post("/destinations", WATCH);

  const cards = await Promise.all(
    Array.from({ length: 250 }, (_, n) => source.send({ title: `Job ${n}` })),
  );
  for (let shown = 0; shown < cards.length; shown += 1)
    phone.send("ack", await phone.next("alert"));
  await phone.settle();

  assert.deepEqual(
    phone.alerts.map(({ notificationId }) => notificationId).sort(),
    cards.map(({ id }) => id).sort(),
  );
  assert.deepEqual(await statusesOf(owner, cards.at(-1)), {
    phone: "sent 1",
    watch: "sent 1",
  });
});

test("a phone that was away uses no attempts, and hears of its backlog once", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  await owner.post("/destinations", PHONE);
  await owner.post("/destinations", WATCH);
  const first = await source.send({ title: "Job 1" });
  for (const n of [2, 3, 4, 5]) await source.send({ title: `Job ${n}` });
  await server.advance(6 * DAY_MS);
  await server.restart();
  assert.deepEqual(await statusesOf(owner, first), {
    phone: "pending 0",
    watch: "pending 0",
  });

  const phone = await connectDevice(t, server, owner);
  await phone.settle();
  assert.deepEqual(
    phone.alerts.map(({ type, title, body }) => [type, title, body]),
    [
      [
        "backlog",
        "5 notifications while you were away",
        "Job 5\nJob 4\nJob 3\nand 2 more",
      ],
    ],
  );
  assert.deepEqual(await statusesOf(owner, first), {
    phone: "sent 1",
    watch: "sent 1",
  });

  await phone.close();
  const again = await connectDevice(t, server, owner);
  await again.settle();
  assert.deepEqual(again.alerts, []);
});

test("an alert that was cut off comes again under the same id, at no attempt", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const dropping = await connectDevice(t, server, owner, { acks: false });
  const card = await source.send({ title: "Disk full" });
  const alert = await dropping.next("alert");

  // The new connection comes before the old one is known to be dead.
  const back = await connectDevice(t, server, owner);
  dropping.socket.terminate();

  assert.deepEqual(await back.next("alert"), alert);
  await back.settle();
  assert.deepEqual(await statusesOf(owner, card), { phone: "sent 1" });
});

const QUIET_ENDINGS = {
  "the morning": ({ server }) => server.moveTo("2027-01-07T07:00Z"),
  "quiet hours are switched off": async ({ owner }) =>
    owner.put("/settings", { quietHours: { ...NIGHTS, enabled: false } }),
};
for (const [ending, endQuiet] of Object.entries(QUIET_ENDINGS)) {
  test(`of a backlog, only what breaks through comes before ${ending}`, async (t) => {
    const { server, owner, source } = await startWithSource(t);
    const pager = await owner.addSource({
      name: "Pager",
      reach: "breakthrough",
    });
    await owner.put("/settings", { quietHours: NIGHTS });
    await owner.post("/destinations", PHONE);
    await source.send({ title: "Report" });
    await pager.send({ title: "Site down" });
    await source.send({ title: "Invoice" });

    await server.moveTo("2027-01-06T23:00Z");
    const phone = await connectDevice(t, server, owner);
    await phone.settle();
    await server.advance(HOUR_MS);
    await phone.settle();
    assert.deepEqual(
      phone.alerts.map(({ title }) => title),
      ["Site down"],
    );

    await endQuiet({ server, owner });
    await phone.settle();
    assert.deepEqual(
      phone.alerts
        .slice(1)
        .map(({ type, count, reach }) => [type, count, reach]),
      [["backlog", 2, "banner"]],
    );
  });
}

test("after a week a device's delivery fails, and no longer alerts", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  await owner.post("/destinations", PHONE);
  const card = await source.send({ title: "Old news" });

  await server.advance(7 * DAY_MS);
  assert.deepEqual(await statusesOf(owner, card), { phone: "failed 0" });
  const phone = await connectDevice(t, server, owner);
  await phone.settle();
  assert.deepEqual(phone.alerts, []);
});

test("a test reaches a paused device and makes no card", async (t) => {
  const { server, owner } = await startWithSource(t);
  const phone = await connectDevice(t, server, owner);
  await owner.patch(`/destinations/${phone.destination.id}`, { paused: true });

  await owner.post(`/destinations/${phone.destination.id}/test`);

  const alert = await phone.next("alert");
  assert.deepEqual(
    [alert.title, alert.notificationId],
    ["Test notification", undefined],
  );
  assert.deepEqual(await owner.cards(), []);
});
