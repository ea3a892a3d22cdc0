import { SECOND_MS } from "@webhook-inbox/contract/time";
import { KINDS } from "../kinds/index.js";
import { examine } from "./examine.js";
import { withinTime } from "./timeLimit.js";

const READ_TIMEOUT_MS = 10 * SECOND_MS;

const examineInTime = (task) =>
  withinTime(READ_TIMEOUT_MS, () => examine(KINDS[task.watch.kind], task)) ?? {
    error: "The answer takes too long to read.",
  };

export function describe(watch) {
  const kind = KINDS[watch.kind];
  return { kind: kind.label, condition: kind.describe(watch) };
}

export const traits = () =>
  Object.fromEntries(
    Object.entries(KINDS).map(([name, { version, readsFailures }]) => [
      name,
      { version, readsFailures },
    ]),
  );

export default examineInTime;
