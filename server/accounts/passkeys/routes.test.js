import assert from "node:assert/strict";
import { test } from "node:test";
import {
  CHALLENGE_LIFETIME_MS,
  PASSKEYS_MAX,
} from "@webhook-inbox/contract/limits";
import {
  addPasskey,
  createAuthenticator,
} from "../../testing/authenticator.js";
import { createOwner } from "../../testing/client.js";
import { startTestServer } from "../../testing/server.js";

async function startWithPasskey(t, env) {
  const server = await startTestServer(t, { env });
  const owner = await server.signIn();
  const device = createAuthenticator(server.url);
  return {
    server,
    owner,
    device,
    passkey: await addPasskey(owner, device, " Work\nlaptop "),
    answer: async (how) =>
      device.get(await server.post("/auth/passkey/options"), how),
    statusWith: async (credential) =>
      (await server.request("POST", "/auth/passkey/verify", credential)).status,
  };
}

test("a passkey signs its owner in until it is removed", async (t) => {
  const { server, owner, passkey, answer, statusWith } =
    await startWithPasskey(t);
  const signIn = await server.post("/auth/passkey/verify", await answer());
  assert.deepEqual(await createOwner(server.url, signIn).all("/passkeys"), [
    { ...passkey, name: "Work laptop", lastUsedAt: passkey.createdAt },
  ]);

  await owner.delete(`/passkeys/${passkey.id}`);
  assert.equal(await statusWith(await answer()), 401);
});

test("a challenge works once, for five minutes, and outlives its process", async (t) => {
  const { server, answer, statusWith } = await startWithPasskey(t);
  const [prompt, late] = [await answer(), await answer()];
  await server.restart();
  const statuses = await Promise.all([prompt, prompt, prompt].map(statusWith));
  assert.deepEqual(statuses.sort(), [200, 401, 401]);

  server.setClock(server.clock.now() + CHALLENGE_LIFETIME_MS);
  assert.equal(await statusWith(late), 401);
});

test("another site, a locked device, another key and a garbled answer are refused", async (t) => {
  const { server, answer, statusWith } = await startWithPasskey(t);
  const good = await answer();
  const options = await server.post("/auth/passkey/options");
  for (const credential of [
    await answer({ from: "http://localhost:1" }),
    await answer({ unlocked: false }),
    {
      ...good,
      response: createAuthenticator(server.url).get(options).response,
    },
    { ...good, response: { clientDataJSON: 7 } },
  ])
    assert.equal(await statusWith(credential), 401);
  assert.equal(await statusWith({}), 422);
  assert.equal(await statusWith(good), 200);
});

test("the Android build that ANDROID_CERT_SHA256 names may sign in", async (t) => {
  const { answer, statusWith } = await startWithPasskey(t, {
    ANDROID_CERT_SHA256: Array(32).fill("FF").join(":"),
  });
  const from = (keyHash) => answer({ from: `android:apk-key-hash:${keyHash}` });
  assert.equal(await statusWith(await from(`${"_".repeat(42)}8`)), 200);
  assert.equal(await statusWith(await from("A".repeat(43))), 401);
});

test("nobody adds a passkey with another's challenge, or takes one over", async (t) => {
  const { server, owner, device } = await startWithPasskey(t);
  const other = await server.signIn({ email: "other@example.org" });
  const tryAdding = async (credential) =>
    (await other.request("POST", "/passkeys", { credential })).status;

  const theirs = await owner.post("/passkeys/options");
  assert.equal(
    await tryAdding(createAuthenticator(server.url).create(theirs)),
    422,
  );
  assert.equal(
    await tryAdding(device.create(await other.post("/passkeys/options"))),
    409,
  );
  assert.equal(await tryAdding({ id: "a", response: {} }), 422);
  assert.deepEqual(await other.all("/passkeys"), []);
});

test("a full account is told before its device makes another passkey", async (t) => {
  const { server, owner } = await startWithPasskey(t);
  for (let count = 1; count < PASSKEYS_MAX; count += 1)
    await addPasskey(owner, createAuthenticator(server.url));
  const { body } = await owner.request("POST", "/passkeys/options");
  assert.match(body.error.message, /at most 20 passkeys/);
});
