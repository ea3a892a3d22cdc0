import assert from "node:assert/strict";
import { createHmac } from "node:crypto";
import { test } from "node:test";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { Webhook } from "standardwebhooks";
import { findSignatureProblem } from "./signatures.js";

const secretOf = (text) => `whsec_${Buffer.from(text).toString("base64")}`;
const secret = secretOf("a secret for these tests");
const bytes = Buffer.from('{ "note": "caf\xe9" }\r\n', "latin1");
const now = Date.UTC(2020, 0, 1);
const seconds = String(now / 1000);
const hex = (prefix = "") =>
  createHmac("sha256", secret).update(prefix).update(bytes).digest("hex");

const SIGNED = {
  GitHub: { "x-hub-signature-256": `sha256=${hex()}` },
  Sentry: { "sentry-hook-signature": hex() },
  Grafana: { "x-grafana-alerting-signature": hex() },
  Stripe: {
    "stripe-signature": `t=${seconds},v1=old,v1=${hex(`${seconds}.`)}`,
  },
  "Standard Webhooks": {
    "webhook-id": "m1",
    "webhook-timestamp": seconds,
    "webhook-signature": `v1,old ${new Webhook(secret).sign("m1", new Date(now), bytes)}`,
  },
};

const problem = (headers, changes) =>
  findSignatureProblem({ secret, bytes, now, headers, ...changes });

for (const [service, headers] of Object.entries(SIGNED)) {
  test(`${service}: a signature holds only for its bytes and its secret`, () => {
    assert.equal(problem(headers), null);
    assert.match(
      problem(headers, { bytes: bytes.subarray(0, -1) }),
      /not match/,
    );
    assert.match(
      problem(headers, { secret: secretOf("quite another secret") }),
      /not match/,
    );
  });
}

for (const service of ["Stripe", "Standard Webhooks"]) {
  test(`${service}: a signature holds for five minutes either way`, () => {
    const after = (minutes) =>
      problem(SIGNED[service], { now: now + minutes * MINUTE_MS });
    assert.equal(after(5), null);
    assert.match(after(6), /5 minutes/);
    assert.match(after(-6), /5 minutes/);
  });
}

test("GitLab: either its token or its signature is enough", () => {
  const otherToken = { "x-gitlab-token": "other" };
  assert.equal(problem({ "x-gitlab-token": secret }), null);
  assert.match(problem(otherToken), /not match/);
  assert.equal(
    problem({ ...otherToken, ...SIGNED["Standard Webhooks"] }),
    null,
  );
});

test("an unsigned request is told so", () => {
  assert.match(problem({ "x-hub-signature-256": "" }), /not signed/);
});

test("a secret that is not base64 is never taken as an empty key", () => {
  const signature = createHmac("sha256", "")
    .update(`m1.${seconds}.`)
    .update(bytes)
    .digest("base64");
  const headers = {
    ...SIGNED["Standard Webhooks"],
    "webhook-signature": `v1,${signature}`,
  };
  assert.match(problem(headers, { secret: "=a pass phrase" }), /not match/);
});
