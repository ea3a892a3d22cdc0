import { useEffect, useState } from "react";

import api from "~/network/api";

import useCanEdit from "./useCanEdit";
import { sourcePath } from "./useSource";

const TYPING_PAUSE_MS = 250;

/**
 * Tries `rules` on the source's latest sends, unless they are null. Gives
 * `{sends}` or `{error}`; `stale` is true while those are for earlier rules.
 */
export default function useRulePreview(source, rules) {
  const [result, setResult] = useState({});
  const online = useCanEdit();
  const asked = rules && JSON.stringify(rules);

  useEffect(() => {
    if (!asked) return undefined;
    let wanted = true;
    const timer = setTimeout(async () => {
      const answer = await api
        .post(`${sourcePath(source.id)}/preview`, { rules: JSON.parse(asked) })
        .then(
          ({ items }) => ({ sends: items }),
          (error) => ({ error }),
        );
      if (wanted) setResult({ asked, ...answer });
    }, TYPING_PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [source, asked, online]);

  return { ...result, stale: result.asked !== asked };
}
