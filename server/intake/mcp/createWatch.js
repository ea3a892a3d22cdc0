import { SENTENCE_MAX_CHARS } from "@webhook-inbox/contract/limits";
import { input, text } from "@webhook-inbox/contract/schemas/common";
import { invalid, refusal } from "../../platform/errors.js";
import {
  createValidatorCompiler,
  schemaRefusal,
} from "../../platform/http/validation.js";
import { createDraft } from "../../watches/drafts.js";
import { interpret } from "../../watches/sentence/interpret.js";

const inputSchema = input(
  {
    sentence: {
      ...text,
      maxLength: SENTENCE_MAX_CHARS,
      description:
        'One address and one condition in plain English, and how often if it matters. For example: tell me when https://example.org/shop says "In stock"; https://example.org/health goes down, every 5 minutes; queue.depth at https://example.org/stats.json goes above 100; new releases of owner/repo.',
    },
  },
  ["sentence"],
);
const isValid = createValidatorCompiler()({
  schema: inputSchema,
  httpPart: "body",
});

const gap = (name, hint) => `Missing ${name}: ${hint}`;

/** Refuses before a draft is made, so that an agent's tries leave no litter. */
function readSentence(given) {
  if (!isValid(given)) throw schemaRefusal(isValid.errors);
  const { missing } = interpret(given.sentence);
  const gaps = Object.entries(missing).map((line) => gap(...line));
  if (gaps.length > 0) throw invalid(gaps.join("\n"), "sentence");
  return given.sentence;
}

/** No key may read a page, and the value line quotes it even when missing. */
function reportOf({ preview, confirmable }) {
  const gaps = preview
    .filter((line) => line.missing)
    .map((line) =>
      gap(
        line.name,
        line.name === "value" ? "None could be read just now." : line.text,
      ),
    );
  const next = confirmable
    ? "It starts when the user confirms it in the app."
    : "The user has to mend it in the app before it can start.";
  return [...gaps, `The watch is saved as a draft. ${next}`].join("\n");
}

export const createWatch = {
  definition: {
    name: "create_watch",
    title: "Create a watch",
    description:
      "Propose a watch on a web page, endpoint, JSON field, feed or repository. It appears in the user's app as a draft. Once they confirm it, it is checked on a schedule and they are notified of changes; you are not.",
    inputSchema,
    annotations: { destructiveHint: false, openWorldHint: true },
  },

  async run(given, { request: { server, keyHolder, source } }) {
    if (source.kind !== "agent") {
      const message = "Only the key of an Agent source can create watches.";
      throw refusal("forbidden", { message });
    }
    const sentence = readSentence(given);
    const { services } = server;
    const user = await services
      .db("users")
      .where("id", keyHolder.userId)
      .first();
    const draft = await createDraft(services, user, {
      sentence,
      agentName: source.name,
    });
    const { id, state, confirmable } = draft;
    return {
      text: reportOf(draft),
      data: { id, state, confirmable },
      isError: !confirmable,
    };
  },
};
