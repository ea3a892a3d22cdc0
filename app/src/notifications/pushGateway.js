import { EVENTS } from "@webhook-inbox/contract/events";

import api from "~/network/api";
import { liveEvents } from "~/network/liveSocket";

import permission from "./permission";
import thisDevice from "./thisDevice";

const UNREGISTER_TIMEOUT_MS = 3000;

let registeredToken;

/** How alerts reach this device. No vendor is involved: they come over /live. */
export default {
  /** Makes this device a destination, or renews what the server knows of it. */
  async register(deviceToken) {
    registeredToken = deviceToken;
    const allowed = (await permission.read()) === "granted";
    await api.post("/destinations", { ...thisDevice, deviceToken, allowed });
  },

  /** The server drops the device's token and its sign-in in one step. */
  async unregister() {
    await api.post(
      "/auth/sign-out",
      { deviceToken: registeredToken },
      { timeout: UNREGISTER_TIMEOUT_MS },
    );
  },

  /** Returns the function that stops listening. */
  onReceive(handler) {
    return liveEvents.on(EVENTS.alert, (alert, reply) =>
      handler(alert).then(
        () => reply(EVENTS.ack, { id: alert.id }),
        // Left unanswered, it is retried, and at last shown as failed.
        () => {},
      ),
    );
  },
};
