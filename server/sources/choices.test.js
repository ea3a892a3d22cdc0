import assert from "node:assert/strict";
import { test } from "node:test";
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  MUTED_FOR_GOOD,
} from "@webhook-inbox/contract/time";
import { ifTitleHas } from "../testing/rules.js";
import { startWithSource } from "../testing/server.js";
import { connectDevice } from "../testing/socket.js";

/** The titles that `device` has been alerted to since it was last asked. */
async function heardBy(device) {
  await device.settle();
  return device.alerts.splice(0).map(({ title }) => title);
}

async function startWithPhone(t, fields) {
  const { server, owner, source } = await startWithSource(t, fields);
  const phone = await connectDevice(t, server, owner);
  return {
    server,
    owner,
    source,
    phone,
    change: (changes) => owner.patch(`/sources/${source.id}`, changes),
    async alertsFrom(...titles) {
      for (const title of titles)
        await source.send({ title, critical: title.endsWith("!") });
      return heardBy(phone);
    },
  };
}

test("the first matching rule that is on decides, from the very next send", async (t) => {
  const loud = ifTitleHas("failed", { reach: "breakthrough" });
  const hushed = ifTitleHas("test", { reach: "silent" });
  const { owner, change, alertsFrom } = await startWithPhone(t, {
    rules: [hushed, loud],
  });
  assert.deepEqual(await alertsFrom("Test 1 failed"), []);

  await change({ rules: [{ ...hushed, enabled: false }, loud] });

  assert.deepEqual(await alertsFrom("Test 2 failed"), ["Test 2 failed"]);
  assert.equal(
    (await owner.cards())[0].reason,
    "Rule 2 (title contains failed) made it Break through.",
  );
});

test("a discarded send is answered, makes no card and uses no trial count", async (t) => {
  const { server } = await startWithSource(t);
  const owner = await server.signIn({ email: "trial@example.org" });
  const source = await owner.addSource({
    rules: [ifTitleHas("ping", { discard: true })],
  });

  assert.deepEqual(await source.send({ title: "Ping" }), { discarded: true });
  assert.deepEqual(await owner.cards(), []);
  assert.equal((await owner.get("/me")).trialNotificationsUsed, 0);
});

test("a source alerts only its destinations, unless a rule chooses others", async (t) => {
  const { server, owner, phone, change, alertsFrom } = await startWithPhone(t);
  const browser = await connectDevice(t, server, owner, { kind: "browser" });
  const choices = {
    destinationIds: [browser.destination.id],
    rules: [ifTitleHas("failed", { destinationIds: [phone.destination.id] })],
  };
  await change(choices);

  assert.deepEqual(await alertsFrom("Done", "Failed"), ["Failed"]);
  assert.deepEqual(await heardBy(browser), ["Done"]);

  await owner.delete(`/destinations/${browser.destination.id}`);
  await change(choices);
  assert.deepEqual(await alertsFrom("Not for the phone"), []);
});

test("a muted source is only stored, however loud, until its mute ends", async (t) => {
  const { server, owner, change, alertsFrom } = await startWithPhone(t, {
    reach: "breakthrough",
  });
  await change({ mutedUntil: "2027-01-06T14:00:00+01:00" });
  assert.deepEqual(await alertsFrom("Fire!"), []);
  assert.equal((await owner.cards()).length, 1);

  await server.advance(HOUR_MS);
  assert.equal((await change({})).mutedUntil, null);
  assert.deepEqual(await alertsFrom("Back"), ["Back"]);

  assert.equal(
    (await change({ mutedUntil: MUTED_FOR_GOOD })).mutedUntil,
    MUTED_FOR_GOOD,
  );
  await server.advance(7 * DAY_MS);
  assert.deepEqual(await alertsFrom("Still down"), []);
  await change({ mutedUntil: null });
  assert.deepEqual(await alertsFrom("Still down"), ["Still down"]);
});

test("past the alert limit the rest are stored with one notice, but urgent ones get through", async (t) => {
  const { server, owner, alertsFrom } = await startWithPhone(t, {
    maxAlertsPerMinute: 2,
    rules: [ifTitleHas("outage", { reach: "breakthrough" })],
  });
  const notice = "Backups is sending a lot";

  assert.deepEqual(await alertsFrom("A", "B", "C", "D", "Fire!", "Outage"), [
    "A",
    "B",
    notice,
    "Fire!",
    "Outage",
  ]);
  const stored = (await owner.cards()).filter(
    ({ reach }) => reach === "silent",
  );
  assert.deepEqual(
    stored.map(({ title }) => title),
    ["D", "C"],
  );
  assert.match(stored[0].reason, /your limit of 2 a minute/);

  await server.advance(MINUTE_MS);
  assert.deepEqual(await alertsFrom("E", "F", "G"), ["E", "F", notice]);
});

test("the alert limit leaves held cards alone", async (t) => {
  const { owner, alertsFrom } = await startWithPhone(t, {
    maxAlertsPerMinute: 1,
  });
  await owner.post("/quiet/start", { minutes: 60 });
  await alertsFrom("A", "B", "C");
  assert.deepEqual(
    (await owner.cards()).map(({ state }) => state),
    ["held", "held", "held"],
  );
});

test("a card that keeps repeating alerts again only if asked to, once each period", async (t) => {
  const { server, change, alertsFrom } = await startWithPhone(t);
  async function minutesThatAlert(title) {
    const minutes = [];
    for (let minute = 0; minute <= 35; minute += 5) {
      if ((await alertsFrom(title)).length > 0) minutes.push(minute);
      await server.advance(5 * MINUTE_MS);
    }
    return minutes;
  }

  assert.deepEqual(await minutesThatAlert("Disk full"), [0]);
  await change({ alertAgainAfterMin: 15 });
  assert.deepEqual(await minutesThatAlert("Site down"), [0, 15, 30]);
});
