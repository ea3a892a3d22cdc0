import { EVENTS } from "@webhook-inbox/contract/events";

import stopAll from "~/lib/stopAll";
import { liveEvents } from "~/network/liveSocket";
import onCardChanges from "~/network/onCardChanges";
import {
  changeCards,
  onBackOnline,
  refreshCounts,
  refreshInbox,
} from "~/stores";

const REDRAW_INTERVAL_MS = 250;
const RECOUNT_INTERVAL_MS = 1000;

/** Keeps the inbox store in step with the server. Returns the function that stops it. */
export default function followInbox() {
  refreshInbox();
  return stopAll([
    onCardChanges(changeCards, REDRAW_INTERVAL_MS),
    onCardChanges(refreshCounts, RECOUNT_INTERVAL_MS),
    liveEvents.on(EVENTS.inboxChanged, refreshInbox),
    liveEvents.on(EVENTS.ready, refreshInbox),
    onBackOnline(refreshInbox),
  ]);
}
