import stopAll from "~/lib/stopAll";
import onCardChanges from "~/network/onCardChanges";
import { clearAlerts, showAlert, updateAlerts } from "~/notifications/alerts";
import pushGateway from "~/notifications/pushGateway";
import tray from "~/notifications/tray";
import { useInbox } from "~/stores";

// Android drops updates that come faster than about five a second.
const UPDATE_INTERVAL_MS = 1000;

/**
 * Runs the system's notifications and badge; `open` gets the path of a tapped
 * one. Returns the function that stops it and takes them all away.
 */
export default function raiseAlerts(open) {
  return stopAll([
    pushGateway.onReceive(showAlert),
    onCardChanges(updateAlerts, UPDATE_INTERVAL_MS),
    tray.onTap(open),
    useInbox.subscribe(({ counts }, before) => {
      if (counts && counts !== before.counts) tray.setBadge(counts.unread);
    }),
    clearAlerts,
  ]);
}
