import { EVENTS } from "@webhook-inbox/contract/events";

import billing from "~/billing";
import stopAll from "~/lib/stopAll";
import api, { apiEvents } from "~/network/api";
import { liveEvents } from "~/network/liveSocket";

/**
 * Opens the Paywall when the owner or one of their senders meets a limit.
 * Returns the function that stops it.
 */
export default function offerPlans(openPaywall) {
  // Senders get one interruption for each start, or a loop would hold the app.
  let mayInterrupt = true;

  async function openIfDue() {
    const { paywallDue } = await billing.currentEntitlement();
    if (!paywallDue || !mayInterrupt) return;
    mayInterrupt = false;
    openPaywall();
    await api.post("/billing/paywall-seen");
  }
  // After a failure it is still due, and the next look finds that.
  const look = () => openIfDue().catch(() => {});

  look();
  return stopAll([
    apiEvents.on("planLimit", openPaywall),
    liveEvents.on(EVENTS.ready, look),
    liveEvents.on(EVENTS.userChanged, look),
    () => (mayInterrupt = false),
  ]);
}
