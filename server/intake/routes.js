import { HOOK_MAX_BYTES } from "@webhook-inbox/contract/limits";
import { refusal } from "../platform/errors.js";
import { answerError } from "../platform/http/errorAnswers.js";
import { readHook } from "./body/hook.js";
import { queueLargeBodies } from "./body/queue.js";
import { acceptRawBodies } from "./body/raw.js";
import { readSend } from "./body/send.js";
import { createDoor } from "./door.js";
import { mapWebhook } from "./mappers/index.js";
import { mcpRoute } from "./mcp/route.js";
import { hookSchema, sendSchema } from "./schemas.js";
import { findSignatureProblem } from "./signatures.js";

async function refuseMethod(request, reply) {
  reply.header("allow", "POST");
  throw refusal("method_not_allowed");
}

/** Link previews and crawlers fetch any address they see, so only POST acts. */
function postOnly(app, url, options) {
  // The schemas only document: the readers take more than they can describe.
  const route = { validatorCompiler: () => () => true, ...options };
  app.post(url, route);
  app.post(`${url}/`, { ...route, schema: { ...route.schema, hide: true } });
  app.route({
    method: ["GET", "PUT", "PATCH", "DELETE"],
    url,
    schema: { hide: true },
    handler: refuseMethod,
  });
}

export async function intakeRoutes(app) {
  const door = await createDoor(app);

  acceptRawBodies(app);
  app.setErrorHandler(async (error, request, reply) => {
    const refused = await door.refuse(request, error);
    if (refused.status === 401) reply.header("www-authenticate", "Bearer");
    // Closing on a client that is still uploading would cost it the answer.
    if (error.statusCode === 413) reply.header("connection", "keep-alive");
    answerError(refused, request, reply);
    return reply;
  });

  postOnly(app, "/send", {
    schema: sendSchema,
    onRequest: door.identify,
    async handler(request) {
      const { body, headers, query } = request;
      const send = await readSend(body, headers["content-type"], query);
      send.idempotencyKey = headers["idempotency-key"];
      return door.send(request, send);
    },
  });

  postOnly(app, "/hook/:key", {
    schema: hookSchema,
    bodyLimit: HOOK_MAX_BYTES,
    onRequest: [door.identify, door.admit],
    preParsing: queueLargeBodies(),
    async handler(request) {
      const { body: bytes, headers, source } = request;
      const { name, signingSecret: secret } = source;
      const now = app.services.clock.now();
      const problem =
        secret && findSignatureProblem({ secret, headers, bytes, now });
      if (problem) throw refusal("bad_signature", { message: problem });

      const payload = await readHook(bytes, headers["content-type"]);
      const { fields, deliveryId } = mapWebhook(payload, headers, name);
      return door.send(request, {
        fields,
        payload,
        signed: Boolean(secret),
        idempotencyKey: headers["idempotency-key"] || deliveryId,
      });
    },
  });

  postOnly(app, "/mcp", mcpRoute(door));
}
