import { createRecorder } from "../inbox/record/index.js";
import { Refusal } from "../platform/errors.js";
import { bearerOf } from "../platform/http/bearer.js";
import { asRefusal } from "../platform/http/errorAnswers.js";
import { normaliseMessage } from "../policy/message.js";
import { admitKeyHolder, createKeyDirectory } from "../sources/keys.js";
import { createPace } from "./pace.js";

function keyOf(request) {
  const key = request.params.key ?? bearerOf(request) ?? request.query.key;
  return (Array.isArray(key) ? key[0] : key)?.trim();
}

/** What /send, /hook and /mcp share: keys, pace, and the way into the inbox. */
export async function createDoor(app) {
  const { services } = app;
  const findKeyHolder = createKeyDirectory(services.db);
  const recordSend = createRecorder(services);
  const pace = await createPace(app);
  app.decorateRequest("keyHolder", null);
  app.decorateRequest("source", null);

  async function record({ keyHolder: { userId, keyHash } }, send) {
    try {
      return await recordSend({ userId, keyHash, ...send });
    } catch (error) {
      throw Object.assign(error, { recorded: true });
    }
  }

  return {
    pace,

    /** An onRequest hook, so that a stranger's body is never read. */
    async identify(request) {
      try {
        request.keyHolder = await findKeyHolder(keyOf(request));
      } catch (error) {
        // A good key always passes, whoever else shares its address.
        if (error instanceof Refusal) await pace?.countBadKey(request);
        throw error;
      }
      await pace?.countRequest(request);
    },

    /** A second onRequest hook, for doors that need the source to read a body. */
    async admit(request) {
      request.source = await admitKeyHolder(services, request.keyHolder);
    },

    /** Makes a card of `fields`. `rest` is as `recordSends` describes a send. */
    send(request, { fields, warnings = [], ...rest }) {
      const tidied = normaliseMessage(fields);
      return record(request, {
        message: tidied.message,
        warnings: [...warnings, ...tidied.warnings],
        ...rest,
      });
    },

    /**
     * The refusal to answer with, once it is in the source's activity. For a
     * revoked key that is the 401, whatever else was wrong with the request.
     */
    async refuse(request, error) {
      const refusal = asRefusal(error, request);
      if (!request.keyHolder || refusal.recorded || refusal.status >= 500)
        return refusal;
      return record(request, { refusal }).catch((answer) =>
        asRefusal(answer, request),
      );
    },
  };
}
