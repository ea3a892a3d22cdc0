import { SECOND_MS } from "@webhook-inbox/contract/time";

export const HOST_CHECKS_AT_ONCE = 2;
export const HOST_CHECKS_A_SECOND = 5;

function add(counts, host, amount) {
  const count = (counts.get(host) ?? 0) + amount;
  if (count > 0) counts.set(host, count);
  else counts.delete(host);
}

/** Keeps this process's scheduled checks from crowding any one host. */
export function createHostPacing({ clock, config }) {
  const running = new Map();
  const started = new Map();
  let second;

  const isBusy = (host) =>
    config.rateLimits &&
    (running.get(host) >= HOST_CHECKS_AT_ONCE ||
      started.get(host) >= HOST_CHECKS_A_SECOND);

  return {
    busyHosts() {
      const thisSecond = Math.floor(clock.now() / SECOND_MS);
      if (thisSecond !== second) started.clear();
      second = thisSecond;
      return [...running.keys(), ...started.keys()].filter(isBusy);
    },

    /** Whether a check may start now. If so, `leave` must follow it. */
    enter(host) {
      if (isBusy(host)) return false;
      add(running, host, 1);
      add(started, host, 1);
      return true;
    },

    leave: (host) => add(running, host, -1),
  };
}
