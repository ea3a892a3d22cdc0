import { signOutRequest } from "@webhook-inbox/contract/schemas/accounts";
import { noContent } from "@webhook-inbox/contract/schemas/common";
import { SECOND_MS } from "@webhook-inbox/contract/time";
import { noticeSilentSenders } from "./noticeSilentSenders.js";
import { signOut } from "./signOut.js";

export async function workflowRoutes(app) {
  const { services } = app;
  services.jobs.add("notice silent senders", 5 * SECOND_MS, () =>
    noticeSilentSenders(services),
  );

  app.post(
    "/auth/sign-out",
    {
      schema: {
        summary: "End this sign-in",
        body: signOutRequest,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await signOut(services, request.owner, request.body);
      reply.code(204);
    },
  );
}
