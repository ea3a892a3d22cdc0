import { summaryOf, titleOf } from "../feeds/entries.js";
import { compareNews } from "../feeds/news.js";
import { leavePage, readFeed } from "../feeds/source.js";
import { compareStatuspage, readStatuspage } from "../feeds/statuspage.js";
import { parseJson } from "../json/parse.js";

export const feed = {
  version: 1,
  label: "Feed or status page",

  describe: () => "Any new entry or change of status",

  read(response, watch, baseline) {
    return (
      readFeed(response, baseline) ??
      readStatuspage(parseJson(response).document) ??
      leavePage(response, baseline)
    );
  },

  compare(baseline, reading) {
    const { news } = reading;
    if (!news) return compareStatuspage(baseline, reading);
    return compareNews(news, "entries", (entry) => ({
      title: titleOf(entry),
      body: `New in ${news.name}\n${summaryOf(entry)}`.trim(),
    }));
  },
};
