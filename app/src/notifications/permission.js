import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

export default {
  /** "granted", "askable" or "blocked" */
  async read() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "askable" : "blocked";
  },

  ask: () => Notifications.requestPermissionsAsync(),
  openSettings: () => Linking.openSettings(),
};
