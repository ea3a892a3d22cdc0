import { WITHIN } from "./locate.js";
import { oncePerOutline } from "./outline.js";
import { headingOver } from "./sections.js";

const PLAIN_NAME = /^[a-z][\w-]{0,60}$/i;

/** A label as a person would say it. */
export function spoken(label) {
  return label.text.replace(/\s/g, " ").replace(/ ?[:：=¶#] ?$/, "");
}

/** A label's name on its own, then within its section. */
export function namesOf(outline, label) {
  const scope = headingOver(outline, label.start);
  const own = spoken(label);
  return scope ? [own, spoken(scope) + WITHIN + own] : [own];
}

/** CSS selectors for an element's id and test id. */
export function idsOf({ attribs }) {
  const { id = "", "data-testid": testId = "" } = attribs;
  return [
    ...(PLAIN_NAME.test(id) ? [`#${id}`] : []),
    ...(PLAIN_NAME.test(testId) ? [`[data-testid="${testId}"]`] : []),
  ];
}

/** Maps each id, test id and class that only one element has to that element. */
export const uniqueHooksOf = oncePerOutline((outline) => {
  const owners = new Map();
  for (const element of outline.ranges.keys()) {
    const classes = (element.attribs.class ?? "")
      .split(/\s+/)
      .filter((name) => PLAIN_NAME.test(name))
      .map((name) => `.${name}`);
    for (const hook of new Set([...idsOf(element), ...classes])) {
      owners.set(hook, owners.has(hook) ? null : element);
    }
  }
  return new Map([...owners].filter(([, element]) => element));
});
