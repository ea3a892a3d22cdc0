import { forgetSignInCodes } from "../accounts/emailSignIn.js";
import { SIGN_IN_ENDED } from "../accounts/signIns.js";
import { changeSetup } from "../platform/database/transactions.js";

/** All that the user owns goes by cascade. Sign-in codes belong to the address. */
export function deleteAccount(services, { id, email }) {
  return changeSetup(services, id, SIGN_IN_ENDED, async (trx) => {
    await forgetSignInCodes(services, trx, email);
    await trx("users").where({ id }).delete();
  });
}
