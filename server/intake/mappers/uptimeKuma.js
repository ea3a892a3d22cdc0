import { eventName, firstLine, labelled } from "./wording.js";

/** By the number in `heartbeat.status`. */
const STATES = ["down", "up", "pending", "maintenance"];

export const uptimeKuma = {
  recognises: (payload) =>
    ["heartbeat", "monitor", "msg"].every((name) => name in payload),
  describe({ heartbeat, monitor, msg }) {
    const state = STATES[heartbeat?.status];
    // Tests and certificate warnings come with a message alone.
    if (!state || !monitor) {
      return {
        what: "Uptime Kuma",
        subject: firstLine(msg),
        lines: [msg],
        event: "notice",
      };
    }
    return {
      what: state,
      subject: monitor.pathName ?? monitor.name,
      lines: [heartbeat.msg || msg, labelled("Host", monitor.hostname)],
      links: [monitor.url],
      event: eventName("monitor", state),
    };
  },
};
