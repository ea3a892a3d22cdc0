import { cleanText, cutText } from "../../policy/text.js";

const VALUE_MAX_CHARS = 1000;

const storable = (text) => cutText(cleanText(text), VALUE_MAX_CHARS);

const accept = ({ version }, { value, state }) => ({
  value: storable(value),
  baseline: JSON.stringify({ version, value, state }),
});

// A Buffer arrives in a thread as a plain byte array.
const withBuffer = ({ body, ...response }) => ({
  ...response,
  body: body && Buffer.from(body.buffer, body.byteOffset, body.length),
});

/**
 * Reads one answer against the stored `baseline` and `sighting`. Both come and
 * go as JSON, which spares the main thread from handling a page's text. Gives:
 * - `{error}`, `{follow}` or `{becomes}`, as the kind said;
 * - `{sighting}`, a change that another read has to agree with;
 * - `{value, baseline}`, with `first` or the fields of the kind's `compare`.
 */
export function examine(kind, task) {
  const { watch } = task;
  const stored = JSON.parse(task.baseline ?? null);
  const baseline = stored?.version === kind.version ? stored : null;
  const reading = kind.read(withBuffer(task.response), watch, baseline);
  const { error, excerpt, warnings, candidates } = reading;
  if (error) return { error: storable(error), candidates };
  if (reading.follow || reading.becomes) return reading;
  if (!baseline) {
    const shown = { excerpt, warnings, candidates };
    return { ...accept(kind, reading), ...shown, first: true };
  }

  const comparison = kind.compare(baseline, reading, watch);
  if (!comparison.changed || !kind.confirms)
    return { ...comparison, ...accept(kind, reading) };

  const agreed =
    task.sighting &&
    kind.agree(baseline, JSON.parse(task.sighting), reading, watch);
  const confirmed = agreed && kind.compare(baseline, agreed, watch);
  if (!confirmed?.changed) return { sighting: JSON.stringify(reading) };
  const accepted = accept(kind, agreed);
  // The rest of this answer's changes must still be noticed if they last.
  const partial = accepted.baseline !== accept(kind, reading).baseline;
  return { ...confirmed, ...accepted, partial };
}
