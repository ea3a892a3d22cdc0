import {
  eventName,
  firstOf,
  labelled,
  prefixed,
  spoken,
  words,
} from "./wording.js";

function environmentOf({ environment, tags }) {
  return environment ?? tags?.find?.((tag) => tag?.[0] === "environment")?.[1];
}

/** Issues and error events share these fields. */
function describeProblem(problem) {
  return {
    subject: firstOf(problem, ["title", "message", "name"]),
    lines: [
      problem.message !== problem.title && problem.message,
      prefixed("In ", problem.culprit),
      labelled("Level", problem.level),
      labelled("Project", problem.project?.name),
      labelled("Environment", environmentOf(problem)),
      labelled("Assigned to", problem.assignedTo?.name),
    ],
    links: [problem.web_url, problem.permalink],
  };
}

function describeResource(resource, { action, data }) {
  switch (resource) {
    case "event_alert":
      return { ...describeProblem(data.event), what: words("Alert", action) };
    case "metric_alert":
      return {
        subject: data.metric_alert?.alert_rule?.name ?? data.description_title,
        lines: [data.description_text],
        links: [data.web_url],
      };
    case "comment":
      return {
        subject: prefixed("issue ", data.issue_id),
        lines: [data.comment],
      };
    case "installation":
      return {
        subject: data.installation.app?.slug,
        place: data.installation.organization?.slug,
      };
    default:
      return describeProblem(data[resource] ?? data);
  }
}

/** The older "WebHooks" plugin, which sends no header of its own. */
function describePluginAlert(payload) {
  const problem = describeProblem({ ...payload, ...payload.event });
  return {
    what: "Alert triggered",
    subject: problem.subject ?? payload.message,
    place: payload.project_name,
    lines: [...problem.lines, labelled("Rule", payload.triggering_rules)],
    links: [payload.url],
    event: "event_alert.triggered",
  };
}

export const sentry = {
  recognises: (payload, headers) =>
    "sentry-hook-resource" in headers ||
    ["project_name", "culprit", "event"].every((name) => name in payload),
  deliveryId: (payload, headers) => headers["request-id"],
  describe(payload, headers) {
    const resource = headers["sentry-hook-resource"];
    if (payload.event) return describePluginAlert(payload);
    const { action, actor, data } = payload;
    const { lines = [], ...card } = describeResource(resource, payload);
    return {
      what: words(spoken(resource), spoken(action)),
      place:
        data.issue?.shortId ??
        data.project_slug ??
        prefixed("issue ", (data.event ?? data.error)?.issue_id),
      ...card,
      lines: [
        ...lines,
        labelled("Rule", data.triggered_rule),
        actor?.type === "user" && prefixed("By ", actor.name),
      ],
      event: eventName(resource, action),
    };
  },
};
