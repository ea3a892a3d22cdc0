import { isRepository } from "../../feeds/repositories.js";
import { find, is } from "../terms.js";

/** `new releases of`, `ships a new version`. */
export function readReleases({ cues, url }) {
  const isImplied = (term) => is(term, "publish") || term.word === "version";
  const release =
    find(cues, "release") ?? (url && isRepository(url) && cues.find(isImplied));
  if (!release || find(cues, "part path field entry")) return null;
  // Tickets and albums are released too.
  const isOfGoods =
    release.word === "released" &&
    url &&
    !isRepository(url) &&
    find(cues, "word");
  return isOfGoods ? null : { kind: "releases" };
}

/** `new posts on`, `follow the feed`, `reports an incident`. */
export function readFeed({ cues, shape }) {
  if (find(cues, "part css")) return null;
  const isFeed =
    find(cues, "feed statusPage") ||
    (find(cues, "publish") && !find(cues, "word page")) ||
    (find(cues, "entry") && find(cues, "new publish watch appear")) ||
    (shape === "feed" && find(cues, "new")) ||
    (shape === "statusPage" && find(cues, "outage show publish trouble"));
  return isFeed ? { kind: "feed" } : null;
}
