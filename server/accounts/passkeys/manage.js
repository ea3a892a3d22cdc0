import { EVENTS } from "@webhook-inbox/contract/events";
import { PASSKEYS_MAX } from "@webhook-inbox/contract/limits";
import { toIso } from "../../platform/clock.js";
import { countRows } from "../../platform/database/rows.js";
import { changeSetup } from "../../platform/database/transactions.js";
import { invalid, orNotFound, refusal } from "../../platform/errors.js";
import { newId } from "../../platform/ids.js";
import { cleanText, oneLine } from "../../policy/text.js";
import { keepChallenge, loadWebAuthn, redeemChallenge } from "./challenges.js";

export function presentPasskey({ id, name, createdAt, lastUsedAt }) {
  return {
    id,
    name,
    createdAt: toIso(createdAt),
    lastUsedAt: toIso(lastUsedAt),
  };
}

function requireRoom(count) {
  if (count >= PASSKEYS_MAX)
    throw invalid(
      `An account can have at most ${PASSKEYS_MAX} passkeys. Remove one first.`,
    );
}

export async function beginAdding(services, user) {
  const { db, config } = services;
  const known = await db("passkeys")
    .where({ userId: user.id })
    .pluck("credentialId");
  // Said now, before the device makes a passkey that would be refused.
  requireRoom(known.length);
  const { optionsToAdd } = await loadWebAuthn();
  return keepChallenge(
    services,
    user.id,
    await optionsToAdd(config, user, known),
  );
}

export async function addPasskey(services, userId, { name = "", credential }) {
  const { verifyNew } = await loadWebAuthn();
  const proof = await verifyNew(services.config, credential).catch(() => null);
  // To a signed-in app, a 401 would mean that it has been signed out.
  if (!proof || !(await redeemChallenge(services, userId, proof.challenge)))
    throw invalid("That passkey was not accepted. Try again.", "credential");

  const { challenge, ...columns } = proof;
  return changeSetup(services, userId, EVENTS.userChanged, async (trx) => {
    requireRoom(await countRows(trx("passkeys").where({ userId })));
    const [passkey] = await trx("passkeys")
      .insert({
        ...columns,
        id: newId(),
        userId,
        name: oneLine(cleanText(name)) || "Passkey",
        createdAt: services.clock.now(),
      })
      .onConflict("credentialId")
      .ignore()
      .returning("*");
    if (!passkey)
      throw refusal("conflict", { message: "That passkey is already in use." });
    return presentPasskey(passkey);
  });
}

export function removePasskey(services, userId, id) {
  return changeSetup(services, userId, EVENTS.userChanged, async (trx) =>
    orNotFound(await trx("passkeys").where({ id, userId }).delete()),
  );
}
