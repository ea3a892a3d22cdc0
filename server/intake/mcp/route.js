import { invalid, refusal } from "../../platform/errors.js";
import { parseJson } from "../body/json.js";
import { decodeText } from "../body/text.js";
import { mcpSchema } from "../schemas.js";

// The SDK takes 30 MB, which a server without agents should not pay.
let handlerModule;

/** The protocol asks for this, against DNS rebinding. */
async function refuseOtherOrigins({ headers: { origin }, server }) {
  if (origin && origin !== server.services.config.publicUrl) {
    const message = "Pages of another origin cannot use this endpoint.";
    throw refusal("forbidden", { message });
  }
}

export const mcpRoute = (door) => ({
  schema: mcpSchema,
  onRequest: [refuseOtherOrigins, door.identify, door.admit],
  async handler(request, reply) {
    const { value: message, problem } = parseJson(decodeText(request.body));
    if (problem) throw invalid(`The JSON cannot be read: ${problem}.`);
    // Early 2025 clients may send a batch, and each of its messages counts.
    const messages = Array.isArray(message) ? message.length : 1;
    for (let counted = 1; counted < messages; counted += 1)
      await door.pace?.countRequest(request);

    const { answerAgent } = await (handlerModule ??= import("./handler.js"));
    await answerAgent(message, { door, request, reply });
  },
});
