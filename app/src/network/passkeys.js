import { isRunningInExpoGo } from "expo";

import { t } from "~/i18n";

import api from "./api";

// Browsers name the cause; iOS and Android put it in the code or the message.
const CAUSES = {
  cancelled: /NotAllowedError|Cancel|NoCredentials/i,
  duplicate: /InvalidStateError/,
  wrongAddress: /SecurityError/,
};

const trouble = (cause, host) =>
  new Error(t(`account.passkeys.trouble.${cause}`, { host }));

function authenticator() {
  // Expo Go lacks the library's native part, and loading it there is fatal.
  const library = isRunningInExpoGo() ? null : require("react-native-passkeys");
  if (!library?.isSupported()) throw trouble("unsupported");
  return library;
}

const explain =
  (host) =>
  ({ name, code, message }) => {
    const cause = Object.keys(CAUSES).find((each) =>
      CAUSES[each].test(`${name} ${code} ${message}`),
    );
    throw trouble(cause ?? "failed", host);
  };

export async function addPasskey(name) {
  const { create } = authenticator();
  const options = await api.post("/passkeys/options");
  const credential = await create(options).catch(explain(options.rp.id));
  await api.post("/passkeys", { name, credential });
}

/** Gives `{token, user}`. */
export async function signInWithPasskey() {
  const { get } = authenticator();
  const options = await api.post("/auth/passkey/options");
  const credential = await get(options).catch(explain(options.rpId));
  return api.post("/auth/passkey/verify", credential);
}
