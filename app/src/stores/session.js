import { create } from "zustand";

import api, { apiEvents, pointApiAt } from "~/network/api";
import { forgetServerData, restoreServerData } from "~/network/serverCache";
import pushGateway from "~/notifications/pushGateway";
import tokenVault from "~/storage/tokenVault";

import { forgetInbox, restoreInbox } from "./inbox";

/** `lapsed` is set when the sign-in ended without the user asking. */
export const useSession = create(() => ({ token: null, lapsed: false }));

function holdToken(token, lapsed = false) {
  pointApiAt({ token });
  useSession.setState({ token, lapsed });
}

export async function restoreSession() {
  const token = await tokenVault.read();
  if (!token) return;
  await Promise.all([restoreServerData(), restoreInbox()]);
  holdToken(token);
}

/** Takes the answer of a successful code or passkey check. */
export async function beginSession({ token }) {
  await tokenVault.write(token);
  holdToken(token);
}

/** Forgets the account on this device, without telling the server. */
export async function endSession({ lapsed = false } = {}) {
  holdToken(null, lapsed);
  await Promise.all([tokenVault.clear(), forgetServerData(), forgetInbox()]);
}

export function lapseSession() {
  if (useSession.getState().token) endSession({ lapsed: true });
}

export async function signOut() {
  // Leaving a device has to work offline too.
  await pushGateway.unregister().catch(() => {});
  await endSession();
}

export async function deleteAccount() {
  await api.delete("/me");
  await endSession();
}

apiEvents.on("tokenRefused", lapseSession);
