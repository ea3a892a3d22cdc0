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

const PAST_TENSE = new Map(
  Object.entries({
    open: "opened",
    reopen: "reopened",
    close: "closed",
    create: "created",
    update: "updated",
    delete: "deleted",
    merge: "merged",
    approval: "approved",
    unapproval: "unapproved",
    award: "added",
    revoke: "removed",
  }),
);

const pastTense = (action) => PAST_TENSE.get(action) ?? spoken(action);
const homeOf = ({ project, repository }) =>
  project?.web_url ?? repository?.homepage;
const pageOf = (payload, section, id) =>
  homeOf(payload) && prefixed(`${homeOf(payload)}/-/${section}/`, id);

/** "merge request !3" or "issue #7", as GitLab writes them. */
const numbered = (kind, { iid }) =>
  words(spoken(kind), prefixed(kind === "merge_request" ? "!" : "#", iid));

/** What a comment or an emoji was left on. */
function targetOf(payload) {
  const kind = ["merge_request", "issue", "work_item", "snippet"].find(
    (name) => payload[name],
  );
  if (kind)
    return { name: numbered(kind, payload[kind]), title: payload[kind].title };
  const { commit } = payload;
  return commit
    ? {
        name: words("commit", shortSha(commit.id)),
        title: firstLine(commit.message),
      }
    : {
        name: firstOf(payload.object_attributes, [
          "noteable_type",
          "awardable_type",
        ])
          ?.split("::")
          .at(-1),
      };
}

const describeRefChange = (push) => ({
  ...describePush(push),
  links: [pageOf(push, "commits", push.checkout_sha)],
});

/** Issues, merge requests, wiki pages and any kind shaped like them. */
function describeItem(payload, item, kind) {
  const action =
    item.action ??
    payload.action ??
    firstOf(item, ["state", "status", "event"]);
  const isUpdate = action === "update";
  const changed = Object.keys((isUpdate && payload.changes) || {}).filter(
    (name) => !/_(?:at|id)$/.test(name),
  );
  return {
    what: words(numbered(kind, item), pastTense(action)),
    subject: firstOf(item, ["title", "name", "user_name", "username"]),
    lines: [
      item.description,
      item.message,
      labelled("Tag", item.tag),
      labelled(
        "Branch",
        item.source_branch &&
          words(item.source_branch, "→", item.target_branch),
      ),
      labelled(
        "Assigned to",
        payload.assignees?.map(({ name }) => name),
      ),
      labelled("Severity", item.severity !== "unknown" && item.severity),
      labelled("Access", firstOf(item, ["group_access", "access_level"])),
      labelled("Changed", changed.map(spoken)),
    ],
  };
}

const describeExpiry = (payload, token, kind) => ({
  what: `${spoken(kind)} expiring`,
  subject: token.name,
  lines: [labelled("Expires", token.expires_at)],
});

const KINDS = new Map(
  Object.entries({
    push: describeRefChange,
    tag_push: describeRefChange,
    note(payload, { note, action }) {
      const { name, title } = targetOf(payload);
      return {
        what: words(
          name,
          action === "update" ? "comment edited" : "commented on",
        ),
        subject: title,
        lines: [note],
      };
    },
    emoji(payload, emoji) {
      const { name, title } = targetOf(payload);
      return {
        what: words(
          "Emoji",
          emoji.name,
          pastTense(payload.event_type),
          prefixed("on ", name),
        ),
        subject: title,
        links: [emoji.awarded_on_url],
      };
    },
    pipeline(payload, pipeline) {
      const failed = payload.builds?.filter(
        ({ status }) => status === "failed",
      );
      return {
        what: words("Pipeline", outcomeOf(pipeline.status)),
        subject: pipeline.ref,
        lines: [
          pipeline.name,
          firstLine(payload.commit?.message),
          labelled(
            "Failed jobs",
            failed?.map(({ name }) => name),
          ),
        ],
        links: [pipeline.url, pageOf(payload, "pipelines", pipeline.id)],
      };
    },
    build: (job) => ({
      what: words("Job", outcomeOf(job.build_status)),
      subject: words(job.build_name, prefixed("on ", job.ref)),
      lines: [
        firstLine(job.commit?.message),
        labelled("Stage", job.build_stage),
        // GitLab fills in a reason for jobs that have not failed, too.
        job.build_status === "failed" &&
          labelled("Reason", spoken(job.build_failure_reason)),
      ],
      links: [pageOf(job, "jobs", job.build_id)],
    }),
    deployment: (deployment) => ({
      what: words("Deployment", outcomeOf(deployment.status)),
      subject: words(deployment.ref, prefixed("to ", deployment.environment)),
      lines: [deployment.commit_title],
      links: [deployment.deployable_url],
    }),
    feature_flag: (payload, flag) => ({
      what: `Feature flag ${flag.active ? "activated" : "deactivated"}`,
      subject: flag.name,
      lines: [flag.description],
    }),
    access_token: describeExpiry,
    deploy_token: describeExpiry,
  }),
);

export const gitlab = {
  recognises: (payload, headers) =>
    "x-gitlab-event" in headers ||
    Boolean(payload.object_kind && homeOf(payload)),
  describe(payload) {
    // Group and system hooks are flat, and have only an event name.
    const kind = payload.object_kind ?? payload.event_name;
    const item = payload.object_attributes ?? payload;
    const {
      lines = [],
      links = [],
      ...title
    } = (KINDS.get(kind) ?? describeItem)(payload, item, kind);
    return {
      ...title,
      place:
        firstOf(payload.project, ["path_with_namespace", "name"]) ??
        firstOf(payload.group ?? payload, ["project_name", "group_name"]) ??
        payload.repository?.name,
      lines: [
        ...lines,
        prefixed(
          "By ",
          payload.user?.name ?? (payload.ref && payload.user_name),
        ),
      ],
      links: [...links, item.url, homeOf(payload)],
      event: eventName(
        kind,
        firstOf(item, ["action", "status", "build_status"]) ?? payload.action,
      ),
    };
  },
};
