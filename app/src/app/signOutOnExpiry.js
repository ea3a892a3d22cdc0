import { MINUTE_MS, SECOND_MS } from "@webhook-inbox/contract/time";
import { jwtDecode } from "jwt-decode";

import { lapseSession } from "~/stores";

// A look every minute: one long timer would overflow, and stand still in sleep.
const LOOK_INTERVAL_MS = MINUTE_MS;

function expiryOf(token) {
  try {
    return jwtDecode(token).exp * SECOND_MS;
  } catch {
    return 0;
  }
}

/** Ends the session just before the server would. Returns the function that stops it. */
export default function signOutOnExpiry(token) {
  const expiresAt = expiryOf(token);
  function look() {
    if (expiresAt - Date.now() <= LOOK_INTERVAL_MS) lapseSession();
  }
  const timer = setInterval(look, LOOK_INTERVAL_MS);
  look();
  return () => clearInterval(timer);
}
