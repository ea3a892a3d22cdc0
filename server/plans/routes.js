import { user as userSchema } from "@webhook-inbox/contract/schemas/accounts";
import { input, oneOf } from "@webhook-inbox/contract/schemas/common";
import moment from "moment-timezone";
import { refusal } from "../platform/errors.js";
import { grantPlan } from "./grant.js";

const PRODUCTS = {
  send_monthly: { plan: "send", months: 1 },
  send_yearly: { plan: "send", months: 12 },
  watch_monthly: { plan: "watch", months: 1 },
  watch_yearly: { plan: "watch", months: 12 },
};
const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

/** Local billing takes no money, so by default only this machine may use it. */
function isBillingOn(config, request) {
  if (config.billing) return config.billing === "local";
  return (
    config.localOnly &&
    !Object.keys(request.headers).some((name) => PROXY_HEADER.test(name))
  );
}

export async function planRoutes(app) {
  const { services } = app;

  app.post(
    "/billing/purchase",
    {
      schema: {
        summary: "Buy a plan",
        body: input({ productId: oneOf(Object.keys(PRODUCTS)) }, ["productId"]),
        response: { 200: userSchema },
      },
    },
    async (request) => {
      if (!isBillingOn(services.config, request)) throw refusal("billing_off");
      const { plan, months } = PRODUCTS[request.body.productId];
      const planExpiresAt = moment
        .utc(services.clock.now())
        .add(months, "months")
        .valueOf();
      return grantPlan(services, request.owner.id, { plan, planExpiresAt });
    },
  );
}
