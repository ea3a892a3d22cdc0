import { EVENTS } from "@webhook-inbox/contract/events";
import { changeSetup } from "../../platform/database/transactions.js";
import { orNotFound } from "../../platform/errors.js";
import { ended, pendingFor } from "../pending.js";
import { reasonToSkip } from "./state.js";

export function changeDestinations(services, userId, change) {
  return changeSetup(services, userId, EVENTS.destinationsChanged, change);
}

export async function findDestination({ db }, userId, id) {
  return orNotFound(await db("destinations").where({ id, userId }).first());
}

/** Gives the changed rows. What waited for one that is now shut is skipped. */
export async function updateDestinations(services, trx, which, columns) {
  const rows = await trx("destinations")
    .where(which)
    .update(columns)
    .returning("*");
  for (const row of rows) {
    const reason = reasonToSkip(services, row);
    if (reason)
      await pendingFor(trx, [row.id]).update(ended("skipped", reason));
  }
  return rows;
}

export function editDestination(services, userId, id, columns) {
  return changeDestinations(services, userId, async (trx) => {
    const [row] = await updateDestinations(
      services,
      trx,
      { id, userId },
      columns,
    );
    return orNotFound(row);
  });
}

export function removeDestination(services, userId, id) {
  return changeDestinations(services, userId, async (trx) =>
    orNotFound(await trx("destinations").where({ id, userId }).delete()),
  );
}

/** The row stays, so that rules which name the device hold when it signs in again. */
export function forgetDeviceToken(services, userId, deviceToken) {
  return changeDestinations(services, userId, (trx) =>
    updateDestinations(
      services,
      trx,
      { userId, deviceToken },
      { deviceToken: null },
    ),
  );
}
