import assert from "node:assert/strict";
import { test } from "node:test";
import { PRODUCT_IDS } from "@webhook-inbox/contract/enums";
import { EVENTS } from "@webhook-inbox/contract/events";
import { TRIAL_NOTIFICATIONS } from "@webhook-inbox/contract/limits";
import { request } from "undici";
import { startTestServer } from "../testing/server.js";
import { connectLive } from "../testing/socket.js";
import { grantPlan } from "./grant.js";

async function startOnTrial(t, env) {
  const server = await startTestServer(t, { env, now: "2027-01-31T12:00:00Z" });
  const owner = await server.signIn();
  async function buy(productId) {
    const user = await owner.post("/billing/purchase", { productId });
    return `${user.plan} until ${user.planExpiresAt?.slice(0, 10) ?? "never"}`;
  }
  return { server, owner, buy };
}

for (const [situation, env, headers, expected] of [
  ["on this machine", {}, {}, "local"],
  ["through a proxy", {}, { "x-forwarded-for": "192.0.2.1" }, "off"],
  [
    "through a trusted proxy",
    { TRUST_PROXY: "127.0.0.1" },
    { forwarded: "for=127.0.0.1" },
    "off",
  ],
  ["under a public name", {}, { host: "inbox.example.org" }, "off"],
  [
    "with a public address",
    { PUBLIC_URL: "https://inbox.example.org" },
    {},
    "off",
  ],
  ["with BILLING=off", { BILLING: "off" }, {}, "off"],
  [
    "anywhere with BILLING=local",
    { BILLING: "local" },
    { via: "1.1 proxy" },
    "local",
  ],
]) {
  test(`billing is ${expected} ${situation}`, async (t) => {
    const { server, owner } = await startOnTrial(t, env);
    // Unlike fetch, this lets a test set the Host header.
    const call = (path, options) =>
      request(server.url + path, {
        ...options,
        headers: { ...headers, authorization: `Bearer ${owner.token}` },
      }).then(({ body }) => body.json());

    const { billing, products } = await call("/billing/products");
    assert.equal(billing, expected);
    assert.deepEqual(
      products.map(({ id }) => id),
      PRODUCT_IDS,
    );
    const { error } = await call("/billing/purchase", {
      method: "POST",
      body: JSON.stringify({ productId: "send_monthly" }),
    });
    assert.deepEqual(
      [error?.code, (await owner.get("/me")).plan],
      expected === "off" ? ["billing_off", "trial"] : [undefined, "send"],
    );
  });
}

test("a purchase starts now, and never shortens the same plan", async (t) => {
  const { server, owner, buy } = await startOnTrial(t);
  assert.equal(await buy("send_monthly"), "send until 2027-02-28");
  assert.equal(await buy("send_yearly"), "send until 2028-01-31");
  assert.equal(await buy("send_monthly"), "send until 2028-01-31");
  assert.equal(await buy("watch_monthly"), "watch until 2027-02-28");

  await grantPlan(server.services, owner.user.id, { planExpiresAt: null });
  assert.equal(await buy("watch_yearly"), "watch until never");
});

test("after a plan ends, sends go on from the trial's count", async (t) => {
  const { server, owner, buy } = await startOnTrial(t);
  const source = await owner.addSource();
  let sent = 0;
  async function accepted(length) {
    const answers = await Promise.all(
      Array.from({ length }, () => source.trySend({ title: `Job ${sent++}` })),
    );
    return answers.filter(({ status }) => status === 200).length;
  }

  assert.equal(await accepted(4), 4);
  await buy("send_monthly");
  assert.equal(await accepted(20), 20);
  await server.moveTo("2027-02-28T12:00:00Z");
  assert.equal((await owner.get("/me")).plan, "trial");
  assert.equal(await accepted(20), TRIAL_NOTIFICATIONS - 4);
});

test("the Paywall is due from a refused send until it is seen or a plan is bought", async (t) => {
  const { server, owner, buy } = await startOnTrial(t);
  const source = await owner.addSource();
  const isDue = async () => (await owner.get("/me")).paywallDue;
  for (let count = 0; count < TRIAL_NOTIFICATIONS; count += 1)
    await source.send({ title: `Job ${count}` });
  assert.equal(await isDue(), false);

  const live = await connectLive(t, server, owner);
  for (const settle of [
    () => owner.post("/billing/paywall-seen"),
    () => buy("send_monthly"),
  ]) {
    await source.trySend({ title: "One more" });
    await live.next(EVENTS.userChanged);
    assert.equal(await isDue(), true);
    await settle();
    assert.equal(await isDue(), false);
  }
});
