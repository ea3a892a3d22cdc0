import { id, input, orNull, output, text, time } from "./common.js";

/** WebAuthn's own JSON. Platforms add fields of their own, which are let through. */
export const credential = {
  type: "object",
  properties: {
    id: {
      ...text,
      maxLength: 1400,
      pattern: "^[A-Za-z0-9_-]+$",
      description: "base64url text",
    },
    response: { type: "object" },
  },
  required: ["id", "response"],
};
export const options = { type: "object", additionalProperties: true };

export const newPasskey = input(
  { name: { ...text, maxLength: 100 }, credential },
  ["credential"],
);
export const passkey = output({
  id,
  name: text,
  createdAt: time,
  lastUsedAt: orNull(time),
});
