import assert from "node:assert/strict";
import { test } from "node:test";
import { readConfig } from "./config.js";

test("by default the server is for this machine only, with every guard on", () => {
  const { host, port, localOnly, rateLimits, allowPrivateTargets, trustProxy } =
    readConfig({});

  assert.deepEqual(
    [host, port, localOnly, rateLimits, allowPrivateTargets, trustProxy],
    ["127.0.0.1", 8080, true, true, [], []],
  );
});

test("settings read the same as people type or save them", () => {
  assert.deepEqual(
    readConfig({
      HOST: "",
      PORT: " 9000\r",
      PUBLIC_URL: "HTTPS://Inbox.example.org/",
      RATE_LIMITS: "OFF",
      TRUST_PROXY: "127.0.0.1, ::1,",
    }),
    readConfig({
      PORT: "9000",
      PUBLIC_URL: "https://inbox.example.org",
      RATE_LIMITS: "off",
      TRUST_PROXY: "127.0.0.1/32,::1/128",
    }),
  );
});

test("a bad setting is named, and a password in it is not repeated", () => {
  for (const [name, value] of [
    ["PORT", "70000"],
    ["PUBLIC_URL", "inbox.example.org"],
    ["PUBLIC_URL", "https://example.org/inbox"],
    ["DATABASE_URL", "mysql://me:hunter2@localhost/inbox"],
    ["SMTP_URL", "me:hunter2@localhost"],
    ["SECRET_KEY", "hunter2"],
    ["TRUST_PROXY", "true"],
    ["ALLOW_PRIVATE_TARGETS", "127.0.0.0/40"],
    ["BILLING", "yes"],
  ]) {
    assert.throws(
      () => readConfig({ [name]: value }),
      ({ message }) =>
        message.startsWith(`${name} must be`) && !message.includes("hunter2"),
    );
  }
  assert.throws(
    () => readConfig({ DATABASE_URL: "postgres://localhost/inbox" }),
    /SECRET_KEY must be set/,
  );
});

test("the demo refuses to be reachable from other machines", () => {
  for (const env of [
    { HOST: "0.0.0.0" },
    { PUBLIC_URL: "https://inbox.example.org" },
  ])
    assert.throws(() => readConfig(env, { demo: true }), /must be loopback/);
});
