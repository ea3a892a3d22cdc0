import { BackHandler } from "react-native";

/** Calls `dismiss` on Android's Back. Returns the function that stops it. */
export default function onDismissKey(dismiss) {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}
