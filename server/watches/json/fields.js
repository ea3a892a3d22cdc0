import { jsonpath, JSONPathError } from "json-p3";

const FIELDS_LISTED = 8;
const STEP = /\[(?:'([^']*)'|"([^"]*)")\]|([^.[\]]+)/g;
const QUERY = /^\$.*(?:\[\?|\*|\.\.)/;

const isContainer = (value) => typeof value === "object" && value !== null;
const squash = (name) => name.toLowerCase().replace(/[^\p{L}\d]/gu, "");

/** The `{path, value}` fields at a path: `queue.depth`, `$.items[0].price`, a JSONPath query. */
export function fieldsAt(document, path) {
  if (QUERY.test(path)) return query(document, path);
  let value = document;
  for (const [, ...spellings] of path
    .replace(/^\$(?![^.[])/, "")
    .matchAll(STEP)) {
    const step = spellings.join("");
    const key =
      Array.isArray(value) && step < 0 ? value.length + Number(step) : step;
    if (!isContainer(value) || !Object.hasOwn(value, key)) return [];
    value = value[key];
  }
  return [{ path, value }];
}

/** Fields whose path ends in the name, however it is spelled: "queue depth" finds `queueDepth`. */
export function fieldsNamed(document, name) {
  const wanted = squash(name);
  return collect(document, (keys) => {
    let rest = wanted;
    for (let index = keys.length - 1; rest && index >= 0; index -= 1) {
      const { squashed } = keys[index];
      if (!squashed || !rest.endsWith(squashed)) return false;
      rest = rest.slice(0, -squashed.length);
    }
    return rest === "";
  });
}

/** The first few fields whose value `fits`. */
export function fieldsHolding(document, fits) {
  return collect(document, (_, value) => !isContainer(value) && fits(value));
}

function collect(document, fits) {
  const fields = [];
  const keys = [];
  const visit = (value) => {
    if (fits(keys, value))
      fields.push({ path: pathOf(keys.map(({ key }) => key)), value });
    if (!isContainer(value)) return;
    for (const key of Object.keys(value)) {
      if (fields.length === FIELDS_LISTED) return;
      keys.push({ key, squashed: squash(key) });
      visit(value[key]);
      keys.pop();
    }
  };
  visit(document);
  return fields;
}

function query(document, path) {
  const fields = [];
  try {
    for (const { location, value } of jsonpath.lazyQuery(path, document)) {
      if (fields.push({ path: pathOf(location), value }) === FIELDS_LISTED)
        break;
    }
  } catch (error) {
    if (!(error instanceof JSONPathError)) throw error;
  }
  // A filter's match may move within its list, so the query stays its path.
  return fields.length === 1 ? [{ ...fields[0], path }] : fields;
}

function pathOf(keys) {
  const steps = keys.map((key) => {
    if (/^\d+$/.test(key)) return `[${key}]`;
    if (/^[\p{L}\w-]+$/u.test(key)) return `.${key}`;
    return key.includes("'") ? `["${key}"]` : `['${key}']`;
  });
  return `$${steps.join("")}`.replace(/^\$\./, "");
}
