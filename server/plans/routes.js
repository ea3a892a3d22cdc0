import { user } from "@webhook-inbox/contract/schemas/accounts";
import { noContent } from "@webhook-inbox/contract/schemas/common";
import { offer, purchaseRequest } from "@webhook-inbox/contract/schemas/plans";
import { refusal } from "../platform/errors.js";
import { isDirectlyLocal } from "../platform/http/local.js";

export async function planRoutes(app) {
  const { billing, config, db } = app.services;

  // Local billing takes no money, so by default only this machine may use it.
  const billingFor = (request) =>
    config.billing ??
    (config.localOnly && isDirectlyLocal(request) ? "local" : "off");

  app.get(
    "/billing/products",
    {
      schema: { summary: "List the plans on offer", response: { 200: offer } },
    },
    (request) => ({ billing: billingFor(request), products: billing.products }),
  );

  app.post(
    "/billing/purchase",
    {
      schema: {
        summary: "Buy a plan",
        body: purchaseRequest,
        response: { 200: user },
      },
    },
    (request) => {
      if (billingFor(request) === "off") throw refusal("billing_off");
      return billing.purchase(request.owner, request.body.productId);
    },
  );

  app.post(
    "/billing/paywall-seen",
    {
      schema: {
        summary: "Clear paywallDue until a send is next refused",
        response: { 204: noContent },
      },
    },
    async ({ owner }, reply) => {
      await db("users").where({ id: owner.id }).update({ paywallDue: false });
      reply.code(204);
    },
  );
}
