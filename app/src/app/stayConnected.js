import { EVENTS } from "@webhook-inbox/contract/events";

import onForeground from "~/lib/onForeground";
import stopAll from "~/lib/stopAll";
import { liveEvents, openLiveSocket } from "~/network/liveSocket";
import onNetworkChange from "~/network/onNetworkChange";
import { refreshServerData } from "~/network/serverCache";
import {
  lapseSession,
  onBackOnline,
  probeServer,
  setOnline,
  useDevice,
} from "~/stores";

/** Holds the live socket open. Returns the function that closes it. */
export default function stayConnected(token) {
  const { serverUrl, deviceToken } = useDevice.getState();
  const socket = openLiveSocket({
    serverUrl,
    hello: { token, deviceToken },
    // Requests may still work, as behind a proxy that refuses WebSockets.
    onDrop: probeServer,
    onSignedOut: lapseSession,
  });

  return stopAll([
    socket.close,
    liveEvents.on(EVENTS.ready, () => {
      setOnline(true);
      refreshServerData();
    }),
    onForeground(socket.check),
    onBackOnline(socket.check),
    onNetworkChange(() => {
      probeServer();
      socket.reconnect();
    }),
  ]);
}
