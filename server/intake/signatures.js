import { createHash, createHmac, timingSafeEqual } from "node:crypto";
import { MINUTE_MS, SECOND_MS } from "@webhook-inbox/contract/time";

/** What Stripe's and Standard Webhooks' own libraries allow. */
const TOLERANCE_MINUTES = 5;

const hmac = (key, prefix, bytes, encoding) =>
  createHmac("sha256", key).update(prefix).update(bytes).digest(encoding);

const sha256 = (text) => createHash("sha256").update(text).digest();

/** Hashing first makes the lengths equal, so the time shows not even those. */
const isSame = (a, b) => timingSafeEqual(sha256(a), sha256(b));

const valuesAfter = (label, items) =>
  items
    .map((item) => item.trim())
    .filter((item) => item.startsWith(label))
    .map((item) => item.slice(label.length));

const hexOfBody =
  (label) =>
  (header, { secret, bytes }) => ({
    offered: [header],
    expected: label + hmac(secret, "", bytes, "hex"),
  });

function stripe(header, { secret, bytes }) {
  const items = header.split(",");
  const [signedAt = ""] = valuesAfter("t=", items);
  return {
    offered: valuesAfter("v1=", items),
    expected: hmac(secret, `${signedAt}.`, bytes, "hex"),
    signedAt,
  };
}

// The standardwebhooks package reads the system clock and hashes in JavaScript.
function standardWebhooks(header, { secret, bytes, headers }) {
  const key = Buffer.from(secret.replace(/^whsec_/, ""), "base64");
  const { "webhook-id": id, "webhook-timestamp": signedAt = "" } = headers;
  // A secret that is not base64 decodes to a shorter key, or to none at all.
  const isKey = /^(?:whsec_)?[A-Za-z\d+/]{16,}={0,2}$/.test(secret);
  return {
    offered: isKey ? valuesAfter("v1,", header.split(" ")) : [],
    expected: hmac(key, `${id}.${signedAt}.`, bytes, "base64"),
    signedAt,
  };
}

const SCHEMES = Object.entries({
  "x-hub-signature-256": hexOfBody("sha256="),
  "sentry-hook-signature": hexOfBody(""),
  "x-grafana-alerting-signature": hexOfBody(""),
  "stripe-signature": stripe,
  "webhook-signature": standardWebhooks,
  "x-gitlab-token": (header, { secret }) => ({
    // Node reads header bytes as Latin-1.
    offered: [Buffer.from(header, "latin1")],
    expected: secret,
  }),
});

function problemWith([name, scheme], request) {
  const { offered, expected, signedAt } = scheme(
    request.headers[name],
    request,
  );
  if (!offered.some((signature) => isSame(signature, expected))) {
    return `The ${name} header does not match this source's signing secret.`;
  }
  const isFresh =
    signedAt === undefined ||
    Math.abs(request.now - signedAt * SECOND_MS) <=
      TOLERANCE_MINUTES * MINUTE_MS;
  return isFresh
    ? null
    : `The signature's time is more than ${TOLERANCE_MINUTES} minutes from this server's.`;
}

/**
 * Why `{secret, headers, bytes, now}` is not properly signed, or null if it is.
 * One good header is enough: GitLab can send a token and a signature together.
 */
export function findSignatureProblem(request) {
  const problems = SCHEMES.filter(([name]) => request.headers[name]).map(
    (scheme) => problemWith(scheme, request),
  );
  if (problems.includes(null)) return null;
  return (
    problems[0] ??
    "This source has a signing secret, but the request is not signed."
  );
}
