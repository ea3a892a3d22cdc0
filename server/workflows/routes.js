import { signOutRequest } from "@webhook-inbox/contract/schemas/accounts";
import { noContent } from "@webhook-inbox/contract/schemas/common";
import { SECOND_MS } from "@webhook-inbox/contract/time";
import { deleteAccount } from "./deleteAccount.js";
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

  app.delete(
    "/me",
    {
      schema: {
        summary: "Delete the account and all that it holds",
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await deleteAccount(services, request.owner);
      reply.code(204);
    },
  );
}
