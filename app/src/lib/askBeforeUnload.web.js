/** Has the browser ask before a reload or close. Returns the function that stops it. */
export default function askBeforeUnload() {
  const ask = (event) => event.preventDefault();
  window.addEventListener("beforeunload", ask);
  return () => window.removeEventListener("beforeunload", ask);
}
