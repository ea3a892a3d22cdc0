import { refusal } from "../../platform/errors.js";
import { startSignIn } from "../signIns.js";
import { keepChallenge, loadWebAuthn, redeemChallenge } from "./challenges.js";

export async function beginPasskeySignIn(services) {
  const { optionsToSignIn } = await loadWebAuthn();
  return keepChallenge(services, null, await optionsToSignIn(services.config));
}

export async function signInWithPasskey(services, credential) {
  const { db, clock, config } = services;
  const { verifyUse } = await loadWebAuthn();
  const passkey = await db("passkeys")
    .where({ credentialId: credential.id })
    .first();
  const proof =
    passkey && (await verifyUse(config, credential, passkey).catch(() => null));
  if (!proof || !(await redeemChallenge(services, null, proof.challenge)))
    throw refusal("wrong_passkey");

  await db("passkeys")
    .where({ id: passkey.id })
    .update({ counter: proof.counter, lastUsedAt: clock.now() });
  return startSignIn(
    services,
    await db("users").where({ id: passkey.userId }).first(),
  );
}
