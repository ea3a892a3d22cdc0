import {
  DELIVERY_STATUSES,
  DESTINATION_KINDS,
  DESTINATION_STATES,
} from "../enums.js";
import { LINK_MAX_CHARS } from "../limits.js";
import { code, email } from "./accounts.js";
import { flag, id, input, oneOf, orNull, output, text } from "./common.js";

const kind = oneOf(DESTINATION_KINDS);
const target = { ...text, maxLength: LINK_MAX_CHARS };

const webAddress = {
  ...target,
  pattern: "^\\s*[Hh][Tt][Tt][Pp][Ss]?://\\S+\\s*$",
  description: "an address that starts with https:// or http://",
};

/** What `target` must be for each kind that has an address. */
export const addressOf = { email, chat: webAddress, webhook: webAddress };

export const newDestination = input(
  {
    kind,
    target,
    deviceToken: orNull({ ...text, minLength: 1, maxLength: 512 }),
    allowed: flag,
  },
  ["kind"],
);
export const destinationChange = input({ paused: flag }, ["paused"]);
export const destinationCode = input({ code }, ["code"]);

export const destination = output({
  id,
  userId: id,
  kind,
  target: text,
  paused: flag,
  deviceToken: orNull(text),
  allowed: flag,
  state: oneOf(DESTINATION_STATES),
  lastError: orNull(text),
});
export const addedDestination = output({
  ...destination.properties,
  signingSecret: text,
});
export const testResult = output({
  status: oneOf(DELIVERY_STATUSES),
  error: orNull(text),
});
