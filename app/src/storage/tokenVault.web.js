import AsyncStorage from "@react-native-async-storage/async-storage";

import keys from "./keys";

// Browsers have no keychain.
export default {
  read: () => AsyncStorage.getItem(keys.token),
  write: (token) => AsyncStorage.setItem(keys.token, token),
  clear: () => AsyncStorage.removeItem(keys.token),
};
