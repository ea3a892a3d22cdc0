import { DESTINATIONS_MAX } from "@webhook-inbox/contract/limits";
import { invalid, refusal } from "../../platform/errors.js";
import { newId } from "../../platform/ids.js";
import { newSigningSecret } from "../channels/webhook.js";
import { destinationColumns } from "./columns.js";
import { mailConfirmationCode } from "./confirm.js";
import {
  changeDestinations,
  removeDestination,
  updateDestinations,
} from "./manage.js";
import { isDevice, stateOf } from "./state.js";

/** A paired watch is reached through its phone, and shares its permission. */
function pairedWatch(columns, existing) {
  const phone = existing.find(
    ({ kind, deviceToken }) =>
      kind === "phone" && deviceToken === columns.deviceToken,
  );
  return phone ? { ...columns, allowed: Boolean(phone.allowed) } : columns;
}

async function renewDevice(services, trx, known, { target, ...shared }) {
  const { id, userId, fingerprint } = known;
  await updateDestinations(services, trx, { userId, fingerprint }, shared);
  await trx("destinations").where({ id }).update({ target });
  return { ...known, ...shared, target };
}

async function store(services, trx, userId, kind, given) {
  const existing = await trx("destinations").where({ userId });
  const columns = kind === "watch" ? pairedWatch(given, existing) : given;
  const known = existing.find(
    (row) => row.kind === kind && row.fingerprint === columns.fingerprint,
  );
  if (known && isDevice(known))
    return renewDevice(services, trx, known, columns);
  if (known)
    throw refusal("conflict", {
      message: "You already have this destination.",
      field: "target",
    });
  if (existing.length >= DESTINATIONS_MAX)
    throw invalid(
      `An account can have ${DESTINATIONS_MAX} destinations. Remove one first.`,
    );

  const signingSecret = kind === "webhook" ? newSigningSecret() : undefined;
  const signingSecretEnc = signingSecret
    ? services.secrets.seal(signingSecret)
    : null;
  const [row] = await trx("destinations")
    .insert({ id: newId(), userId, kind, signingSecretEnc, ...columns })
    .returning("*");
  return { ...row, signingSecret };
}

/** Gives the row; a webhook's comes with its `signingSecret`, this once. */
export async function addDestination(services, owner, wanted) {
  const columns = destinationColumns(services, owner, wanted);
  const row = await changeDestinations(services, owner.id, (trx) =>
    store(services, trx, owner.id, wanted.kind, columns),
  );
  if (stateOf(services, row) !== "unconfirmed") return row;
  try {
    await mailConfirmationCode(services, owner, row);
    return row;
  } catch (error) {
    // A refused request leaves nothing behind, so it can simply be repeated.
    await removeDestination(services, owner.id, row.id);
    throw error;
  }
}
