/**
 * Lets Space work switches and choices: react-native-web gives it to buttons
 * only. Returns the function that stops it.
 */
export default function toggleOnSpace() {
  function onKey(event) {
    if (event.key !== " " || !event.target.matches("[aria-checked]")) return;
    event.preventDefault();
    if (!event.repeat) event.target.click();
  }
  document.addEventListener("keydown", onKey);
  return () => document.removeEventListener("keydown", onKey);
}
