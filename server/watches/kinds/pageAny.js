import { cutText } from "../../policy/text.js";
import { agreedText } from "../page/agree.js";
import { compareTexts } from "../page/compare.js";
import { readPage } from "../page/document.js";
import { changeMessage } from "../page/message.js";

const readingOf = (text) => ({
  value: `${text.length} characters`,
  state: { text },
  excerpt: cutText(text, 600),
});

export const pageAny = {
  version: 1,
  label: "Any change on a page",
  confirms: true,
  describe: () => "Anything in the page’s content changes",
  read(response) {
    const { page, unreadable } = readPage(response);
    return unreadable ?? readingOf(page.text);
  },
  agree(baseline, first, second, watch) {
    const text = agreedText(
      baseline.state.text,
      first.state.text,
      second.state.text,
      watch,
    );
    return text === null ? null : readingOf(text);
  },
  compare(baseline, reading, watch) {
    const result = compareTexts(baseline.state.text, reading.state.text, watch);
    return {
      ...result,
      message: result.changed
        ? { ...changeMessage(result.diff), url: watch.targetUrl }
        : null,
    };
  },
};
