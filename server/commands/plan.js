import { PLANS } from "@webhook-inbox/contract/enums";
import { normaliseEmail } from "../accounts/users.js";
import { grantPlan } from "../plans/grant.js";
import { StartError } from "../platform/errors.js";
import { closeServices, openServices } from "../services.js";
import { readInstalledConfig } from "./installed.js";

export default async function givePlan(typedEmail, typedPlan) {
  const email = normaliseEmail(typedEmail);
  const plan = typedPlan.toLowerCase();
  if (!PLANS.includes(plan))
    throw new StartError(`PLAN must be one of ${PLANS.join(", ")}.`);

  const services = await openServices(readInstalledConfig(), console);
  try {
    const user = await services.db("users").where({ email }).first();
    if (!user)
      throw new StartError(`${email} has no account. Sign in with it first.`);
    await grantPlan(services, user.id, { plan, planExpiresAt: null });
    services.print(`${email} now has the ${plan} plan.`);
  } finally {
    await closeServices(services);
  }
}
