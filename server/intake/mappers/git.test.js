// The code hosts: GitHub and GitLab.
import assert from "node:assert/strict";
import { test } from "node:test";
import { mapWebhook } from "./index.js";

const HOME = "https://example.org/org/site";
const ZEROS = "0".repeat(40);

const fromGitHub = (event, payload) =>
  mapWebhook(
    { ...payload, repository: { full_name: "org/site", html_url: HOME } },
    { "x-github-event": event },
  ).fields;

const fromGitLab = (kind, payload) =>
  mapWebhook(
    {
      ...payload,
      object_kind: kind,
      project: { path_with_namespace: "org/site", web_url: HOME },
    },
    {},
  ).fields;

const pull = { number: 4, title: "Fix" };

for (const [event, payload, title] of [
  [
    "push",
    { ref: "refs/heads/a/b", commits: [{ message: "x" }], forced: true },
    "1 commit force-pushed: a/b",
  ],
  ["push", { ref: "refs/tags/v1", after: ZEROS }, "Tag deleted: v1"],
  [
    "pull_request",
    { action: "closed", pull_request: { ...pull, merged: true } },
    "Pull request #4 merged: Fix",
  ],
  [
    "pull_request",
    { action: "closed", pull_request: pull },
    "Pull request #4 closed: Fix",
  ],
  [
    "pull_request_review",
    { action: "submitted", review: { state: "approved" }, pull_request: pull },
    "Pull request #4 review, approved: Fix",
  ],
  [
    "issue_comment",
    { action: "created", comment: {}, issue: { ...pull, pull_request: {} } },
    "Pull request #4 commented on: Fix",
  ],
  [
    "dependabot_alert",
    {
      action: "fixed",
      alert: { number: 2, security_advisory: { summary: "Overflow" } },
    },
    "Dependabot alert #2 fixed: Overflow",
  ],
  [
    "not_yet_invented",
    { action: "turned_on", gadget: { name: "Lamp" } },
    "Not yet invented turned on: Lamp",
  ],
]) {
  test(`GitHub: ${title}`, () => {
    assert.equal(fromGitHub(event, payload).title, `${title} (org/site)`);
  });
}

test("GitHub: a failed job names its step, its link and its event", () => {
  const steps = [
    { name: "Install", conclusion: "success" },
    { name: "Lint", conclusion: "failure" },
  ];
  const job = {
    name: "check",
    head_branch: "main",
    conclusion: "failure",
    html_url: `${HOME}/1`,
    steps,
  };
  assert.deepEqual(
    fromGitHub("workflow_job", { action: "completed", workflow_job: job }),
    {
      title: "Job failed: check on main (org/site)",
      body: "Failed at: Lint",
      url: `${HOME}/1`,
      event: "workflow_job.completed",
    },
  );
});

for (const [kind, payload, title] of [
  [
    "push",
    { ref: "refs/heads/main", total_commits_count: 30, commits: [] },
    "30 commits pushed: main",
  ],
  ["push", { ref: "refs/heads/new", before: ZEROS }, "Branch created: new"],
  [
    "merge_request",
    { object_attributes: { iid: 3, title: "Fix", action: "merge" } },
    "Merge request !3 merged: Fix",
  ],
  [
    "note",
    {
      object_attributes: { note: "x" },
      commit: { id: "abcdef1234", message: "Fix\n\nMore" },
    },
    "Commit abcdef1 commented on: Fix",
  ],
  [
    "deploy_token",
    { object_attributes: { name: "ci" } },
    "Deploy token expiring: ci",
  ],
  [
    "vulnerability",
    { object_attributes: { title: "Overflow", state: "confirmed" } },
    "Vulnerability confirmed: Overflow",
  ],
]) {
  test(`GitLab: ${title}`, () => {
    assert.equal(fromGitLab(kind, payload).title, `${title} (org/site)`);
  });
}

test("GitLab: a failed pipeline names its jobs, its link and its event", () => {
  const payload = {
    object_attributes: { id: 9, ref: "main", status: "failed" },
    builds: [{ name: "lint", status: "failed" }],
  };
  assert.deepEqual(fromGitLab("pipeline", payload), {
    title: "Pipeline failed: main (org/site)",
    body: "Failed jobs: lint",
    url: `${HOME}/-/pipelines/9`,
    event: "pipeline.failed",
  });
});
