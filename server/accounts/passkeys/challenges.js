import { CHALLENGE_LIFETIME_MS } from "@webhook-inbox/contract/limits";

/** The library is slow to load, and many servers never see a passkey. */
export const loadWebAuthn = () => import("./webAuthn.js");

/** Gives `options` back. `userId` is null for a sign-in, which names nobody yet. */
export async function keepChallenge({ db, clock, secrets }, userId, options) {
  await db("challenges").insert({
    digest: secrets.digest(options.challenge),
    userId,
    expiresAt: clock.now() + CHALLENGE_LIFETIME_MS,
  });
  return options;
}

/** Uses the challenge up, and says whether it was still good. */
export async function redeemChallenge(
  { db, clock, secrets },
  userId,
  challenge,
) {
  const redeemed = await db("challenges")
    .where({ digest: secrets.digest(challenge), userId })
    .where("expiresAt", ">", clock.now())
    .delete();
  return redeemed > 0;
}

export async function forgetOldChallenges({ db, clock }) {
  await db("challenges").where("expiresAt", "<=", clock.now()).delete();
}
