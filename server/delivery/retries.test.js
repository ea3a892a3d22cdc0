import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@webhook-inbox/contract/time";
import {
  addReceiver,
  deliveriesOf,
  statusesOf,
} from "../testing/deliveries.js";
import { startProcess } from "../testing/process.js";
import { startTestServer, startWithSource } from "../testing/server.js";
import { connectDevice } from "../testing/socket.js";
import { createRecordingPush } from "./push/recordingPush.js";

const DOWN = { status: 503, body: "" };
const NIGHTS = {
  enabled: true,
  start: "22:00",
  end: "07:00",
  allowCritical: true,
};
const idsOf = ({ requests }) =>
  requests.map(({ headers }) => headers["webhook-id"]);

/** An answer that never comes. `arrived` resolves when it is first asked for. */
function silence() {
  const signal = new EventEmitter();
  return {
    answer: () => void signal.emit("asked"),
    arrived: once(signal, "asked"),
  };
}

test("a failing destination is tried after 1, 5 and 30 minutes, across restarts, and then fails", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const hook = await addReceiver(t, owner, { answers: [DOWN] });
  const card = await source.send({ title: "Disk full" });
  await server.runJobs();

  for (const [index, minutes] of [1, 5, 30].entries()) {
    await server.restart();
    await server.advance(minutes * MINUTE_MS - 1);
    assert.deepEqual(await statusesOf(owner, card), {
      webhook: `pending ${index + 1}`,
    });
    await server.advance(1);
    assert.equal(hook.requests.length, index + 2);
  }
  await server.advance(DAY_MS);

  const [{ id, status, attempts, error }] = await deliveriesOf(owner, card);
  assert.deepEqual(
    [status, attempts, error],
    ["failed", 4, "The address answered 503 Service Unavailable."],
  );
  assert.deepEqual(idsOf(hook), [id, id, id, id]);
});

test("a retry that works clears the error of the delivery and its destination", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const hook = await addReceiver(t, owner, { answers: [DOWN, "ok"] });
  const lastError = async () =>
    (await owner.get(`/destinations/${hook.destination.id}`)).lastError;
  const card = await source.send({ title: "Disk full" });
  await server.runJobs();
  assert.match(await lastError(), /503/);

  await server.advance(MINUTE_MS);
  const [{ status, attempts, error }] = await deliveriesOf(owner, card);
  assert.deepEqual(
    [status, attempts, error, await lastError()],
    ["sent", 2, null, null],
  );
});

for (const retryAfter of ["600", "Wed, 06 Jan 2027 12:10:00 GMT"]) {
  test(`Retry-After: ${retryAfter} rests the whole destination, and late messages give their age`, async (t) => {
    const { server, owner, source } = await startWithSource(t);
    const busy = { status: 429, headers: { "retry-after": retryAfter } };
    const chat = await addReceiver(t, owner, {
      kind: "chat",
      answers: [busy, "ok"],
    });
    await source.send({ title: "Down" });
    await server.runJobs();
    const later = await source.send({ title: "Up" });

    await server.advance(10 * MINUTE_MS - 1);
    assert.deepEqual(await statusesOf(owner, later), { chat: "pending 0" });
    await server.advance(1);
    assert.deepEqual(
      chat.payloads().map(({ text }) => text),
      [
        "Backups: Down",
        "Backups: Up (10 minutes ago)",
        "Backups: Down (10 minutes ago)",
      ],
    );
  });
}

test("a retry waits for the end of quiet hours unless its card breaks through", async (t) => {
  const { server, owner, source } = await startWithSource(
    t,
    {},
    { now: "2027-01-06T21:59:30Z" },
  );
  const pager = await owner.addSource({ name: "Pager", reach: "breakthrough" });
  await owner.put("/settings", { quietHours: NIGHTS });
  await addReceiver(t, owner, { answers: [DOWN, DOWN, "ok"] });
  const usual = await source.send({ title: "Report" });
  const urgent = await pager.send({ title: "Site down" });
  await server.runJobs();

  await server.advance(MINUTE_MS);
  assert.deepEqual(await statusesOf(owner, urgent), { webhook: "sent 2" });
  await server.moveTo("2027-01-07T06:59:59Z");
  assert.deepEqual(await statusesOf(owner, usual), { webhook: "pending 1" });
  await server.moveTo("2027-01-07T07:00:00Z");
  assert.deepEqual(await statusesOf(owner, usual), { webhook: "sent 2" });
});

test("pausing skips what was waiting, and resuming does not send it", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const hook = await addReceiver(t, owner, { answers: [DOWN, "ok"] });
  const card = await source.send({ title: "Disk full" });
  await server.runJobs();

  for (const paused of [true, false])
    await owner.patch(`/destinations/${hook.destination.id}`, { paused });
  await server.advance(DAY_MS);

  assert.deepEqual(await statusesOf(owner, card), { webhook: "skipped 1" });
  assert.equal(hook.requests.length, 1);
});

test("a destination that hangs delays no other, and a shutdown costs it no attempt", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const [first, last] = [silence(), silence()];
  const hanging = await addReceiver(t, owner, { answers: [first.answer] });
  const working = await addReceiver(t, owner, {
    answers: [...Array(39).fill("ok"), last.answer, "ok"],
  });
  const phone = await connectDevice(t, server, owner);

  const card = await source.send({ title: "Job 0" });
  await first.arrived;
  for (let n = 1; n < 40; n += 1) await source.send({ title: `Job ${n}` });
  await last.arrived;
  while (phone.alerts.length < 40) await phone.next("alert");
  assert.deepEqual([hanging.requests.length, working.requests.length], [1, 40]);

  hanging.serve("/hook", "ok");
  await server.restart();
  await server.runJobs();
  assert.equal(new Set(idsOf(hanging)).size, 40);
  const [{ status, attempts }] = await deliveriesOf(owner, card);
  assert.deepEqual([status, attempts], ["sent", 1]);
});

/** Kills a process on `server`'s database in mid-delivery, and gives the receiver. */
async function crashWhileDelivering(t, server) {
  const { dataDir, databaseUrl, secretKey } = server.services.config;
  const doomed = await startProcess({
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl ?? "",
    SECRET_KEY: secretKey ?? "",
    ALLOW_PRIVATE_TARGETS: "127.0.0.1",
  });
  t.after(() => doomed.stop());
  const { answer, arrived } = silence();
  const owner = await doomed.signIn();
  const hook = await addReceiver(t, owner, { answers: [answer, "ok"] });
  await (await owner.addSource()).send({ title: "Disk full" });
  await arrived;
  await doomed.stop("SIGKILL");
  return hook;
}

test("what another process was delivering is left alone for its lease, then sent again", async (t) => {
  const server = await startTestServer(t, { now: Date.now() });
  await server.runJobs();
  const hook = await crashWhileDelivering(t, server);

  await server.moveTo(Date.now());
  assert.equal(hook.requests.length, 1);
  await server.advance(MINUTE_MS);
  const [id] = idsOf(hook);
  assert.deepEqual(idsOf(hook), [id, id]);
});

test("a lone server that was killed in mid-delivery sends again as it starts", async (t) => {
  const server = await startTestServer(t, { env: { DATABASE_URL: "" } });
  await server.stop();
  const hook = await crashWhileDelivering(t, server);

  await server.restart();
  await server.moveTo(Date.now());
  const [id] = idsOf(hook);
  assert.deepEqual(idsOf(hook), [id, id]);
});

test("a push that fails is retried, and one that is refused is not", async (t) => {
  const push = createRecordingPush();
  const { server, owner, source } = await startWithSource(
    t,
    {},
    { standIns: { push } },
  );
  await owner.post("/destinations", { kind: "phone", deviceToken: "token" });

  push.answerWith("refused");
  const refused = await source.send({ title: "Refused" });
  await server.runJobs();
  push.answerWith("failed");
  const retried = await source.send({ title: "Retried" });
  await server.runJobs();
  await server.advance(MINUTE_MS);
  push.answerWith("sent");
  await server.advance(5 * MINUTE_MS);

  assert.deepEqual(await statusesOf(owner, refused), { phone: "failed 1" });
  assert.deepEqual(await statusesOf(owner, retried), { phone: "sent 3" });
  assert.deepEqual(
    push.calls.map(({ alert, outcome }) => `${alert.title} ${outcome}`),
    ["Refused refused", "Retried failed", "Retried failed", "Retried sent"],
  );
});
