import { cutText } from "../../policy/text.js";
import { readPage } from "../page/document.js";
import { foldPageText } from "../page/text.js";

export const pageText = {
  version: 1,
  label: "Text on a page",
  confirms: true,
  describe: ({ text, direction }) => `“${text}” ${direction}`,
  read(response, watch) {
    const { page, unreadable } = readPage(response);
    if (unreadable) return unreadable;
    const isPresent = foldPageText(page.text).includes(
      foldPageText(watch.text),
    );
    return {
      value: isPresent ? "present" : "absent",
      state: {},
      excerpt: cutText(page.text, 300),
    };
  },
  agree: (baseline, first, second) =>
    first.value === second.value ? second : null,
  compare(baseline, reading, watch) {
    const changed = baseline.value !== reading.value;
    const appeared = reading.value === "present";
    if (!changed || appeared !== (watch.direction === "appears"))
      return { changed, message: null };
    const title = `“${cutText(watch.text, 80)}” ${appeared ? "appeared" : "disappeared"}`;
    return {
      changed,
      message: {
        title,
        body: `${baseline.value} → ${reading.value}`,
        url: watch.targetUrl,
      },
    };
  },
};
