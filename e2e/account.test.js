import assert from "node:assert/strict";
import { test } from "node:test";
import {
  openApp,
  screenshot,
  shown,
  startTestServer,
} from "./support/index.js";
import { stepsOn } from "./support/steps.js";

async function addAuthenticator(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("WebAuthn.enable");
  await devTools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test("a passkey is added, signs in, and stops working once removed", async (t) => {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  const page = await openApp(t, server, { owner, path: "settings" });
  const { press, sees } = stepsOn(page);
  await addAuthenticator(page);

  await press("account-passkeys");
  await sees("passkeys-empty");
  await screenshot(page, "passkeys-empty");
  await press("passkeys-add");
  await sees("passkey-row", "Not used yet");
  await press("passkeys-add");
  await sees("message-bar", "already has a passkey");

  await press("header-back", "account-sign-out");
  await screenshot(page, "passkey-sign-in");
  await press("sign-in-passkey", "tab-settings");
  await sees("account-email", owner.user.email);
  await press("account-passkeys");
  await sees("passkey-row", "Last used");
  await screenshot(page, "passkeys");

  await press("passkey-remove", "confirm-yes");
  await sees("passkeys-empty");
  await press("header-back", "account-sign-out", "sign-in-passkey");
  await sees("message-bar", "That passkey was not accepted");
});

test("Sign in says why a passkey cannot be used", async (t) => {
  const server = await startTestServer(t);
  const page = await openApp(t, server, { width: 320, dark: true });
  const { press, sees } = stepsOn(page);
  await addAuthenticator(page);
  await press("sign-in-passkey");
  await sees("message-bar", "No passkey was chosen");

  await page.goto(server.url.replace("localhost", "127.0.0.1"));
  await press("sign-in-passkey");
  await sees("message-bar", "own host name, localhost");
  await screenshot(page, "passkey-wrong-address");
});

test("deleting the account asks first, then signs every device out", async (t) => {
  const server = await startTestServer(t);
  const email = "a.rather.long.address.for.alerts@operations.example.org";
  const owner = await server.signIn({ email });
  const source = await owner.addSource();
  const other = await openApp(t, server, {
    owner: await server.signIn({ email }),
  });
  const page = await openApp(t, server, {
    owner,
    path: "settings",
    width: 320,
  });
  const { press, sees } = stepsOn(page);

  await press("account-delete");
  await sees("confirm-dialog", email);
  await screenshot(page, "account-delete");
  await press("confirm-no");
  await screenshot(page, "account");
  await source.send({ title: "Still here" });
  await stepsOn(other).sees("card-title", "Still here");

  await press("account-delete", "confirm-yes");
  await sees("message-bar", "Your account was deleted.");
  await sees("sign-in");
  assert.equal(await shown(page, "sign-in-lapsed").count(), 0);
  await stepsOn(other).sees("sign-in-lapsed");
  assert.equal((await source.trySend({ title: "Gone" })).status, 401);
  for (const each of [page, other]) {
    const stored = await each.evaluate(() => JSON.stringify(localStorage));
    assert.doesNotMatch(stored, /Still here|operations\.example/);
  }
});
