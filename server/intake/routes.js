import { createRecorder } from "../inbox/record/index.js";
import { bearerOf } from "../platform/http/bearer.js";
import { normaliseMessage } from "../policy/message.js";
import { createKeyDirectory } from "../sources/keys.js";

export async function intakeRoutes(app) {
  const findKeyHolder = createKeyDirectory(app.services.db);
  const record = createRecorder(app.services);

  app.post("/send", async (request) => {
    const { userId, keyHash } = await findKeyHolder(bearerOf(request));
    return record({
      userId,
      keyHash,
      ...normaliseMessage(request.body),
      payload: request.body,
      idempotencyKey: request.headers["idempotency-key"],
    });
  });
}
