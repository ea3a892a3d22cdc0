import { groupCommit } from "../../platform/database/groupCommit.js";
import { inspect } from "./inspect.js";
import { recordChecks } from "./record.js";

/**
 * A function that checks a watch's row and gives the stored check, or null if
 * it was overtaken. Checks that end together share one commit.
 */
export function createChecker(services) {
  const record = groupCommit(services.db, (trx, findings) =>
    recordChecks(services, trx, findings),
  );
  return async (watch) =>
    record({ watch, found: await inspect(services, watch) });
}
