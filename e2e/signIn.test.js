import assert from "node:assert/strict";
import { test } from "node:test";
import {
  cardTitled,
  eventually,
  openApp,
  screenshot,
  shown,
  startTestServer,
  startWithSource,
  whenRegistered,
} from "./support/index.js";

const EMAIL = "owner@example.org";

async function askForCode(page, email = EMAIL) {
  await shown(page, "sign-in-email").fill(email);
  await shown(page, "sign-in-send").click();
}

async function enterCode(page, code) {
  await shown(page, "sign-in-code").fill(code);
  await page.keyboard.press("Enter");
}

async function signIn(page, server, email = EMAIL) {
  await askForCode(page, email);
  await shown(page, "sign-in-code").waitFor();
  await enterCode(page, server.lastCode(email));
}

test("acceptance 1: New account", async (t) => {
  const server = await startTestServer(t);
  const page = await openApp(t, server, { timezoneId: "Asia/Tokyo" });
  await shown(page, "sign-in").waitFor();
  await screenshot(page, "sign-in");
  await signIn(page, server);

  await shown(page, "inbox-empty").getByText("No notifications yet").waitFor();
  await screenshot(page, "inbox-empty");
  await shown(page, "inbox-new-source").click();
  await shown(page, "source-name").waitFor();
  await shown(page, "header-back").click();
  await shown(page, "tab-watches").click();

  const owner = await server.signIn();
  assert.deepEqual((await owner.get("/watches")).items, []);
  assert.equal(owner.user.timeZone, "Asia/Tokyo");
});

test("mistakes are named beside their field, and a new code replaces the old", async (t) => {
  const server = await startTestServer(t);
  const page = await openApp(t, server, {
    width: 320,
    height: 640,
    dark: true,
  });
  const error = (text) => page.getByRole("alert").getByText(text).waitFor();

  await askForCode(page, "owner@example");
  await error("Enter an email address");
  await askForCode(page, " Owner@Example.org ");
  await shown(page, "sign-in-code-place").getByText("sends no mail").waitFor();
  await enterCode(page, "12");
  await error("Enter the six digits");

  const old = server.lastCode(EMAIL);
  await shown(page, "sign-in-resend").click();
  await page.getByText("A new code was sent").waitFor();
  await enterCode(page, old);
  await error("wrong or has expired");
  await screenshot(page, "sign-in-code");

  await enterCode(page, server.lastCode(EMAIL).replace(/^.../, "$& "));
  await shown(page, "inbox").waitFor();
});

test("an unreachable server leaves the form in place, with a retry", async (t) => {
  const server = await startTestServer(t);
  const page = await openApp(t, server);
  await shown(page, "sign-in").waitFor();

  await page.context().setOffline(true);
  await askForCode(page);
  await shown(page, "sign-in-failure").getByText("not be reached").waitFor();
  await screenshot(page, "sign-in-failure");

  await page.context().setOffline(false);
  await shown(page, "sign-in-retry").click();
  await shown(page, "sign-in-code-place").getByText(EMAIL).waitFor();
});

test("a link to a card is followed after signing in", async (t) => {
  const { server, source } = await startWithSource(t);
  const { id } = await source.send({ title: "Disk full" });
  const page = await openApp(t, server, { path: `notifications/${id}` });

  await signIn(page, server);
  await shown(page, "notification-title").getByText("Disk full").waitFor();
});

test("signing out leaves nothing of the account on the device", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  await source.send({ title: "Private matter" });
  const page = await openApp(t, server, { owner: await server.signIn() });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await cardTitled(page, "Private matter").click();
  await shown(page, "header-back").click();
  await whenRegistered(owner);
  assert.match(await stored(), /Private matter/);

  await shown(page, "tab-settings").click();
  await shown(page, "account-sign-out").click();
  await shown(page, "sign-in").waitFor();
  await eventually(async () =>
    assert.doesNotMatch(await stored(), /Private matter|Backups|\.token/),
  );
  await shown(page, "sign-in-lapsed").waitFor({ state: "detached" });
  await whenRegistered(owner, "signed_out");

  await signIn(page, server, "next@example.org");
  await shown(page, "inbox-empty").waitFor();
});

test("a sign-in that the server ends leads back to Sign in, and says so", async (t) => {
  const { server, owner } = await startWithSource(t);
  const page = await openApp(t, server, { owner });
  await shown(page, "inbox-empty").waitFor();

  await owner.post("/auth/sign-out");
  await shown(page, "sign-in-lapsed").waitFor();
});
