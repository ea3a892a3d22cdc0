import { randomBytes } from "node:crypto";
import { BODY_MAX_CHARS } from "@webhook-inbox/contract/limits";
import { SECOND_MS } from "@webhook-inbox/contract/time";
import { Webhook } from "standardwebhooks";
import { toIso } from "../../platform/clock.js";
import { cutDigest } from "../../policy/digest.js";
import { digestText } from "./digestText.js";
import { postJson } from "./post.js";

// What Standard Webhooks advises a payload to stay under.
const PAYLOAD_MAX_BYTES = 20_000;

const sizeOf = (value) => Buffer.byteLength(JSON.stringify(value));

export const newSigningSecret = () =>
  `whsec_${randomBytes(32).toString("base64")}`;

export function webhookPayload(content) {
  const { type, items, ...fields } = content;
  const data = { ...fields, at: toIso(content.at) };
  if (type !== "digest") return { type, data };

  Object.assign(data, {
    body: digestText(content, BODY_MAX_CHARS),
    items: [],
    more: content.count,
  });
  let room = PAYLOAD_MAX_BYTES - sizeOf({ type, data });
  data.items = cutDigest(
    items.map((item) => ({ ...item, lastAt: toIso(item.lastAt) })),
    (item) => (room -= sizeOf(item) + 1) >= 0,
  );
  data.more -= data.items.length;
  return { type, data };
}

export function deliverToWebhook(services, destination, { id, content }) {
  const { secrets, clock } = services;
  const body = JSON.stringify(webhookPayload(content));
  const signer = new Webhook(secrets.unseal(destination.signingSecretEnc));
  const now = clock.now();
  return postJson(services, secrets.unseal(destination.urlEnc), {
    body,
    headers: {
      "webhook-id": id,
      "webhook-timestamp": String(Math.floor(now / SECOND_MS)),
      "webhook-signature": signer.sign(id, new Date(now), body),
    },
  });
}
