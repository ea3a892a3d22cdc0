import assert from "node:assert/strict";
import { exec } from "node:child_process";
import { test } from "node:test";
import { promisify } from "node:util";
import { DAY_MS, HOUR_MS, MUTED_FOR_GOOD } from "@webhook-inbox/contract/time";
import { connectAgent } from "../server/testing/agent.js";
import { postRaw } from "../server/testing/doors.js";
import {
  eventually,
  openApp,
  screenshot,
  shown,
  startWithSource,
} from "./support/index.js";
import { stepsOn } from "./support/steps.js";

async function openSource(t, fields, path) {
  const { server, owner, source } = await startWithSource(t, fields);
  const page = await openApp(t, server, {
    owner,
    path: path ?? `sources/${source.id}`,
  });
  const saved = () => owner.get(`/sources/${source.id}`);
  return {
    server,
    owner,
    source,
    page,
    saved,
    ...stepsOn(page),
    stores: (field, value) =>
      eventually(async () => assert.deepEqual((await saved())[field], value)),
  };
}

test("each kind of source hands over something that works as pasted, once", async (t) => {
  const { page, press, type, sees } = await openSource(t, {}, "sources");
  const ways = [
    [
      "token",
      "source-curl",
      (line) => promisify(exec)(line, { env: { PATH: process.env.PATH } }),
    ],
    [
      "webhook",
      "source-webhook-url",
      (url) => postRaw(url, '{"text":"Build done"}'),
    ],
    [
      "agent",
      "source-agent-config",
      async (config) => {
        const { call } = await connectAgent(t, JSON.parse(config));
        await call("send_notification", { title: "Build done" });
      },
    ],
  ];

  for (const [kind, block, use] of ways) {
    await press("sources-add", `source-kind-${kind}`, "source-create");
    await sees("new-source", "Fill this in.");
    await type("source-name", `My ${kind}`);
    await press(
      "source-reach",
      "source-reach-badge",
      "source-create",
      `${block}-copy`,
    );
    await sees("source-key-waiting", "Waiting");
    await use(await page.evaluate(() => navigator.clipboard.readText()));
    await sees("source-key-arrived", "Build done");
    await screenshot(page, `source-key-${kind}`);

    const key = await shown(page, "source-key").textContent();
    await press("source-key-done");
    await sees("source-card", new RegExp(`My ${kind}.*Seen.*Badge`));
    const kept = await page.evaluate(
      () => JSON.stringify(localStorage) + document.body.innerHTML,
    );
    assert.ok(!kept.includes(key));
  }
});

test("acceptance 7: Revoked key", async (t) => {
  const { source, press, sees } = await openSource(t);
  await source.send({ title: "Before" });

  await press("source-revoke", "confirm-yes");
  await sees("source-revoked", "Every request is refused");

  assert.equal((await source.trySend({ title: "After" })).status, 401);
  await sees("source-request", /Refused.*This key was revoked/);
});

test("rotating with a grace shows whether the old key is still used", async (t) => {
  const { source, press, sees } = await openSource(t);

  await press("source-rotate", "rotate-grace-60", "rotate-confirm");
  await sees("source-curl", "curl");
  await press("header-back");
  await sees("confirm-dialog", "Leave without copying the key?");
  await press("confirm-no", "source-key-done");
  await sees(
    "source-old-key",
    "Ends in an hour. Not used since it was replaced.",
  );

  await source.send({ title: "From the forgotten server" });
  await sees("source-old-key", "Something still used it");
});

test("a source is renamed, made louder and deleted, and its cards stay", async (t) => {
  const { owner, source, press, type, sees, stores } = await openSource(t);
  await source.send({ title: "Done" });

  await press("source-rename");
  await type("source-name", "Vault");
  await press("source-name-save");
  await sees("source-heading", "Vault");
  await press("source-reach", "source-reach-breakthrough");
  await stores("reach", "breakthrough");

  await press("source-delete", "confirm-yes", "tab-sources");
  await sees("sources-empty", "No sources yet");
  assert.equal((await owner.cards())[0].sourceName, "Vault");
});

test("a source is kept off one destination", async (t) => {
  const { owner, press, saved } = await openSource(t);
  const addPhone = (target) =>
    owner.post("/destinations", {
      kind: "phone",
      target,
      deviceToken: `${target}-token`,
    });
  const [work, home] = [await addPhone("work"), await addPhone("home")];

  await press(
    "destination-picker",
    "destination-picker-usual",
    `destination-picker-${home.id}`,
    "destination-picker-done",
  );

  await eventually(async () => {
    const { destinationIds } = await saved();
    assert.deepEqual(
      [work, home].map(({ id }) => destinationIds.includes(id)),
      [true, false],
    );
  });
});

test("a source is muted for each length of time, and unmuted", async (t) => {
  const { owner, press, pick, sees, saved, stores } = await openSource(t);

  for (const [name, length] of [
    ["hour", HOUR_MS],
    ["day", DAY_MS],
  ]) {
    const asked = Date.now();
    await pick("source-mute", name);
    await eventually(async () => {
      const from = Date.parse((await saved()).mutedUntil) - length;
      assert.ok(from >= asked && from <= Date.now());
    });
  }
  await pick("source-mute", "morning");
  await stores("mutedUntil", (await owner.get("/quiet")).morning);
  await pick("source-mute", "off");
  await stores("mutedUntil", null);
  await pick("source-mute", "indefinitely");
  await stores("mutedUntil", MUTED_FOR_GOOD);

  await press("header-back", "tab-sources");
  await sees("source-card", "Muted");
});

test("the three options are set in plain units, checked and turned off", async (t) => {
  const { page, press, type, sees, stores } = await openSource(t);

  await press("source-flood");
  await type("source-flood-amount", "500");
  await press("source-flood-save");
  await page.getByText("to 120 a minute").waitFor();
  await type("source-flood-amount", " 10");
  await press("source-flood-save");
  await stores("maxAlertsPerMinute", 10);

  await press("source-again", "source-again-save");
  await stores("alertAgainAfterMin", 30);

  await press("source-silence", "source-silence-unit-day");
  await type("source-silence-amount", "8");
  await press("source-silence-save");
  await stores("expectEveryMin", 8 * 24 * 60);
  await sees("source-silence", "8 days");

  await press("source-flood", "source-flood-off");
  await stores("maxAlertsPerMinute", null);
});

test("a signing secret refuses unsigned requests, and the activity says so", async (t) => {
  const { source, press, type, sees, stores } = await openSource(t, {
    kind: "webhook",
  });
  const hook = async (headers) =>
    (await postRaw(source.webhookUrl, '{"text":"Pushed"}', headers)).status;
  await hook();

  await press("source-signing");
  await type("source-signing-secret", "open-sesame");
  await press("source-signing-save");
  await sees("source-signing", "Only signed requests");

  assert.deepEqual(
    [await hook(), await hook({ "x-gitlab-token": "open-sesame" })],
    [401, 200],
  );
  await press("source-all-activity");
  await sees("source-activity", /Merged.*Refused.*sign.*Accepted/);

  await press(
    "header-back",
    "source-signing",
    "source-signing-remove",
    "confirm-yes",
  );
  await stores("signed", false);
});
