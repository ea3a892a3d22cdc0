// In Chromium, NetInfo listens to connection quality instead of these events.
const NETWORK_EVENTS = ["online", "offline"];

/** Calls `handler` when the browser loses or gains its network. */
export default function onNetworkChange(handler) {
  NETWORK_EVENTS.forEach((name) => window.addEventListener(name, handler));
  return () =>
    NETWORK_EVENTS.forEach((name) => window.removeEventListener(name, handler));
}
