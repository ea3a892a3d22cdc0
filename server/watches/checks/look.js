import { forKind } from "../aim.js";
import { fetchAnswer } from "./fetch.js";

// A page may lead to another, as to its feed, but not round in circles.
const STEPS_MAX = 4;

/**
 * Reads a watch's target once. Gives `{same}`, `{error}` or what `examine`
 * found, with `validators` and the `becomes` that the kind asked for.
 * `loadMemory` gives the stored baseline, and is not called for known bytes.
 */
export async function look(services, watch, loadMemory) {
  const stored = loadMemory && JSON.parse(watch.validators);
  let address = watch.targetUrl;
  let becomes = {};
  let answer;

  for (let step = 0; step < STEPS_MAX; step += 1) {
    const aimed = { ...watch, ...becomes };
    answer ??= await fetchAnswer(services, aimed, address, stored);
    const { response, validators } = answer;
    if (!response) return { ...answer, becomes };

    const found = await services.reader.examine({
      ...(await loadMemory?.()),
      response,
      watch: forKind(aimed),
    });
    if (found.becomes) becomes = { ...becomes, ...found.becomes };
    else if (found.follow) [address, answer] = [found.follow, null];
    else return { ...found, validators, becomes, address };
  }
  return { error: "The page keeps leading to other pages.", becomes };
}
