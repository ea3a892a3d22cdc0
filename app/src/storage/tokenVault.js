import * as SecureStore from "expo-secure-store";

import keys from "./keys";

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export default {
  read: () => SecureStore.getItemAsync(keys.token, OPTIONS),
  write: (token) => SecureStore.setItemAsync(keys.token, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(keys.token, OPTIONS),
};
