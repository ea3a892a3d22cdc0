import { firstOf, labelled, prefixed, spoken, words } from "./wording.js";

const nameOf = (thing) => firstOf(thing, ["title", "summary", "name"]);

function describeEvent({ event_type: type, data, agent }) {
  const [resource, ...action] = type.split(".");
  // Notes, responders and status updates point at their incident.
  const item = data.incident ?? data;
  return {
    what: words(
      spoken(resource),
      prefixed("#", item.number),
      spoken(action.join(" ")),
    ),
    subject: nameOf(item),
    place: nameOf(item.service),
    lines: [
      firstOf(data, ["content", "message"]),
      labelled("Urgency", item.urgency),
      labelled("Priority", nameOf(item.priority)),
      labelled("Assigned to", item.assignees?.map(nameOf)),
      labelled("Responder", nameOf(data.user)),
      prefixed("By ", nameOf(agent)),
    ],
    links: [item.html_url],
    event: type,
  };
}

const incidentIn = (message) => message?.incident ?? message?.data?.incident;

/** A message of webhook versions 1 and 2, as the version 3 event it would be. */
function upgrade(message) {
  const incident = incidentIn(message);
  return {
    event_type: (message.event ?? message.type).replace(/e?$/, "ed"),
    agent: message.log_entries?.[0]?.agent ?? incident.resolved_by_user,
    data: {
      ...incident,
      number: incident.incident_number,
      title:
        incident.title ??
        firstOf(incident.trigger_summary_data, ["subject", "description"]),
      assignees: incident.assignments?.map(({ assignee }) => assignee) ?? [
        incident.assigned_to_user,
      ],
    },
  };
}

function describeBatch(messages) {
  const [first, ...others] = messages.map(upgrade).map(describeEvent);
  const more = others.map(({ what, subject }) =>
    labelled(`Also ${what}`, subject),
  );
  return { ...first, lines: [...first.lines, ...more] };
}

export const pagerduty = {
  recognises: ({ event, messages }) =>
    Boolean(
      (event?.event_type && event.resource_type) || incidentIn(messages?.[0]),
    ),
  deliveryId: ({ event, messages }) => (event ?? messages[0]).id,
  describe: ({ event, messages }) =>
    event ? describeEvent(event) : describeBatch(messages),
};
