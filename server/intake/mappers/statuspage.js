import { eventName, labelled, spoken, words } from "./wording.js";

/** The page's address appears only in the unsubscribe link, beside a token. */
function pageAddress(meta) {
  return URL.canParse(meta?.unsubscribe)
    ? new URL("/", meta.unsubscribe)
    : null;
}

function describeIncident(incident) {
  const kind = incident.scheduled_for ? "maintenance" : "incident";
  return {
    what: words(kind, spoken(incident.status)),
    subject: incident.name,
    lines: [
      incident.incident_updates?.[0]?.body,
      labelled("Impact", incident.impact !== "none" && incident.impact),
      labelled(
        "Affects",
        incident.components?.map(({ name }) => name),
      ),
      labelled("Scheduled for", incident.scheduled_for),
    ],
    event: eventName(kind, incident.status),
  };
}

function describeComponent({ component, component_update: update }) {
  return {
    what: spoken(update.new_status),
    subject: component.name,
    lines: [labelled("Before", spoken(update.old_status))],
    event: eventName("component", update.new_status),
  };
}

export const statuspage = {
  recognises: ({ page, incident, component_update }) =>
    Boolean(page?.id && (incident ?? component_update)),
  describe(payload) {
    const { incident, meta, page } = payload;
    const card = incident
      ? describeIncident(incident)
      : describeComponent(payload);
    const address = pageAddress(meta);
    return {
      ...card,
      place: address?.hostname,
      lines: [...card.lines, labelled("Page status", page.status_description)],
      links: [incident?.shortlink, address?.href],
    };
  },
};
