import { TITLE_MAX_CHARS } from "@webhook-inbox/contract/limits";

import { cutText } from "../../policy/text.js";
import { webLink } from "./links.js";

const TRACKED_ITEMS = 1000;
const LISTED_CHANGES = 20;

/** The reading of Statuspage's status, summary or incidents JSON; else null. */
export function readStatuspage(document) {
  const description = document?.status?.description;
  const hasStatus = typeof description === "string";
  const isStatuspage = document?.page?.name
    ? hasStatus || document.incidents
    : hasStatus && document.status.indicator;
  if (!isStatuspage) return null;
  const incidents = statusesOf(document.incidents).filter(
    ({ status }) => status !== "resolved" && status !== "postmortem",
  );
  return {
    value: hasStatus
      ? label(description)
      : `Open incidents: ${incidents.length}`,
    state: {
      name: label(document.page?.name) || "Status",
      url: webLink(document.page?.url),
      components: statusesOf(document.components),
      incidents,
    },
  };
}

export function compareStatuspage(baseline, { value, state }) {
  const open = new Set(state.incidents.map(({ id }) => id));
  const ended = (baseline.state.incidents ?? []).filter(
    ({ id }) => !open.has(id),
  );
  const lines = [
    ...(baseline.value === value ? [] : [`${baseline.value} → ${value}`]),
    ...changesOf(baseline.state.incidents, state.incidents),
    ...ended.map(({ name, status }) => `${name}: ${status} → resolved`),
    ...changesOf(baseline.state.components, state.components),
  ];
  if (lines.length === 0) return { changed: false, message: null };
  const body = lines.slice(0, LISTED_CHANGES).join("\n");
  return {
    changed: true,
    message: { title: `${state.name}: ${value}`, body, url: state.url },
    diff: [{ op: "same", text: body }],
  };
}

function changesOf(before = [], after) {
  const statusById = new Map(before.map(({ id, status }) => [id, status]));
  return after.flatMap(({ id, name, status }) => {
    const was = statusById.get(id);
    if (status === (was ?? "operational")) return [];
    return was ? `${name}: ${was} → ${status}` : `${name}: ${status}`;
  });
}

function statusesOf(items) {
  return (Array.isArray(items) ? items : [])
    .slice(0, TRACKED_ITEMS)
    .map((item) => ({
      id: label(item?.id) || label(item?.name),
      name: label(item?.name),
      status: label(item?.status).replaceAll("_", " "),
    }));
}

function label(text) {
  return typeof text === "string" ? cutText(text, TITLE_MAX_CHARS) : "";
}
