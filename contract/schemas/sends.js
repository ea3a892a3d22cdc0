import { CARD_STATES } from "../enums.js";
import { BODY_MAX_CHARS, TITLE_MAX_CHARS } from "../limits.js";
import { flag, id, integer, listOf, oneOf, output, text } from "./common.js";

/** Further fields are allowed, and rules read them as `payload.NAME`. */
export const send = {
  type: "object",
  properties: {
    title: {
      ...text,
      description: `One line, cut at ${TITLE_MAX_CHARS} characters. Without it, the body's first line is the title.`,
    },
    body: {
      ...text,
      description: `Plain text, cut at ${BODY_MAX_CHARS} characters.`,
    },
    url: { ...text, description: "An http or https link for the card." },
    critical: {
      ...flag,
      description:
        "Marks an emergency. The owner decides whether that passes quiet hours.",
    },
  },
};

export const sendAnswer = {
  ...output({
    id,
    state: oneOf(CARD_STATES),
    count: integer,
    warnings: listOf(text),
    discarded: flag,
  }),
  description: "The card, or only `discarded` when a rule dropped the send",
};
