// pairs/labels.json maps a folder with before.html and after.html to `{changed, kind}`.
import { readFile } from "node:fs/promises";
import path from "node:path";
import { comparePages } from "../../server/testing/pages.js";

const FALSE_ALARM_SHARE = 0.15;

function outcomeOf({ state, error, follow, message }) {
  if (!state) return error ?? `forwards to ${follow}`;
  return message ? `notified “${message.title}”` : "no change";
}

function tally(name, pairs, isRight, allowedShare = 0) {
  const wrong = pairs.filter(({ result }) => !isRight(result));
  return {
    name,
    passed: pairs.length - wrong.length,
    total: pairs.length,
    ok: wrong.length <= allowedShare * pairs.length,
    failures: wrong.map(
      ({ folder, result }) => `${folder}: ${outcomeOf(result)}`,
    ),
  };
}

export default async function scorePairs(dir) {
  const load = (...names) => readFile(path.join(dir, "pairs", ...names));
  const pairs = [];
  for (const [folder, label] of Object.entries(
    JSON.parse(await load("labels.json")),
  )) {
    const result = comparePages(
      await load(folder, "before.html"),
      await load(folder, "after.html"),
    );
    pairs.push({ ...label, folder, result });
  }
  return [
    tally(
      "page pairs, changes caught",
      pairs.filter((pair) => pair.changed),
      (result) => result.changed,
    ),
    tally(
      "page pairs, no false alarm",
      pairs.filter((pair) => !pair.changed),
      (result) => !result.changed,
      FALSE_ALARM_SHARE,
    ),
    tally(
      "page pairs, walls recognised",
      pairs.filter((pair) => pair.kind === "unreadable"),
      (result) => !result.state,
      FALSE_ALARM_SHARE,
    ),
  ];
}
