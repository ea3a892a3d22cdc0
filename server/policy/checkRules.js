import { invalid } from "../platform/errors.js";
import { patternSize } from "./patterns.js";
import { foldForRules, toNumber } from "./ruleFields.js";
import { OP_WORDS } from "./rules.js";

/** At worst, matching costs the text's length times this. */
const PATTERNS_MAX_SIZE = 3000;

/** Refuses rules that fit the schema but could never do what their author means. */
export function checkRules(rules) {
  let patternsSize = 0;

  function faultOfPattern(pattern) {
    try {
      patternsSize += patternSize(pattern);
    } catch (error) {
      return `the pattern cannot be used (${error.message.replace("error parsing regexp: ", "")})`;
    }
    return patternsSize > PATTERNS_MAX_SIZE
      ? "this pattern makes the source's patterns too large; shorten them or use smaller repeat counts"
      : null;
  }

  function faultOf({ field, op, value }) {
    const text = foldForRules(String(value));
    if (field === "critical" && text !== "true" && text !== "false")
      return "critical is either true or false";
    if (op === "gt" || op === "lt") {
      return Number.isFinite(toNumber(value))
        ? null
        : `"${OP_WORDS[op]}" needs a number, such as 90 or 0.5`;
    }
    if (!text && op !== "equals" && op !== "notEquals")
      return `"${OP_WORDS[op]}" needs some text`;
    return op === "matches" ? faultOfPattern(String(value)) : null;
  }

  rules.forEach((rule, index) => {
    rule.when.forEach((condition, place) => {
      const fault = faultOf(condition);
      if (fault)
        throw invalid(
          `Rule ${index + 1}: ${fault}.`,
          `rules[${index}].when[${place}].value`,
        );
    });
  });
}
