import { create } from "zustand";

import api, { apiEvents, pointApiAt } from "~/network/api";
import { forgetServerData, restoreServerData } from "~/network/serverCache";
import tokenVault from "~/storage/tokenVault";

import { useDevice } from "./device";

const SIGN_OUT_TIMEOUT_MS = 3000;

/** `lapsed` is set when the sign-in ended without the user asking. */
export const useSession = create(() => ({ token: null, lapsed: false }));

function holdToken(token, lapsed = false) {
  pointApiAt({ token });
  useSession.setState({ token, lapsed });
}

export async function restoreSession() {
  const token = await tokenVault.read();
  if (!token) return;
  await restoreServerData();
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
  await Promise.all([tokenVault.clear(), forgetServerData()]);
}

export function lapseSession() {
  if (useSession.getState().token) endSession({ lapsed: true });
}

export async function signOut() {
  const { deviceToken } = useDevice.getState();
  // Leaving a device has to work offline too.
  await api
    .post("/auth/sign-out", { deviceToken }, { timeout: SIGN_OUT_TIMEOUT_MS })
    .catch(() => {});
  await endSession();
}

apiEvents.on("tokenRefused", lapseSession);
