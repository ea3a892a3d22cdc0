import assert from "node:assert/strict";
import { test } from "node:test";
import { Webhook } from "standardwebhooks";
import { signIn } from "../server/testing/client.js";
import { addReceiver, statusesOf } from "../server/testing/deliveries.js";
import { startSite } from "../server/testing/site.js";
import { startSmtp } from "../server/testing/smtp.js";
import { connectDevice } from "../server/testing/socket.js";
import {
  eventually,
  openApp,
  screenshot,
  shown,
  shownAlerts,
  startTestServer,
  startWithSource,
} from "./support/index.js";

async function startWithMail(t) {
  const smtp = await startSmtp(t);
  const server = await startTestServer(t, { env: smtp.env });
  return { smtp, server, owner: await signIn(server.url, smtp.lastCode) };
}

const reads = (page, testID, text) =>
  shown(page, testID).filter({ hasText: text }).waitFor();

async function add(page, kind, target) {
  await shown(page, "destinations-add").click();
  await shown(page, `destination-kind-${kind}`).click();
  if (target) await shown(page, "destination-target").fill(target);
  await screenshot(page, `destination-new-${kind}`);
  await shown(page, "destination-create").click();
}

test("acceptance 6: Paused destination", async (t) => {
  const { smtp, server, owner } = await startWithMail(t);
  const source = await owner.addSource();
  await connectDevice(t, server, owner);
  const page = await openApp(t, server, { owner, path: "settings" });

  await add(page, "email", owner.user.email);
  await shown(page, "destination-pause").click();
  await reads(page, "destination", "Email · Paused");
  const card = await source.send({ title: "Build done" });

  await page.goto(`./notifications/${card.id}`);
  await reads(page, "delivery-email", "Skipped");
  await shown(page, "delivery-phone-sent").waitFor();
  await server.runJobs();
  assert.ok(smtp.mails.every(({ subject }) => subject !== "Build done"));
});

test("another mailbox is confirmed by its code, and then takes a test", async (t) => {
  const { smtp, server, owner } = await startWithMail(t);
  const address = "platform-operations-on-call-rota@engineering.example.org";
  const page = await openApp(t, server, {
    owner,
    path: "settings",
    width: 320,
    dark: true,
  });

  await add(page, "email", "team@");
  await reads(page, "new-destination", "Enter an email address");
  await shown(page, "destination-target").fill(`${address} `);
  await shown(page, "destination-create").click();
  await reads(page, "destination", "Not confirmed");

  const code = smtp.lastCode(address);
  await shown(page, "destination-code").fill(
    code === "111111" ? "222222" : "111111",
  );
  await shown(page, "destination-confirm").click();
  await reads(page, "destination", "That code is wrong");
  await screenshot(page, "destination-wrong-code");
  await shown(page, "destination-code").fill(code);
  await shown(page, "destination-confirm").click();

  await shown(page, "destination-test").click();
  await reads(page, "message-bar", "Test sent");
  assert.equal(smtp.mailsTo(address).at(-1).subject, "Test notification");
});

test("a webhook shows its secret once, says why a test failed, and is removed", async (t) => {
  const { server, owner } = await startWithSource(t);
  const site = await startSite(t);
  const page = await openApp(t, server, { owner, path: "settings" });

  await add(page, "webhook", site.serve("/hook", { status: 500 }, "ok"));
  const secret = await shown(page, "destination-secret").innerText();
  await screenshot(page, "destination-secret");
  await shown(page, "destination-secret-done").click();

  await shown(page, "destination-test").click();
  await reads(page, "destination-trouble", "500 Internal Server Error");
  await screenshot(page, "destination-failing");
  await shown(page, "destination-test").click();
  await shown(page, "destination-trouble").waitFor({ state: "detached" });
  const { body, headers } = site.requests.at(-1);
  assert.equal(new Webhook(secret).verify(body, headers).data.test, true);
  assert.ok(
    !(await page.evaluate(() => JSON.stringify(localStorage))).includes(secret),
  );

  await shown(page, "destination-remove").click();
  await shown(page, "confirm-yes").click();
  await shown(page, "destinations-add").waitFor();
  await shown(page, "destination-row-webhook").waitFor({ state: "detached" });
});

test("a chat and a paired watch are listed, and a denied phone reads Not allowed", async (t) => {
  const { server, owner } = await startWithSource(t);
  const site = await startSite(t);
  const phone = { kind: "phone", target: "Pixel 9", deviceToken: "pixel" };
  await owner.post("/destinations", phone);
  const page = await openApp(t, server, { owner, path: "settings" });

  await add(page, "chat", site.serve("/services/T1/B2/very-secret-part", "ok"));
  await shown(page, "destination-test").click();
  await reads(page, "message-bar", "Test sent");
  assert.match(JSON.parse(site.requests[0].body).text, /Test notification/);
  await page.goBack();
  await add(page, "watch");
  await reads(page, "destination", "mirrors its alerts");
  await page.goBack();

  await owner.post("/destinations", { ...phone, allowed: false });
  await reads(page, "destination-row-phone", "Not allowed");
  await reads(page, "destination-row-watch", "Watch on Pixel 9");
  const listed = await shown(page, "settings-destinations").innerText();
  assert.match(listed, /A closed app is not woken/);
  assert.doesNotMatch(listed, /very-secret/);
  await shown(page, "destinations-add").scrollIntoViewIfNeeded();
  await screenshot(page, "destinations");
});

test("this browser shows its test, and offline it can be read but not changed", async (t) => {
  const { server, owner } = await startWithSource(t);
  const page = await openApp(t, server, {
    owner,
    path: "settings",
    width: 320,
  });
  await reads(page, "destination-row-browser", "This browser");
  await shown(page, "destination-row-browser").click();

  await shown(page, "destination-test").click();
  await eventually(async () =>
    assert.equal((await shownAlerts(page))[0]?.title, "Test notification"),
  );

  await page.context().setOffline(true);
  for (const control of ["pause", "test", "remove"])
    await eventually(async () =>
      assert.ok(await shown(page, `destination-${control}`).isDisabled()),
    );
  await screenshot(page, "destination-offline");
});

test("a source is limited to the destinations picked for it", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const { destination } = await addReceiver(t, owner);
  await addReceiver(t, owner, { kind: "chat" });
  const path = `sources/${source.id}`;
  const page = await openApp(t, server, { owner, path });

  await shown(page, "destination-picker").click();
  await shown(page, "destination-picker-usual").click();
  await shown(page, `destination-picker-${destination.id}`).click();
  await screenshot(page, "destination-picker");
  await shown(page, "destination-picker-done").click();
  await eventually(async () =>
    assert.ok((await owner.get(`/${path}`)).destinationIds),
  );

  const reached = await statusesOf(
    owner,
    await source.send({ title: "Hello" }),
  );
  assert.ok(reached.chat && !reached.webhook);
});
