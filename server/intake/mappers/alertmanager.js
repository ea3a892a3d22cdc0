import {
  capitalised,
  distinct,
  eventName,
  firstOf,
  joined,
  labelled,
  words,
} from "./wording.js";

/** More than a card's body can show. */
const ALERTS_LISTED = 100;
const SHOWN_APART = ["alertname", "severity"];
const PLACE_LABELS = ["instance", "host", "pod", "service", "job"];

const nameOf = (alert, group) =>
  alert.labels?.alertname ??
  group.commonLabels?.alertname ??
  group.groupLabels?.alertname ??
  alert.annotations?.summary;

const labelsOf = (labels) =>
  Object.entries(labels ?? {}).filter(
    ([name]) => !SHOWN_APART.includes(name) && !name.startsWith("__"),
  );

const asPairs = (entries) => entries.map((entry) => joined(entry, "="));

function describeAlert(alert, group) {
  const { annotations, labels, status = group.status } = alert;
  const isOneOfMany = group.alerts.length > 1;
  return [
    isOneOfMany &&
      words("•", joined([capitalised(status), nameOf(alert, group)], ": ")),
    ...distinct([
      annotations?.summary ?? group.commonAnnotations?.summary,
      firstOf(annotations, ["description", "message"]),
    ]),
    labelled("Severity", labels?.severity),
    labelled("Values", asPairs(Object.entries(alert.values ?? {}))),
    labelled("Labels", asPairs(labelsOf(labels))),
  ];
}

/** A group of alerts. Grafana sends the same, with more fields. */
export function describeAlertGroup(group) {
  const { alerts, status } = group;
  const listed = alerts.slice(0, ALERTS_LISTED);
  const total = alerts.length + (group.truncatedAlerts ?? 0);
  return {
    what: status,
    // Sorted and without a count, so that a group's repeats have one title.
    subject: distinct(alerts.map((alert) => nameOf(alert, group)))
      .sort()
      .join(", "),
    place: distinct([
      ...labelsOf(group.groupLabels).map(([, value]) => value),
      firstOf(group.commonLabels, PLACE_LABELS),
    ]).join(", "),
    lines: [
      total > 1 && `${total} alerts`,
      ...listed.flatMap((alert) => describeAlert(alert, group)),
    ],
    links: [alerts[0]?.panelURL, alerts[0]?.generatorURL, group.externalURL],
    event: eventName("alert", status),
  };
}

export const alertmanager = {
  recognises: ({ alerts, status }) =>
    Array.isArray(alerts) && ["firing", "resolved"].includes(status),
  describe: describeAlertGroup,
};
