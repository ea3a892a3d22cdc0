import assert from "node:assert/strict";
import { test } from "node:test";
import {
  CODE_LIFETIME_MS,
  CODE_MAX_TRIES,
} from "@webhook-inbox/contract/limits";
import { DAY_MS, MINUTE_MS } from "@webhook-inbox/contract/time";
import { startTestServer } from "../testing/server.js";
import { startSmtp } from "../testing/smtp.js";
import { SIGN_IN_DOOR } from "./signIns.js";

const email = "owner@example.org";
const NEVER_ISSUED = "000000";

async function startWithMail(t, env) {
  const smtp = await startSmtp(t);
  const server = await startTestServer(t, { env: { ...smtp.env, ...env } });
  const ask = (typed = email) =>
    server.request("POST", "/auth/code", { email: typed });
  return {
    server,
    smtp,
    ask,
    async newCode() {
      assert.equal((await ask()).status, 204);
      return smtp.lastCode(email);
    },
    statusWith: async (code, headers) =>
      (await server.request("POST", "/auth/verify", { email, code }, headers))
        .status,
  };
}

test("a mailed code signs in once, however the address and code are typed", async (t) => {
  const { server, smtp, ask, statusWith } = await startWithMail(t);
  await ask(" Owner@Example.ORG\n");
  const code = smtp.lastCode(email);
  assert.deepEqual(server.printed, []);

  const { user } = await server.post("/auth/verify", {
    email: "\u202aOWNER@example.org\u200b",
    code: ` ${code.slice(0, 3)}-${code.slice(3)} `,
    timeZone: "Europe/Berlin",
  });
  assert.deepEqual(
    [user.email, user.plan, user.timeZone],
    [email, "trial", "Europe/Berlin"],
  );
  assert.equal(await statusWith(code), 401);
});

test("a code is good for its own address, until it is replaced or runs out", async (t) => {
  const { server, newCode, statusWith } = await startWithMail(t);
  const replaced = await newCode();
  const code = await newCode();
  const stranger = { email: "other@example.org", code };
  assert.equal(
    (await server.request("POST", "/auth/verify", stranger)).status,
    401,
  );
  assert.equal(await statusWith(replaced), 401);
  await server.advance(CODE_LIFETIME_MS - 1);
  assert.equal(await statusWith(code), 200);

  const late = await newCode();
  await server.advance(CODE_LIFETIME_MS);
  assert.equal(await statusWith(late), 401);
});

test("a code allows five tries and one sign-in, even in parallel", async (t) => {
  const { newCode, statusWith } = await startWithMail(t);
  const together = (length, code) =>
    Promise.all(Array.from({ length }, () => statusWith(code)));

  const lastChance = await newCode();
  await together(CODE_MAX_TRIES - 1, NEVER_ISSUED);
  assert.equal(await statusWith(lastChance), 200);

  const spent = await newCode();
  await together(CODE_MAX_TRIES, NEVER_ISSUED);
  assert.equal(await statusWith(spent), 401);

  assert.deepEqual(
    (await together(3, await newCode())).sort(),
    [200, 401, 401],
  );
});

test("a mailbox gets five codes in ten minutes and twenty in a day", async (t) => {
  const { server, smtp, ask } = await startWithMail(t);
  for (let round = 1; round <= 5; round += 1) {
    await Promise.all(Array.from({ length: 8 }, () => ask()));
    assert.equal(smtp.mails.length, Math.min(5 * round, 20));
    await server.advance(10 * MINUTE_MS);
  }

  const { status, headers } = await ask();
  assert.equal(status, 429);
  assert.equal((await ask("other@example.org")).status, 204);
  await server.advance(headers.get("retry-after") * 1000);
  assert.equal((await ask()).status, 204);
});

for (const [name, env, neighbour] of [
  [
    "behind TRUST_PROXY each client has its own limit",
    { TRUST_PROXY: "127.0.0.1" },
    401,
  ],
  ["without TRUST_PROXY a forwarding header lifts no limit", {}, 429],
]) {
  test(name, async (t) => {
    const { statusWith } = await startWithMail(t, env);
    const tryAs = (client) =>
      statusWith(NEVER_ISSUED, { "x-forwarded-for": client });
    for (let count = 0; count < SIGN_IN_DOOR.rateLimit.max; count += 1)
      assert.equal(await tryAs("192.0.2.1"), 401);

    assert.equal(await tryAs("192.0.2.9, 192.0.2.1"), 429);
    assert.equal(await tryAs("192.0.2.2"), neighbour);
  });
}

test("a bad address or a refusing mail server is named", async (t) => {
  const { smtp, ask } = await startWithMail(t);
  for (const typed of [
    "owner",
    "a@example.org, b@example.org",
    "\u200b@example.org",
  ]) {
    const { status, body } = await ask(typed);
    assert.deepEqual([status, body.error.field], [422, "email"], typed);
  }
  smtp.refuseWith(550);
  assert.match((await ask()).body.error.message, /could not be mailed/);
});

test("a sign-in outlives a restart, and ends after 180 days", async (t) => {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  await server.restart();
  await server.advance(179 * DAY_MS);
  assert.equal((await owner.get("/me")).email, email);
  await server.advance(DAY_MS);
  assert.equal((await owner.request("GET", "/me")).status, 401);
});
