import { createSocketRelay } from "./socketRelay.js";

/**
 * The PushGateway stand-in, for tests and --demo: pass it as the service `push`.
 * It reaches every device, keeps each `{userId, deviceToken, alert, outcome}` in
 * `calls`, and answers as told. Open apps still get the alerts that it "sent".
 */
export function createRecordingPush() {
  // Devices are woken directly, so the relay has no events to listen for.
  const relay = createSocketRelay({ subscribe: () => () => {} });
  const calls = [];
  let outcome = "sent";
  let announce;

  return {
    calls,
    /** Takes "sent", "failed" or "refused". */
    answerWith(next) {
      outcome = next;
    },

    register: relay.register,
    unregister: relay.unregister,
    onReachable(handler) {
      announce = handler;
    },
    wake: (device) => announce(device),
    reaches: () => true,
    async send(device, alert) {
      calls.push({ ...device, alert, outcome });
      if (outcome === "sent") relay.send(device, alert);
      return outcome;
    },
  };
}
