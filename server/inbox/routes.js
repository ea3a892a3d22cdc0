import {
  idParams,
  noContent,
  pageOf,
} from "@webhook-inbox/contract/schemas/common";
import {
  card,
  cardChange,
  cardCounts,
  cardDetail,
  cardQuery,
} from "@webhook-inbox/contract/schemas/notifications";
import {
  countUnread,
  deleteCard,
  listCards,
  markCard,
  readCard,
} from "./notifications.js";

export async function inboxRoutes(app) {
  const { services } = app;

  app.get(
    "/notifications",
    {
      schema: {
        summary: "List cards",
        querystring: cardQuery,
        response: { 200: pageOf(card) },
      },
    },
    ({ owner, query }) => listCards(services, owner.id, query),
  );

  app.get(
    "/notifications/counts",
    {
      schema: {
        summary: "Count unread and held cards",
        response: { 200: cardCounts },
      },
    },
    async ({ owner }) => ({
      unread: await countUnread(services, owner.id, "delivered"),
      held: await countUnread(services, owner.id, "held"),
    }),
  );

  app.get(
    "/notifications/:id",
    {
      schema: {
        summary: "Read a card",
        params: idParams,
        response: { 200: cardDetail },
      },
    },
    ({ owner, params }) => readCard(services, owner, params.id),
  );

  app.patch(
    "/notifications/:id",
    {
      schema: {
        summary: "Mark a card read or unread",
        params: idParams,
        body: cardChange,
        response: { 200: cardDetail },
      },
    },
    async ({ owner, params, body }) => {
      await markCard(services, owner.id, params.id, body.read);
      return readCard(services, owner, params.id);
    },
  );

  app.delete(
    "/notifications/:id",
    {
      schema: {
        summary: "Delete a card",
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ owner, params }, reply) => {
      await deleteCard(services, owner.id, params.id);
      reply.code(204);
    },
  );
}
