import { labelled, prefixed, spoken, words } from "./wording.js";

const EVENT_BY_STATE = new Map([
  ["ready", "deploy_created"],
  ["error", "deploy_failed"],
]);

function describeDeploy(deploy, header) {
  const event =
    header ??
    EVENT_BY_STATE.get(deploy.state) ??
    prefixed("deploy_", deploy.state);
  return {
    // Netlify calls a deploy "created" once it is live.
    what: event === "deploy_created" ? "Deploy succeeded" : spoken(event),
    subject: words(deploy.name, prefixed("on ", deploy.branch)),
    lines: [
      deploy.error_message,
      deploy.title,
      labelled("State", spoken(deploy.state)),
      labelled("Context", deploy.context),
      prefixed("By ", deploy.committer),
    ],
    links: [
      deploy.state === "ready" && deploy.deploy_ssl_url,
      deploy.admin_url && prefixed(`${deploy.admin_url}/deploys/`, deploy.id),
      deploy.url,
    ],
    event,
  };
}

function describeSubmission({
  number,
  form_name,
  human_fields,
  data,
  site_url,
}) {
  return {
    what: words("Form submission", prefixed("#", number)),
    subject: form_name,
    lines: Object.entries(human_fields ?? data).map(([name, value]) =>
      labelled(name, value),
    ),
    links: [site_url],
    event: "submission_created",
  };
}

export const netlify = {
  recognises: (payload, headers) =>
    "x-netlify-event" in headers ||
    ["site_id", "build_id", "state"].every((name) => name in payload),
  describe: (payload, headers) =>
    payload.form_name
      ? describeSubmission(payload)
      : describeDeploy(payload, headers["x-netlify-event"]),
};
