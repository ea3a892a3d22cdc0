import { useSyncExternalStore } from "react";

const TICK_MS = 20_000;

const listeners = new Set();
let timer;

function subscribe(listener) {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach((tell) => tell()), TICK_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/**
 * Keeps a string that depends on the time of day fresh. All callers share one
 * timer, and each renders again only when its own string changes.
 */
export default function useClock(describe) {
  return useSyncExternalStore(subscribe, describe);
}
