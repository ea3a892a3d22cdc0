import assert from "node:assert/strict";
import { test } from "node:test";
import { SIGNED_OUT_CLOSE_CODE } from "@webhook-inbox/contract/events";
import {
  addPasskey,
  createAuthenticator,
} from "../../server/testing/authenticator.js";
import { createOwner } from "../../server/testing/client.js";
import { connectLive } from "../../server/testing/socket.js";
import { createInstallation, samePortAs } from "../support/installation.js";

test("a passkey's challenge and an account's deletion cross processes", async (t) => {
  const { start } = await createInstallation(t);
  const [first, second] = await Promise.all([start(), start()]);
  // As behind a load balancer, both go by one public address.
  await second.stop();
  await start({ ...samePortAs(second), PUBLIC_URL: first.url });
  const owner = await first.signIn();
  const device = createAuthenticator(first.url);
  await addPasskey(owner, device);
  const source = await owner.addSource();
  await source.send({ title: "Before" });
  const live = await connectLive(t, first, owner);

  const credential = device.get(await first.post("/auth/passkey/options"));
  const signIn = await second.post("/auth/passkey/verify", credential);
  await assert.rejects(first.post("/auth/passkey/verify", credential), /401/);

  await createOwner(second.url, signIn).delete("/me");
  assert.equal(await live.closed, SIGNED_OUT_CLOSE_CODE);
  assert.equal((await source.trySend({ title: "After" })).status, 401);
});
