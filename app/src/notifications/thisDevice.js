import { Platform } from "react-native";

/** This device as a destination. */
export default {
  kind: "phone",
  target: Platform.select({
    ios: Platform.isPad ? "iPad" : "iPhone",
    android: Platform.constants.Model,
  }),
};
