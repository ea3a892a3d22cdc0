const GITLAB_HOST = /^(?:www\.)?gitlab\./;
const GITHUB_OR_GITEA_HOST = /^(?:www\.)?(?:github|codeberg|gitea|forgejo)\./;

/** Whether the address is a repository's front page, or its releases or tags. */
export function isRepository(url) {
  const repository = locate(url);
  return Boolean(repository) && /^(?:releases|tags|)$/.test(repository.page);
}

/**
 * The feed of a repository's releases, or of its tags when the address is
 * their page. Any other address is kept: its page may link to a feed.
 */
export function releasesFeedOf(url) {
  const repository = locate(url);
  if (!repository || /\.(?:atom|rss)$/.test(url.pathname)) return url;
  const { path, page, isGitLab } = repository;
  const feeds = isGitLab
    ? { releases: "-/releases.atom", tags: "-/tags?format=atom" }
    : { releases: "releases.atom", tags: "tags.atom" };
  const feed = page === "tags" ? feeds.tags : feeds.releases;
  return new URL(`/${path.replace(/\.git$/, "")}/${feed}`, url);
}

function locate({ hostname, pathname }) {
  const steps = pathname.split("/").filter(Boolean);
  // GitLab nests groups, and ends a project's path with a dash.
  const isGitLab = GITLAB_HOST.test(hostname) || steps.includes("-");
  if (!isGitLab && !GITHUB_OR_GITEA_HOST.test(hostname)) return null;
  const depth = isGitLab ? [...steps, "-"].indexOf("-") : 2;
  if (steps.length < 2 || depth < 2) return null;
  return {
    isGitLab,
    path: steps.slice(0, depth).join("/"),
    page: steps[isGitLab ? depth + 1 : depth] ?? "",
  };
}
