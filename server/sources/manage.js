import { EVENTS } from "@webhook-inbox/contract/events";
import { SOURCES_MAX } from "@webhook-inbox/contract/limits";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { countRows } from "../platform/database/rows.js";
import { afterCommit, changeSetup } from "../platform/database/transactions.js";
import { invalid } from "../platform/errors.js";
import { newId } from "../platform/ids.js";
import { columnsFor } from "./choices.js";
import { instructionsFor } from "./instructions.js";
import { addKey, replaceKey, revokeKeys } from "./keys.js";
import { findSource, readSource } from "./read.js";

function changeSource(services, userId, id, change) {
  return changeSetup(services, userId, EVENTS.sourcesChanged, async (trx) =>
    change(trx, await findSource(trx, userId, id)),
  );
}

async function withKey(services, userId, id, key) {
  const source = await readSource(services, userId, id);
  return {
    ...source,
    key,
    ...instructionsFor(source.kind, key, services.config.publicUrl),
  };
}

export async function createSource(
  services,
  userId,
  { kind = "token", ...wanted },
) {
  const source = { id: newId(), userId, kind, createdAt: services.clock.now() };
  const key = await changeSetup(
    services,
    userId,
    EVENTS.sourcesChanged,
    async (trx) => {
      if ((await countRows(trx("sources").where({ userId }))) >= SOURCES_MAX) {
        throw invalid(`An account can have at most ${SOURCES_MAX} sources.`);
      }
      await trx("sources").insert({
        ...source,
        ...(await columnsFor(services, trx, source, wanted)),
      });
      return addKey(trx, source.id);
    },
  );
  return withKey(services, userId, source.id, key);
}

export async function editSource(services, userId, id, wanted) {
  await changeSource(services, userId, id, async (trx, source) => {
    const columns = {
      name: source.name,
      ...(await columnsFor(services, trx, source, wanted)),
    };
    await trx("sources").where({ id }).update(columns);
    if (columns.name !== source.name) {
      await trx("notifications")
        .where({ sourceId: id })
        .update({ sourceName: columns.name });
      afterCommit(trx, () =>
        services.events.publish(userId, EVENTS.inboxChanged),
      );
    }
  });
  return readSource(services, userId, id);
}

export async function rotateSource(services, userId, id, graceMinutes) {
  const key = await changeSource(services, userId, id, (trx) =>
    replaceKey(trx, id, graceMinutes * MINUTE_MS, services.clock.now()),
  );
  return withKey(services, userId, id, key);
}

export async function revokeSource(services, userId, id) {
  await changeSource(services, userId, id, (trx) =>
    revokeKeys(trx("sourceKeys").where({ sourceId: id }), services.clock.now()),
  );
  return readSource(services, userId, id);
}

export async function deleteSource(services, userId, id) {
  await changeSource(services, userId, id, (trx) =>
    trx("sources").where({ id }).delete(),
  );
}
