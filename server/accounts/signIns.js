import { DAY_MS, MINUTE_MS } from "@webhook-inbox/contract/time";
import { presentUser } from "../plans/entitlement.js";
import { refusal } from "../platform/errors.js";
import { newId } from "../platform/ids.js";

const SIGN_IN_DAYS = 180;

/** The `config` of a route that signs people in. */
export const SIGN_IN_DOOR = {
  public: true,
  // Per client address, and roomy enough for an office behind one.
  rateLimit: { max: 60, timeWindow: 10 * MINUTE_MS },
};

/** Between server parts only. Without a `signInId`, all of the user's ended. */
export const SIGN_IN_ENDED = "signIn.ended";

export async function startSignIn({ db, clock, jwt }, user) {
  const id = newId();
  const now = clock.now();
  await db("signIns").insert({
    id,
    userId: user.id,
    expiresAt: now + SIGN_IN_DAYS * DAY_MS,
  });
  return {
    token: jwt.sign(
      { sub: user.id, jti: id },
      { expiresIn: `${SIGN_IN_DAYS}d` },
    ),
    user: presentUser(user, now),
  };
}

function signInIdOf(jwt, token) {
  try {
    return jwt.verify(token).jti;
  } catch {
    throw refusal("signed_out");
  }
}

/** The token's user row, with `signInId` and `signInExpiresAt`. Throws 401. */
export async function ownerOfToken({ db, clock, jwt }, token) {
  const owner = await db("signIns")
    .join("users", "users.id", "signIns.userId")
    .where("signIns.id", signInIdOf(jwt, token))
    .where("expiresAt", ">", clock.now())
    .first("users.*", { signInId: "signIns.id", signInExpiresAt: "expiresAt" });
  if (!owner) throw refusal("signed_out");
  return owner;
}

export async function endSignIn({ db, events }, { id, signInId }) {
  await db("signIns").where({ id: signInId }).delete();
  events.publish(id, SIGN_IN_ENDED, { signInId });
}

export async function forgetOldSignIns({ db, clock }) {
  await db("signIns").where("expiresAt", "<=", clock.now()).delete();
}
