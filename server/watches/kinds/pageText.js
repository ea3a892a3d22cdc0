import { cutText, oneLine } from "../../policy/text.js";
import { searchPage } from "../page/search.js";
import { foldPageText } from "../page/text.js";
import { readWholePage } from "../page/whole.js";

const EXCERPT_CHARS = 300;
const QUOTED_CHARS = 100;
const AWAITED = { appears: "present", disappears: "absent" };
const ALREADY = {
  appears:
    "The text is already on the page. You will be told when it goes and comes back.",
  disappears:
    "The text is already absent. If your browser shows it, a script adds it, and a watch does not run scripts.",
};

function readingOf({ isPresent, excerpt }, watch, { page, seen }) {
  const value = isPresent ? "present" : "absent";
  const warnings =
    value === AWAITED[watch.direction] ? [ALREADY[watch.direction]] : [];
  if (!isPresent && excerpt) {
    warnings.push(
      "The page has the text only inside a longer word or after “not”, which does not count.",
    );
  }
  return {
    value,
    state: { context: isPresent ? excerpt : null, seen },
    excerpt: excerpt ?? oneLine(cutText(page.text, EXCERPT_CHARS)),
    warnings,
  };
}

export const pageText = {
  version: 1,
  label: "Text on a page",
  confirms: true,

  describe: ({ text, direction }) => `“${text}” ${direction}`,

  read(response, watch, baseline) {
    const whole = readWholePage(response, baseline);
    const { page, reading, notice } = whole;
    if (page) return readingOf(searchPage(page, watch.text), watch, whole);
    // Someone who waits for "down for maintenance" to go is watching the notice itself.
    return notice && foldPageText(notice).includes(foldPageText(watch.text))
      ? readingOf({ isPresent: true, excerpt: notice }, watch, whole)
      : reading;
  },

  agree: (baseline, first, second) =>
    first.value === second.value ? second : null,

  compare(baseline, reading, watch) {
    if (baseline.value === reading.value)
      return { changed: false, message: null };
    const appeared = reading.value === "present";
    const { context } = (appeared ? reading : baseline).state;
    const message = {
      title: `“${cutText(watch.text, QUOTED_CHARS)}” ${appeared ? "appeared" : "disappeared"}`,
      body: `${baseline.value} → ${reading.value} on ${new URL(watch.targetUrl).host}\n${appeared ? "Now" : "Was"}: ${context}`,
      url: watch.targetUrl,
    };
    return {
      changed: true,
      message: reading.value === AWAITED[watch.direction] ? message : null,
      diff: [{ op: appeared ? "added" : "removed", text: watch.text }],
    };
  },
};
