import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@webhook-inbox/contract/time";
import { signIn } from "../server/testing/client.js";
import { addReceiver } from "../server/testing/deliveries.js";
import { startSmtp } from "../server/testing/smtp.js";
import { connectDevice } from "../server/testing/socket.js";
import {
  cardTitled,
  eventually,
  expectTitles,
  openApp,
  screenshot,
  shown,
  shownAlerts,
  startTestServer,
  startWithSource,
  whenRegistered,
} from "./support/index.js";
import { stepsOn } from "./support/steps.js";

const clockTime = (instant) => new Date(instant).toISOString().slice(11, 16);

const hoursAroundNow = ({ clock }) => ({
  start: clockTime(clock.now() - HOUR_MS),
  end: clockTime(clock.now() + 2 * HOUR_MS),
});

const expectAlerts = (page, titles) =>
  eventually(async () =>
    assert.deepEqual(
      (await shownAlerts(page)).map(({ title }) => title),
      titles,
    ),
  );

test("acceptance 4: Quiet hours hold", async (t) => {
  const smtp = await startSmtp(t);
  const server = await startTestServer(t, { env: smtp.env });
  const owner = await signIn(server.url, smtp.lastCode);
  const backups = await owner.addSource({ reach: "banner" });
  const shop = await owner.addSource({ name: "Shop" });
  await owner.post("/destinations", {
    kind: "email",
    target: owner.user.email,
  });
  const webhook = await addReceiver(t, owner);
  const chat = await addReceiver(t, owner, { kind: "chat" });
  const phone = await connectDevice(t, server, owner);
  const heard = () => ({
    phone: phone.alerts.map(({ title }) => title),
    email: smtp.mails.slice(1).map(({ subject }) => subject),
    chat: chat.payloads().map(({ text }) => text.split("\n")[0]),
    webhook: webhook.payloads().map(({ data }) => data.title),
  });
  const everywhere = (titles) => ({
    phone: titles,
    email: titles,
    chat: titles,
    webhook: titles,
  });

  const page = await openApp(t, server, { owner });
  const { press, type, sees } = stepsOn(page);
  await whenRegistered(owner);
  const { start, end } = hoursAroundNow(server);
  await press("tab-settings", "quiet-hours");
  await type("quiet-hours-start", start);
  await type("quiet-hours-end", end);
  await press("quiet-hours-save", "quiet-enabled");
  await sees("quiet-enabled", `Quiet until ${end}`);
  await press("tab-inbox");

  await shop.send({ title: "Payment failed", critical: true });
  await backups.send({ title: "Backup done" });
  await backups.send({ title: "Backup done" });
  await cardTitled(page, "Backup done").getByTestId("card-held").waitFor();
  await sees("quiet-bar", `Quiet until ${end} · 2 held`);
  await phone.settle();
  assert.deepEqual(heard(), everywhere([]));
  assert.deepEqual(await shownAlerts(page), []);
  await screenshot(page, "quiet-inbox");

  await server.advance(2 * HOUR_MS);
  await phone.settle();
  assert.deepEqual(heard(), everywhere(["2 held notifications"]));
  await expectAlerts(page, ["2 held notifications"]);
  await shown(page, "quiet-bar").waitFor({ state: "detached" });
  await shown(page, "card-held").first().waitFor({ state: "detached" });

  await cardTitled(page, "Backup done").click();
  await press("notification-digest");
  await sees("digest-card", "2 held notifications");
  await expectTitles(page, ["Payment failed", "Backup done"]);
  await sees("digest-delivery", "5 sent");
  await screenshot(page, "digest");
  await press("digest-delivery");
  await shown(page, "delivery-email-sent").waitFor();
});

test("acceptance 5: Critical break-through", async (t) => {
  const { server, owner, source } = await startWithSource(t, {
    name: "Pager",
    reach: "breakthrough",
  });
  await owner.put("/settings", {
    quietHours: { enabled: true, ...hoursAroundNow(server) },
  });
  const webhook = await addReceiver(t, owner);
  const page = await openApp(t, server, { owner, path: "settings" });
  const { press, sees } = stepsOn(page);
  await whenRegistered(owner);

  await sees("quiet-senders", "Gets through if marked critical: Pager.");
  await press("quiet-critical");
  await sees("quiet-senders", "Gets through: Pager.");
  await press("tab-inbox");
  await sees("quiet-bar", "Quiet until");

  await source.send({ title: "Database down" });
  await expectAlerts(page, ["Database down"]);
  await cardTitled(page, "Database down").waitFor();
  assert.equal(await shown(page, "card-held").count(), 0);
  await server.runJobs();
  assert.equal(webhook.payloads()[0].data.title, "Database down");
});

test("the inbox starts quiet, releases what is held, prolongs it and ends it", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const page = await openApp(t, server, { owner });
  const { pick, sees } = stepsOn(page);
  const inHours = (hours) => clockTime(server.clock.now() + hours * HOUR_MS);
  await whenRegistered(owner);

  await pick("inbox-quiet", "for-2", "quiet");
  await sees("quiet-bar", `Quiet until ${inHours(2)}`);
  await source.send({ title: "First" });
  await sees("quiet-bar", "1 held");
  await pick("quiet-bar-options", "release", "quiet");
  await expectAlerts(page, ["1 held notification"]);

  await pick("quiet-bar-options", "longer", "quiet");
  await source.send({ title: "Second" });
  await source.send({ title: "Third" });
  await sees("quiet-bar", `Quiet until ${inHours(3)} · 2 held`);
  await pick("quiet-bar-options", "end", "quiet");
  await shown(page, "quiet-bar").waitFor({ state: "detached" });

  await pick("inbox-quiet", "digests", "quiet");
  await sees("digest-card", "1 held notification");
  await shown(page, "digest-card").filter({ hasText: "Backups (2)" }).click();
  await expectTitles(page, ["Third", "Second"]);
});

test("the bar appears when the schedule begins, with no event to say so", async (t) => {
  const { server, owner } = await startWithSource(t);
  const [start, end] = [1, 3].map((hours) =>
    clockTime(server.clock.now() + hours * HOUR_MS),
  );
  await owner.put("/settings", { quietHours: { enabled: true, start, end } });
  const page = await openApp(t, server, { owner });
  await page.clock.install();
  await Promise.all([page.waitForResponse("**/quiet"), page.reload()]);
  await shown(page, "inbox-empty").waitFor();
  assert.equal(await shown(page, "quiet-bar").count(), 0);

  await server.advance(HOUR_MS);
  await page.clock.fastForward(HOUR_MS);
  await stepsOn(page).sees("quiet-bar", `Quiet until ${end}`);
});
