import { endSignIn } from "../accounts/signIns.js";
import { forgetDeviceToken } from "../delivery/destinations/manage.js";

export async function signOut(services, owner, { deviceToken }) {
  // In this order, a failure half way leaves a sign-in that can try again.
  if (deviceToken) await forgetDeviceToken(services, owner.id, deviceToken);
  await endSignIn(services, owner);
}
