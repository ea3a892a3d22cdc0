import { PLANS } from "../enums.js";
import {
  flag,
  id,
  input,
  integer,
  oneOf,
  orNull,
  output,
  text,
  time,
} from "./common.js";

// Phone keyboards and copying add spaces, so both patterns allow them.
export const email = {
  ...text,
  maxLength: 254,
  pattern:
    '^\\s*[^\\s@<>(),;:"\\\\]+@[^\\s@<>(),;:"\\\\.]+(\\.[^\\s@<>(),;:"\\\\.]+)+\\s*$',
  description: "an email address, such as name@example.org",
};
export const code = {
  ...text,
  maxLength: 20,
  pattern: "^[\\s-]*([0-9][\\s-]*){6}$",
  description: "six digits",
};

export const codeRequest = input({ email }, ["email"]);
export const codeAnswer = input(
  { email, code, timeZone: { ...text, maxLength: 64 } },
  ["email", "code"],
);
export const signOutRequest = input({
  deviceToken: { ...text, maxLength: 512 },
});

export const user = output({
  id,
  email: text,
  createdAt: time,
  plan: oneOf(PLANS),
  planExpiresAt: orNull(time),
  trialNotificationsUsed: integer,
  timeZone: text,
  paywallDue: flag,
});
export const signIn = output({ token: text, user });
