import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@webhook-inbox/contract/time";
import { previewColumns } from "../preview.js";
import { look } from "./look.js";

// Long enough for a half-published page to settle, and polite to its host.
const SECOND_READ_AFTER_MS = SECOND_MS;

/** What one check finds, once a change has had its second read. Writes nothing. */
export async function inspect(services, watch) {
  const { db, config } = services;
  let memory;
  const loadMemory = async () =>
    (memory ??= await db("baselines")
      .where({ watchId: watch.id })
      .first("baseline", "sighting"));

  const found = await look(services, watch, loadMemory);
  if (found.first)
    return { ...found, columns: await previewColumns(services, watch, found) };
  const { sighting } = found;
  if (!sighting) return found;

  if (config.rateLimits) await sleep(SECOND_READ_AFTER_MS);
  const again = await look(services, watch, () => ({ ...memory, sighting }));
  return again.changed ? again : { sighting };
}
