import assert from "node:assert/strict";
import { test } from "node:test";
import { EVENTS } from "@webhook-inbox/contract/events";
import { createClient, signIn } from "../testing/client.js";
import { connectDevice } from "../testing/socket.js";
import { startDemo } from "./index.js";

test("the demo", async (t) => {
  const app = await startDemo({ PORT: "0" });
  t.after(() => app.close());
  const { config, jobs, push } = app.services;
  const server = { url: config.publicUrl, runJobs: jobs.runDue };
  const owner = await signIn(server.url, () => "000 000");

  await t.test(
    "leads every address to one account, with one code",
    async () => {
      const email = "someone@example.com";
      const other = await signIn(server.url, () => "000000", { email });
      assert.equal(other.user.id, owner.user.id);
      await assert.rejects(
        signIn(server.url, () => "123456"),
        /401/,
      );
    },
  );

  await t.test(
    "shows rules, a merge, a digest and watches that fired",
    async () => {
      const cards = await owner.cards();
      const titled = (title) => cards.find((card) => card.title === title);
      assert.equal(titled("Photo backup failed").reach, "breakthrough");
      assert.equal(titled("Supplier is slow").count, 3);
      const [digest] = await owner.all("/digests");
      const { count, deliveries } = await owner.get(`/digests/${digest.id}`);
      assert.deepEqual([count, deliveries[0].status], [3, "sent"]);

      const fired = (await owner.all("/watches")).map(
        ({ id, kind, state }) =>
          `${state} ${kind} ${cards.filter(({ watchId }) => watchId === id).length}`,
      );
      assert.deepEqual(fired.slice(1), [
        "active number_threshold 1",
        "active http_status 2",
        "active page_part 1",
        "active page_text 0",
      ]);
    },
  );

  await t.test("sends the three live messages from its timer", async (t) => {
    const phone = await connectDevice(t, server, owner);
    await phone.settle();
    assert.equal(
      (await phone.next(EVENTS.notificationCreated)).title,
      "Import 1",
    );
    assert.equal((await phone.next(EVENTS.notificationUpdated)).count, 2);
    assert.equal((await phone.next(EVENTS.watchChecked)).error, null);
    assert.equal(push.calls[0].alert.title, "Import 1");
  });

  await t.test("refuses what a proxy forwards", async () => {
    const { status } = await createClient(server.url).request(
      "POST",
      "/auth/verify",
      { email: "owner@example.org", code: "000000" },
      { "x-forwarded-for": "192.0.2.1" },
    );
    assert.equal(status, 403);
  });
});
