import { isDeepStrictEqual } from "node:util";
import { IGNORES_MAX } from "@webhook-inbox/contract/limits";
import { invalid, orNotFound } from "../platform/errors.js";
import { changeWatch } from "./rows.js";

function changeIgnores(services, userId, id, change) {
  return changeWatch(services, userId, id, async (watch, trx) => ({
    ignores: JSON.stringify(await change(JSON.parse(watch.ignores), trx)),
  }));
}

/** "Ignore changes like this". The rule takes the id of the check it came from. */
export function addIgnore(services, userId, id, checkId) {
  return changeIgnores(services, userId, id, async (ignores, trx) => {
    const check = await trx("checks")
      .where({ watchId: id, id: checkId })
      .first("ignoreRule");
    const rule = JSON.parse(orNotFound(check).ignoreRule);
    if (!rule) throw invalid("This check has no change to ignore.", "checkId");
    const others = ignores.filter(
      (ignore) => !isDeepStrictEqual(ignore, { ...rule, id: ignore.id }),
    );
    if (others.length >= IGNORES_MAX)
      throw invalid(
        `A watch can ignore at most ${IGNORES_MAX} kinds of change.`,
      );
    return [...others, { ...rule, id: checkId }];
  });
}

export function removeIgnore(services, userId, id, ignoreId) {
  return changeIgnores(services, userId, id, (ignores) => {
    const unwanted = orNotFound(ignores.find((rule) => rule.id === ignoreId));
    return ignores.filter((rule) => rule !== unwanted);
  });
}
