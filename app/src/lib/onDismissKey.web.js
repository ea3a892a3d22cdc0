/** Calls `dismiss` on Escape. Returns the function that stops it. */
export default function onDismissKey(dismiss) {
  const onKey = (event) => event.key === "Escape" && dismiss();
  // Captured, since text inputs stop their key events from bubbling.
  document.addEventListener("keydown", onKey, true);
  return () => document.removeEventListener("keydown", onKey, true);
}
