/** Between server parts only: something is due for the device in `data`. */
const DEVICE_WANTED = "device.wanted";

export const keyOf = ({ userId, deviceToken }) => `${userId} ${deviceToken}`;

/**
 * The server's PushGateway, over the app's own socket. A device is `{userId,
 * deviceToken}`, and has a link (live/link.js) for each open app or tab.
 */
export function createSocketRelay(events) {
  const connected = new Map();
  let announce = () => {};

  return {
    register(device, link) {
      const key = keyOf(device);
      if (!connected.has(key)) {
        const stopListening = events.subscribe(
          device.userId,
          ({ type, data }) => {
            if (
              type === DEVICE_WANTED &&
              data.deviceToken === device.deviceToken
            )
              announce(device);
          },
        );
        connected.set(key, { links: new Set(), stopListening });
      }
      connected.get(key).links.add(link);
      announce(device, { hasReturned: true });
    },

    unregister(device, link) {
      const { links, stopListening } = connected.get(keyOf(device));
      links.delete(link);
      if (links.size > 0) return;
      stopListening();
      connected.delete(keyOf(device));
    },

    /** `handler(device, {hasReturned})` runs in the process that can send to it. */
    onReachable(handler) {
      announce = handler;
    },

    wake({ userId, deviceToken }) {
      if (events.isHeard(userId))
        events.publish(userId, DEVICE_WANTED, { deviceToken });
    },

    reaches: (device) => connected.has(keyOf(device)),

    /** Gives "sent", "failed", "refused", or "away", which is no attempt. */
    send(device, alert) {
      const links = [...(connected.get(keyOf(device))?.links ?? [])];
      return Promise.any(links.map((link) => link.alert(alert))).then(
        () => "sent",
        () => (links.some((link) => link.isOpen()) ? "failed" : "away"),
      );
    },
  };
}
