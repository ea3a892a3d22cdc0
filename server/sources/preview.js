import { isDeepStrictEqual } from "node:util";
import { applyRules } from "../policy/decide.js";
import { checkRules } from "../policy/rules.js";
import { recentSends } from "./activity.js";
import { senderOf } from "./senders.js";

function effectOf({ discard, reach, critical, destinationIds }) {
  return (
    discard || {
      reach,
      critical,
      destinations: destinationIds && new Set(destinationIds),
    }
  );
}

function readsPayload(rule) {
  return (
    rule.enabled !== false &&
    rule.when.some(({ field }) => field.startsWith("payload."))
  );
}

/** How the source's latest sends fare under its saved rules and under `rules`. */
export async function previewRules(services, source, rules) {
  checkRules(rules);
  const saved = senderOf(source);
  const drafted = senderOf({ ...source, rules: JSON.stringify(rules) });
  const needsPayload = [...JSON.parse(source.rules), ...rules].some(
    readsPayload,
  );

  const items = (await recentSends(services, source.id)).map(
    ({ id, at, title, send }) => {
      if (send.tooLarge && needsPayload) {
        return {
          id,
          at,
          title,
          tooLarge: true,
          changed: false,
          before: null,
          after: null,
        };
      }
      const before = applyRules(saved, send);
      const after = applyRules(drafted, send);
      const changed = !isDeepStrictEqual(effectOf(before), effectOf(after));
      return { id, at, title, tooLarge: false, changed, before, after };
    },
  );
  return { items };
}
