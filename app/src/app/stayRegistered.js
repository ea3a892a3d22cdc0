import { EVENTS } from "@webhook-inbox/contract/events";

import onForeground from "~/lib/onForeground";
import stopAll from "~/lib/stopAll";
import { liveEvents } from "~/network/liveSocket";
import pushGateway from "~/notifications/pushGateway";
import {
  checkAlertPermission,
  showFailure,
  useAlertPermission,
  useDevice,
} from "~/stores";

/**
 * Keeps the server told of this device and whether it may alert. Returns the
 * function that stops it.
 */
export default function stayRegistered() {
  let reported = null;

  function register() {
    const { status } = useAlertPermission.getState();
    if (status === reported) return;
    reported = status;
    pushGateway.register(useDevice.getState().deviceToken).catch((error) => {
      reported = null;
      // Such as too many destinations. Other failures pass with the next try.
      if (error.code === "invalid") showFailure(error);
    });
  }

  const stop = stopAll([
    useAlertPermission.subscribe(register),
    liveEvents.on(EVENTS.ready, register),
    onForeground(checkAlertPermission),
  ]);
  checkAlertPermission();
  return stop;
}
