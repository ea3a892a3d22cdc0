import { feed } from "./feed.js";
import { httpStatus } from "./httpStatus.js";
import { jsonThreshold } from "./jsonThreshold.js";
import { numberThreshold } from "./numberThreshold.js";
import { pageAny } from "./pageAny.js";
import { pagePart } from "./pagePart.js";
import { pageText } from "./pageText.js";
import { releases } from "./releases.js";

/** Each is pure and runs in a reader thread. docs/watches.md has their interface. */
export const KINDS = {
  page_text: pageText,
  page_part: pagePart,
  page_any: pageAny,
  http_status: httpStatus,
  json_threshold: jsonThreshold,
  feed,
  releases,
  number_threshold: numberThreshold,
};
