import { counted, firstLine, prefixed, words } from "./wording.js";

const NO_COMMIT = /^0+$/;

export const shortSha = (sha) => words(sha).slice(0, 7);

/** A push, which GitHub and GitLab report in the same fields. */
export function describePush(push) {
  const commits = push.commits ?? [];
  return {
    what: pushOutcome(push, push.total_commits_count ?? commits.length),
    subject: push.ref.replace(/^refs\/(?:heads|tags)\//, ""),
    lines: commits.map(({ message }) => prefixed("• ", firstLine(message))),
  };
}

function pushOutcome({ ref, before, after, forced }, count) {
  const isTag = ref.startsWith("refs/tags/");
  const pushed = forced ? "force-pushed" : "pushed";
  if (NO_COMMIT.test(after)) return isTag ? "Tag deleted" : "Branch deleted";
  if (isTag) return `Tag ${pushed}`;
  if (count > 0) return `${counted(count, "commit")} ${pushed}`;
  return NO_COMMIT.test(before) ? "Branch created" : `Branch ${pushed}`;
}
