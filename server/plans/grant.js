import { EVENTS } from "@webhook-inbox/contract/events";
import { changeSetup } from "../platform/database/transactions.js";
import { presentUser } from "./entitlement.js";

/** Stores `{plan, planExpiresAt}` and gives the user as answers show them. */
export function grantPlan(services, userId, entitlement) {
  const change = { ...entitlement, paywallDue: false };
  return changeSetup(
    services,
    userId,
    EVENTS.userChanged,
    async (trx, user) => {
      await trx("users").where({ id: userId }).update(change);
      return presentUser({ ...user, ...change }, services.clock.now());
    },
  );
}
