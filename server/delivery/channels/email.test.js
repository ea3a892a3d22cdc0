import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { signIn } from "../../testing/client.js";
import { deliveriesOf, statusesOf } from "../../testing/deliveries.js";
import { startTestServer, startWithSource } from "../../testing/server.js";
import { startSmtp } from "../../testing/smtp.js";

const OWN = { kind: "email", target: "owner@example.org" };
const TEAM = { kind: "email", target: "team@example.org" };

async function startWithMail(t) {
  const smtp = await startSmtp(t);
  const server = await startTestServer(t, { env: smtp.env });
  const owner = await signIn(server.url, smtp.lastCode, { plan: "send" });
  return { smtp, server, owner, source: await owner.addSource() };
}

test("the account's own address gets cards as plain text, with no code", async (t) => {
  const { smtp, server, owner, source } = await startWithMail(t);
  await owner.post("/destinations", OWN);

  const card = await source.send({
    title: "Größe 🚨\nBcc: thief@example.org",
    body: "<b>Full</b>\n.\nThe end",
    url: "https://example.org/disk",
    critical: true,
  });
  await server.runJobs();

  const { to, subject, text, html } = smtp.mails.at(-1);
  assert.deepEqual(
    [to, subject, html],
    [OWN.target, "[Critical] Größe 🚨 Bcc: thief@example.org", false],
  );
  assert.ok(
    text.startsWith(
      "<b>Full</b>\n.\nThe end\n\nhttps://example.org/disk\n\nSource: Backups\n",
    ),
  );
  assert.deepEqual(await statusesOf(owner, card), { email: "sent 1" });
});

test("another address gets nothing but a code until it is confirmed", async (t) => {
  const { smtp, server, owner, source } = await startWithMail(t);
  const { id, state } = await owner.post("/destinations", {
    ...TEAM,
    allowed: true,
  });
  const path = `/destinations/${id}`;
  assert.equal(state, "unconfirmed");
  const early = await source.send({ title: "Too early" });
  assert.deepEqual(await statusesOf(owner, early), { email: "skipped 0" });
  assert.equal((await owner.post(`${path}/test`)).status, "skipped");

  await owner.post(`${path}/code`);
  const code = smtp.lastCode(TEAM.target);
  const wrong = await owner.request("POST", `${path}/confirm`, {
    code: code === "000000" ? "111111" : "000000",
  });
  assert.deepEqual([wrong.status, wrong.body.error.field], [422, "code"]);
  await owner.post(`${path}/confirm`, {
    code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
  });

  await source.send({ title: "Welcome" });
  await server.runJobs();
  assert.deepEqual(
    smtp
      .mailsTo(TEAM.target)
      .slice(2)
      .map(({ subject }) => subject),
    ["Welcome"],
  );
});

test("an address whose code cannot be mailed is not kept", async (t) => {
  const { smtp, owner } = await startWithMail(t);
  smtp.refuseWith(550);
  const { status, body } = await owner.request("POST", "/destinations", TEAM);
  assert.equal(status, 503);
  assert.match(body.error.message, /could not be mailed.*550/);
  assert.deepEqual((await owner.get("/destinations")).items, []);
});

test("an account can mail codes to only so many addresses, and still adds devices", async (t) => {
  const { owner } = await startWithMail(t);
  const add = async (wanted) =>
    (await owner.request("POST", "/destinations", wanted)).status;
  const statuses = await Promise.all(
    Array.from({ length: 22 }, (_, n) =>
      add({ kind: "email", target: `box${n}@example.org` }),
    ),
  );
  assert.equal(statuses.filter((status) => status === 429).length, 2);
  assert.equal(await add({ kind: "phone", deviceToken: "token" }), 200);
});

test("mail that the server refuses is tried again", async (t) => {
  const { smtp, server, owner, source } = await startWithMail(t);
  await owner.post("/destinations", OWN);
  smtp.refuseWith(451);
  const card = await source.send({ title: "Disk full" });
  await server.runJobs();
  const [{ id, error }] = await deliveriesOf(owner, card);
  assert.equal(error, "The mail server refused it with code 451.");

  smtp.refuseWith(null);
  await server.advance(MINUTE_MS);
  assert.equal(smtp.mails.at(-1).messageId, `<${id}@localhost>`);
  assert.deepEqual(await statusesOf(owner, card), { email: "sent 2" });
});

test("a digest is one mail, grouped by source, critical first, in the owner's time", async (t) => {
  const { smtp, server, owner, source } = await startWithMail(t);
  const monitor = await owner.addSource({ name: "Monitor" });
  await owner.post("/destinations", OWN);
  await owner.put("/settings", {
    timeZone: "Asia/Kathmandu",
    quietHours: {
      enabled: true,
      start: "22:00",
      end: "07:00",
      allowCritical: false,
    },
  });
  await server.moveTo("2027-01-06T23:10+05:45");
  await monitor.send({
    title: "Site down",
    critical: true,
    url: "https://example.org/status",
  });
  await server.moveTo("2027-01-07T03:00+05:45");
  await source.send({ title: "Backup done" });
  await monitor.send({ title: "Site up" });
  await server.advance(4 * MINUTE_MS);
  await source.send({ title: "Backup done" });

  await server.moveTo("2027-01-07T07:00+05:45");
  const [, digest, ...others] = smtp.mails;
  assert.deepEqual([digest.subject, others], ["3 held notifications", []]);
  assert.deepEqual(digest.text.split("\n\n")[0].split("\n"), [
    "Monitor",
    "• [Critical] Site down (23:10)",
    "  https://example.org/status",
    "• Site up (03:00)",
    "Backups",
    "• Backup done ×2 (03:04)",
  ]);
  const [{ id }] = await owner.all("/digests");
  assert.ok(digest.text.includes(`${server.url}/app/digests/${id}`));
});

test("without SMTP_URL an email destination says that mail is not set up", async (t) => {
  const { owner, source } = await startWithSource(t);
  assert.equal((await owner.post("/destinations", OWN)).state, "mail_off");
  const [{ status, error }] = await deliveriesOf(
    owner,
    await source.send({ title: "Hello" }),
  );
  assert.deepEqual(
    [status, error],
    ["skipped", "Mail is not set up on this server."],
  );
});
