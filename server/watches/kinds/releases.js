import { summaryOf, titleOf } from "../feeds/entries.js";
import { compareNews } from "../feeds/news.js";
import { leavePage, readFeed } from "../feeds/source.js";

// A repository's page also offers feeds of its commits and activity.
const isOfReleases = (link) => /release|tags|changelog/i.test(link);
// What GitHub, Gitea and GitLab put around the project's name.
const AROUND_NAME = /^Release notes from |^Releases for | releases$/i;

export const releases = {
  version: 1,
  label: "Releases of a repository",

  describe: () => "Any new release",

  read(response, watch, baseline) {
    return (
      readFeed(response, baseline) ??
      leavePage(response, baseline, isOfReleases)
    );
  },

  compare(baseline, { news }) {
    const name = news.name.replace(AROUND_NAME, "");
    return compareNews({ ...news, name }, "releases", (entry) => ({
      title: `${name}: ${titleOf(entry)}`,
      body: `${baseline.value} → ${titleOf(entry)}\n${summaryOf(entry)}`.trim(),
    }));
  },
};
