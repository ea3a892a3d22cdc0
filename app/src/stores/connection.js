import { create } from "zustand";

import api, { apiEvents } from "~/network/api";

/** `online` is whether the last attempt to reach the server worked. */
export const useConnection = create(() => ({ online: true }));

export function setOnline(online) {
  useConnection.setState({ online });
}

/** Any request updates `online`; this is the cheapest one. */
export function probeServer() {
  return api.get("/health").catch(() => {});
}

/** Returns the function that stops listening. */
export function onBackOnline(handler) {
  return useConnection.subscribe(({ online }, before) => {
    if (online && !before.online) handler();
  });
}

apiEvents.on("contact", setOnline);
