import { isObject } from "../body/json.js";
import { describePush, shortSha } from "./git.js";
import {
  eventName,
  firstLine,
  firstOf,
  labelled,
  outcomeOf,
  prefixed,
  spoken,
  words,
} from "./wording.js";

const ENVELOPE = [
  "repository",
  "sender",
  "organization",
  "installation",
  "enterprise",
  "changes",
  "inputs",
];
const NAME_FIELDS = [
  "title",
  "summary",
  "full_name",
  "name",
  "login",
  "environment",
  "head_ref",
  "note",
];

const nameOf = (thing) => firstOf(thing, NAME_FIELDS);
const onBranch = (name, branch) => words(name, prefixed("on ", branch));

function threadAction({ action, comment, review, thread, pull_request }) {
  if (comment)
    return action === "created" ? "commented on" : words("comment", action);
  if (review && action === "submitted") {
    return review.state === "commented"
      ? "reviewed"
      : words("review,", spoken(review.state));
  }
  if (action === "closed" && pull_request?.merged) return "merged";
  if (action === "synchronize") return "updated";
  return words(review && "review", thread && "review thread", spoken(action));
}

/** Anything that happens to an issue, a pull request or a discussion. */
function describeThread(payload) {
  const { action, issue, pull_request, discussion } = payload;
  const item = pull_request ?? issue ?? discussion;
  const isPull = pull_request ?? issue?.pull_request;
  const noun = isPull ? "Pull request" : issue ? "Issue" : "Discussion";
  const remark = payload.comment ?? payload.review ?? payload.answer;
  const isNew = action === "opened" || action === "created";
  return {
    what: words(noun, prefixed("#", item.number), threadAction(payload)),
    subject: item.title,
    lines: [
      remark ? remark.body : isNew && item.body,
      labelled("Label", nameOf(payload.label)),
      labelled("Milestone", nameOf(payload.milestone)),
      labelled("Assignee", nameOf(payload.assignee)),
      labelled(
        "Reviewer",
        nameOf(payload.requested_reviewer ?? payload.requested_team),
      ),
    ],
    links: [remark?.html_url, item.html_url],
  };
}

const describeRun = (noun) => (payload, event) => {
  const run = payload[event];
  const failedSteps = run.steps?.filter(
    (step) => step.conclusion === "failure",
  );
  const name = words(
    run.name || nameOf(payload.workflow ?? run.app),
    prefixed("in ", run.workflow_name),
  );
  return {
    what: words(noun, outcomeOf(run.conclusion ?? run.status)),
    subject: onBranch(name, run.head_branch ?? run.check_suite?.head_branch),
    lines: [
      run.display_title ?? firstLine(run.head_commit?.message),
      run.output?.title,
      run.output?.summary,
      labelled("Failed at", failedSteps?.map(nameOf)),
    ],
    links: [run.html_url],
  };
};

const describeRef =
  (outcome) =>
  ({ ref_type, ref }) => ({
    what: words(ref_type, outcome),
    subject: ref,
  });

/** Dependabot, code scanning, secret scanning and their like. */
function describeAlert({ alert, action }, event) {
  const finding = alert.security_advisory ?? alert.rule ?? alert;
  return {
    what: words(spoken(event), prefixed("#", alert.number), spoken(action)),
    subject: firstOf(finding, [
      "summary",
      "description",
      "secret_type_display_name",
      "secret_type",
      "affected_package_name",
    ]),
    lines: [
      labelled("Severity", finding.severity),
      labelled("Package", alert.dependency?.package?.name),
    ],
    links: [alert.html_url],
  };
}

/** An event is about the object named like it, or else the first of its own. */
function describeOther(payload, event) {
  const own = Object.keys(payload).filter(
    (key) => !ENVELOPE.includes(key) && isObject(payload[key]),
  );
  const main = own.includes(event) ? event : (own[0] ?? event);
  const thing = payload[main];
  return {
    what: words(spoken(event), outcomeOf(payload.action ?? payload.status)),
    subject:
      nameOf(thing) ??
      nameOf(thing?.account ?? thing?.sponsor ?? thing?.user) ??
      firstOf(payload, ["workflow", "environment", "ref", "branch"]),
    lines: [
      firstOf(thing, ["body", "description"]),
      ...own
        .filter((key) => key !== main)
        .map((key) => labelled(spoken(key), nameOf(payload[key]))),
      labelled("Changed", Object.keys(payload.changes ?? {}).map(spoken)),
    ],
    links: [thing?.html_url],
  };
}

const EVENTS = new Map(
  Object.entries({
    push: (push) => ({
      ...describePush(push),
      links: [!push.deleted && push.compare],
    }),
    create: describeRef("created"),
    delete: describeRef("deleted"),
    workflow_run: describeRun("Workflow"),
    workflow_job: describeRun("Job"),
    check_run: describeRun("Check"),
    check_suite: describeRun("Check suite"),
    ping: ({ zen, hook }) => ({
      what: "Webhook connected",
      lines: [labelled("GitHub's ping", zen), labelled("Events", hook?.events)],
    }),
    release: ({ action, release }) => ({
      what: words("Release", action),
      subject: release.tag_name,
      lines: [release.name, release.body],
      links: [release.html_url],
    }),
    deployment_status: ({ deployment, deployment_status: status }) => ({
      what: words("Deployment", outcomeOf(status.state)),
      subject: words(deployment.ref, prefixed("to ", deployment.environment)),
      lines: [status.description],
      links: [status.log_url, status.target_url, status.environment_url],
    }),
    status: ({ state, context, sha, description, commit, target_url }) => ({
      what: words("Status check", outcomeOf(state)),
      subject: onBranch(context, shortSha(sha)),
      lines: [description, firstLine(commit?.commit?.message)],
      links: [target_url, commit?.html_url],
    }),
    commit_comment: ({ comment }) => ({
      what: "Commit commented on",
      subject: shortSha(comment.commit_id),
      lines: [comment.body],
      links: [comment.html_url],
    }),
    page_build: ({ build }) => ({
      what: words("Pages site", outcomeOf(build.status)),
      lines: [build.error?.message],
    }),
    gollum: ({ pages }) => ({
      what: words("Wiki page", pages[0].action),
      subject: pages.map(nameOf).join(", "),
      links: [pages[0].html_url],
    }),
    star: ({ action }) => ({
      what: action === "deleted" ? "Star removed" : "Starred",
    }),
    // GitHub's older name for a star.
    watch: () => ({ what: "Starred" }),
    fork: ({ forkee }) => ({
      what: "Forked",
      subject: nameOf(forkee),
      links: [forkee.html_url],
    }),
    public: () => ({ what: "Repository made public" }),
  }),
);

function describerFor(event, payload) {
  if (EVENTS.has(event)) return EVENTS.get(event);
  if (payload.pull_request ?? payload.issue ?? payload.discussion)
    return describeThread;
  return payload.alert ? describeAlert : describeOther;
}

export const github = {
  recognises: (payload, headers) => "x-github-event" in headers,
  describe(payload, headers) {
    const event = headers["x-github-event"];
    const { repository, organization, sender } = payload;
    const {
      lines = [],
      links = [],
      ...title
    } = describerFor(event, payload)(payload, event);
    return {
      ...title,
      place: nameOf(repository ?? organization),
      lines: [...lines, prefixed("By ", sender?.login)],
      links: [...links, repository?.html_url],
      event: eventName(event, payload.action),
    };
  },
};
