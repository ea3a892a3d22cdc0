import { find } from "../terms.js";

/** `new releases of`, `ships a new version`. */
export function readReleases({ cues }) {
  const release = find(cues, "release");
  if (!release || find(cues, "part path field entry")) return null;
  return { kind: "releases" };
}

/** `new posts on`, `follow the feed`, `reports an incident`. */
export function readFeed({ cues, shape }) {
  if (find(cues, "part css")) return null;
  const isFeed =
    find(cues, "feed statusPage") ||
    (find(cues, "publish") && !find(cues, "word page")) ||
    (find(cues, "entry") && find(cues, "new publish watch appear")) ||
    (shape === "statusPage" && find(cues, "outage show publish trouble"));
  return isFeed ? { kind: "feed" } : null;
}
