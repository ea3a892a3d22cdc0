import AsyncStorage from "@react-native-async-storage/async-storage";

import createBatcher from "~/lib/createBatcher";

const WRITE_INTERVAL_MS = 500;

/**
 * A saved copy of what `snapshot` returns, for starting offline. The server
 * has the original, so a full disk or a damaged copy is not an error.
 */
export default function offlineCopy(key, snapshot) {
  const writes = createBatcher(
    () => AsyncStorage.setItem(key, JSON.stringify(snapshot())).catch(() => {}),
    WRITE_INTERVAL_MS,
  );

  return {
    read: () =>
      AsyncStorage.getItem(key)
        .then(JSON.parse)
        .catch(() => null),
    save: () => writes.add(),
    clear() {
      writes.cancel();
      return AsyncStorage.removeItem(key);
    },
  };
}
