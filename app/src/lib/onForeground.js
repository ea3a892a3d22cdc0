import { AppState } from "react-native";

/** Calls `handler` when the app comes to the front. Returns the function that stops it. */
export default function onForeground(handler) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") handler();
  });
  return () => subscription.remove();
}
