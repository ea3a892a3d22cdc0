import { alertmanager, describeAlertGroup } from "./alertmanager.js";
import { eventName, joined, spoken, words } from "./wording.js";

// Grafana's default message only repeats the alerts, in Markdown.
const DEFAULT_MESSAGE = /^\s*\*\*(?:Firing|Resolved)\*\*/;

function describeUnified(group) {
  const card = describeAlertGroup(group);
  const message = words(group.message);
  return DEFAULT_MESSAGE.test(message)
    ? card
    : { ...card, lines: [message, ...card.lines] };
}

/** Dashboard alerts, which Grafana 11 removed. */
function describeLegacy({ state, ruleName, ruleUrl, message, evalMatches }) {
  return {
    what: state === "ok" ? "OK" : spoken(state),
    subject: ruleName,
    lines: [
      message,
      ...(evalMatches ?? []).map(({ metric, value }) =>
        joined([metric, value], ": "),
      ),
    ],
    links: [ruleUrl],
    event: eventName("alert", state),
  };
}

const isLegacy = (payload) => "ruleName" in payload && "state" in payload;

export const grafana = {
  recognises: (payload) =>
    isLegacy(payload) ||
    ("orgId" in payload && alertmanager.recognises(payload)),
  describe: (payload) =>
    isLegacy(payload) ? describeLegacy(payload) : describeUnified(payload),
};
