const TAB_STOPS = 'input, textarea, [tabindex="0"]';

/** Keeps Tab inside `element`. Returns the function that hands the focus back. */
export default function holdFocus(element) {
  const opener = document.activeElement;
  element.tabIndex = -1;
  element.style.outline = "none";
  element.focus({ preventScroll: true });

  function wrapAround(event) {
    if (event.key !== "Tab") return;
    const stops = [...element.querySelectorAll(TAB_STOPS)];
    if (event.shiftKey) stops.reverse();
    if (event.target !== element && event.target !== stops.at(-1)) return;
    event.preventDefault();
    stops[0].focus({ preventScroll: event.target === element });
  }
  element.addEventListener("keydown", wrapAround);

  return () => {
    element.removeEventListener("keydown", wrapAround);
    // Unless the user has moved on while it was closing.
    if (document.activeElement === document.body)
      opener.focus({ preventScroll: true });
  };
}
