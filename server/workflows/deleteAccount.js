import { setImmediate as nextTurn } from "node:timers/promises";
import { forgetSignInCodes } from "../accounts/emailSignIn.js";
import { SIGN_IN_ENDED } from "../accounts/signIns.js";
import { changeSetup, lockUsers } from "../platform/database/transactions.js";

// One cascade over a huge inbox would keep everyone's sends waiting.
const CARDS_PER_STEP = 1000;

function deleteSomeCards(db, userId) {
  return db.transaction(async (trx) => {
    await lockUsers(trx, [userId]);
    const some = trx("notifications").where({ userId }).limit(CARDS_PER_STEP);
    return trx("notifications").whereIn("id", some.select("id")).delete();
  });
}

/** All that the user owns goes by cascade. Sign-in codes belong to the address. */
export async function deleteAccount(services, { id, email }) {
  while ((await deleteSomeCards(services.db, id)) === CARDS_PER_STEP)
    await nextTurn();
  await changeSetup(services, id, SIGN_IN_ENDED, async (trx) => {
    await forgetSignInCodes(services, trx, email);
    await trx("users").where({ id }).delete();
  });
}
