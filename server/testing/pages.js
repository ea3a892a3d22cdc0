import { pageAny } from "../watches/kinds/pageAny.js";
import { answer, checker } from "./answers.js";

export const PAGE_URL = "https://example.org/a";

export const htmlAnswer = (html, options) =>
  answer(html, { type: "text/html", ...options });

/** An any-change watch's outcome for the second of two pages, or the reading that failed. */
export function comparePages(before, after, settings) {
  const check = checker(pageAny, { targetUrl: PAGE_URL, ...settings });
  const first = check(htmlAnswer(before));
  return first.state ? check(htmlAnswer(after)) : first;
}

/** Compares the two pages that a template stands for, such as "Fee: {5|6} EUR". */
export function compareVersions(template, settings) {
  const version = (side) => template.replace(/\{([^{|}]*)\|([^{}]*)\}/g, side);
  return comparePages(version("$1"), version("$2"), settings);
}
