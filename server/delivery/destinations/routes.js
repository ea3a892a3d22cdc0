import {
  idParams,
  noContent,
  pageOf,
  pageQuery,
} from "@webhook-inbox/contract/schemas/common";
import {
  addedDestination,
  destination,
  destinationChange,
  destinationCode,
  newDestination,
  testResult,
} from "@webhook-inbox/contract/schemas/destinations";
import { HOUR_MS, MINUTE_MS } from "@webhook-inbox/contract/time";
import { readPage } from "../../platform/database/pages.js";
import { addDestination } from "./add.js";
import { confirmDestination, mailConfirmationCode } from "./confirm.js";
import {
  editDestination,
  findDestination,
  removeDestination,
} from "./manage.js";
import { sendTest } from "./sendTest.js";
import { presentDestination } from "./state.js";

const perOwner = (limit) => ({
  rateLimit: {
    hook: "preHandler",
    keyGenerator: ({ owner }) => owner.id,
    ...limit,
  },
});
const TEST_LIMIT = perOwner({ max: 20, timeWindow: MINUTE_MS });
// Each new address is mailed a code, and it may be a stranger's.
const NEW_EMAIL_LIMIT = perOwner({
  max: 20,
  timeWindow: HOUR_MS,
  allowList: ({ body }) => body.kind !== "email",
});

const byId = (summary, response, body) => ({
  schema: { summary, params: idParams, response, ...(body && { body }) },
});

export async function destinationRoutes(app) {
  const { services } = app;
  const present = (row) => presentDestination(services, row);
  const find = ({ owner, params }) =>
    findDestination(services, owner.id, params.id);

  app.get(
    "/destinations",
    {
      schema: {
        summary: "List the destinations",
        querystring: pageQuery(),
        response: { 200: pageOf(destination) },
      },
    },
    ({ owner, query }) =>
      readPage(
        services.db("destinations").where({ userId: owner.id }),
        query,
        present,
      ),
  );

  app.post(
    "/destinations",
    {
      config: NEW_EMAIL_LIMIT,
      schema: {
        summary: "Add a destination, or renew a device's",
        body: newDestination,
        response: { 200: addedDestination },
      },
    },
    async ({ owner, body }) =>
      present(await addDestination(services, owner, body)),
  );

  app.get(
    "/destinations/:id",
    byId("Read a destination", { 200: destination }),
    async (request) => present(await find(request)),
  );

  app.patch(
    "/destinations/:id",
    byId(
      "Pause or resume a destination",
      { 200: destination },
      destinationChange,
    ),
    async ({ owner, params, body }) =>
      present(await editDestination(services, owner.id, params.id, body)),
  );

  app.delete(
    "/destinations/:id",
    byId("Remove a destination", { 204: noContent }),
    async ({ owner, params }, reply) => {
      await removeDestination(services, owner.id, params.id);
      reply.code(204);
    },
  );

  app.post(
    "/destinations/:id/test",
    { config: TEST_LIMIT, ...byId("Send a test", { 200: testResult }) },
    async (request) => sendTest(services, await find(request)),
  );

  app.post(
    "/destinations/:id/code",
    byId("Mail a new confirmation code", { 204: noContent }),
    async (request, reply) => {
      await mailConfirmationCode(services, request.owner, await find(request));
      reply.code(204);
    },
  );

  app.post(
    "/destinations/:id/confirm",
    byId("Confirm an email address", { 200: destination }, destinationCode),
    async (request) =>
      present(
        await confirmDestination(
          services,
          await find(request),
          request.body.code,
        ),
      ),
  );
}
