import assert from "node:assert/strict";
import { test } from "node:test";
import { EVENTS, SIGNED_OUT_CLOSE_CODE } from "@webhook-inbox/contract/events";
import { createClient, createOwner } from "../../server/testing/client.js";
import { eventually } from "../../server/testing/eventually.js";
import { startSite } from "../../server/testing/site.js";
import { connectDevice } from "../../server/testing/socket.js";
import { connectStorage } from "../../server/testing/storage.js";
import { addWatch } from "../../server/testing/watches.js";
import { createInstallation } from "../support/installation.js";

const countOf = (answers, status) =>
  answers.filter((answer) => answer.status === status).length;

test("two processes on one PostgreSQL database", async (t) => {
  const { start, env } = await createInstallation(t);
  assert.ok(env.DATABASE_URL, "Set TEST_DATABASE_URL.");
  // Together, so that they also race to create the tables.
  const servers = await Promise.all([start(), start()]);
  const [first, second] = servers;

  async function newSender(plan) {
    const email = `${crypto.randomUUID()}@example.org`;
    const owner = await first.signIn({ email, plan });
    const source = await owner.addSource();
    const sendToBoth = (count, messageOf) =>
      Promise.all(
        Array.from({ length: count }, (_, n) =>
          createClient(servers[n % 2].url, source.key).request(
            "POST",
            "/send",
            messageOf(n),
          ),
        ),
      );
    return { owner, source, sendToBoth };
  }

  await t.test("make one card of parallel equal titles", async () => {
    const { owner, sendToBoth } = await newSender();

    await sendToBoth(50, () => ({ title: "Deploy" }));

    assert.deepEqual(
      (await owner.cards()).map(({ count }) => count),
      [50],
    );
  });

  await t.test("keep the trial count exact", async () => {
    const { owner, sendToBoth } = await newSender();

    const answers = await sendToBoth(60, (n) => ({ title: `Send ${n}` }));

    assert.deepEqual([countOf(answers, 200), countOf(answers, 402)], [10, 50]);
    assert.equal((await owner.cards()).length, 10);
  });

  await t.test("both refuse a key as soon as it is revoked", async () => {
    const { owner, source, sendToBoth } = await newSender();
    const send = () => sendToBoth(2, () => ({ title: "Hello" }));
    assert.equal(countOf(await send(), 200), 2);

    await owner.post(`/sources/${source.id}/revoke`);

    assert.equal(countOf(await send(), 401), 2);
  });

  await t.test("reach a socket on the other process", async (t) => {
    const { owner, source } = await newSender();
    const phone = await connectDevice(t, second, owner);
    // Twice what one PostgreSQL notification can carry.
    const body = "🙂".repeat(4000);

    const { id } = await source.send({ title: "Large", body });

    assert.equal((await phone.next(EVENTS.notificationCreated)).body, body);
    assert.equal((await phone.next(EVENTS.alert)).notificationId, id);
    await eventually(async () => {
      const { deliveries } = await owner.get(`/notifications/${id}`);
      assert.equal(deliveries[0].status, "sent");
    });
    assert.equal(phone.alerts.length, 1);
    await owner.post("/auth/sign-out");
    assert.equal(await phone.closed, SIGNED_OUT_CLOSE_CODE);
  });

  await t.test("check each due watch once", async (t) => {
    const site = await startSite(t);
    const db = connectStorage(env);
    t.after(() => db.destroy());
    const { owner } = await newSender("watch");
    // More than one process takes on at once, so both have to claim some.
    const count = 100;
    for (let added = 0; added < count; added += 1)
      await addWatch(owner, `${site.serve("/", "Up")} goes down`);
    const waiting = [];
    site.serve("/", () => new Promise((answer) => waiting.push(answer)));

    await db("watches").update({ nextCheckAt: 0 });
    await eventually(() => assert.ok(waiting.length >= count));
    for (const answer of waiting) answer({ status: 500 });

    await eventually(async () =>
      assert.equal((await owner.all("/notifications")).length, count),
    );
    assert.equal(waiting.length, count);
  });

  await t.test("release and deliver one digest", async (t) => {
    const site = await startSite(t);
    const { owner, sendToBoth } = await newSender("send");
    await owner.post("/destinations", {
      kind: "webhook",
      target: site.serve("/", "ok"),
    });
    await owner.post("/quiet/start", { minutes: 60 });
    await sendToBoth(20, (n) => ({ title: `Held ${n}` }));

    await Promise.all(
      servers.map(({ url }) => createOwner(url, owner).post("/quiet/end")),
    );

    await eventually(async () => {
      const digests = await owner.all("/digests");
      assert.deepEqual(
        digests.map(({ count, deliveries }) => [count, deliveries[0].status]),
        [[20, "sent"]],
      );
    });
    assert.equal(site.requests.length, 1);
  });
});
