import { aimOf, forKind } from "./aim.js";
import { look } from "./checks/look.js";
import { interpret } from "./sentence/interpret.js";

const INTERVAL_NAMES = {
  5: "Every 5 minutes",
  15: "Every 15 minutes",
  60: "Every hour",
  1440: "Once a day",
};
const NOTHING_READ = "Nothing is read until the lines above are complete.";
const NOT_FOUND =
  "What to watch there is not clear. Pick one of the candidates, or name it the way the page does.";

const line = (text, note, hint) => ({
  text: hint || [text, note].filter(Boolean).join("\n"),
  missing: Boolean(hint),
});

function excerptOf({ targetUrl }, { excerpt = null, address }) {
  return excerpt && address !== targetUrl
    ? `${excerpt}\nRead from ${address}`
    : excerpt;
}

/**
 * The columns that hold what a first `look` found. Only the value line, the
 * excerpt, the warnings and the candidates quote the page: an agent may be
 * shown the other lines.
 */
export async function previewColumns({ reader }, asked, found) {
  const watch = { ...asked, ...found.becomes };
  const { notes, missing, intervalMin } = interpret(watch.sentence);
  const { error, beyondLimits, candidates, warnings = [] } = found;
  const words = watch.kind ? await reader.describe(forKind(watch)) : {};
  const hints = {
    target: beyondLimits && error,
    condition: error && candidates && NOT_FOUND,
    ...missing,
  };
  const confirmable = !hints.target && !hints.condition;
  const unread = `${error} You can still confirm: the first good read becomes the baseline.`;

  return {
    ...aimOf(watch),
    host: URL.parse(watch.targetUrl)?.hostname ?? null,
    preview: JSON.stringify({
      target: line(watch.targetUrl, notes.target, hints.target),
      kind: line(words.kind, notes.kind, hints.kind),
      condition: line(words.condition, notes.condition, hints.condition),
      intervalNote: notes.interval,
      notedInterval: intervalMin,
      value: line(found.value, null, !found.first && (error ?? NOTHING_READ)),
      excerpt: excerptOf(watch, found),
      warnings: error && confirmable ? [unread] : warnings,
      candidates: candidates ?? [],
      confirmable,
    }),
  };
}

/** Reads the target once, if the sentence says enough, and gives those columns. */
export async function readPreview(services, watch) {
  const found =
    watch.kind && watch.targetUrl ? await look(services, watch) : {};
  return previewColumns(services, watch, found);
}

/** The preview column with its condition worded anew, without a fetch. */
export async function restateCondition({ reader }, watch) {
  const stored = JSON.parse(watch.preview);
  if (stored.condition.missing) return {};
  const { condition } = await reader.describe(forKind(watch));
  stored.condition = line(condition, interpret(watch.sentence).notes.condition);
  return { preview: JSON.stringify(stored) };
}

/** A later read that failed adds only its candidates to a running watch's preview. */
export function updatedPreview({ preview }, later) {
  const { value, candidates } = JSON.parse(later.preview);
  if (!value.missing) return later.preview;
  return candidates.length > 0
    ? JSON.stringify({ ...JSON.parse(preview), candidates })
    : preview;
}

export function presentPreview(watch) {
  const { intervalMin, lastValue, lastChangedAt } = watch;
  const stored = JSON.parse(watch.preview);
  const lines = {
    target: stored.target,
    kind: stored.kind,
    condition: stored.condition,
    interval: line(
      INTERVAL_NAMES[intervalMin],
      intervalMin === stored.notedInterval && stored.intervalNote,
    ),
    value: lastValue === null ? stored.value : line(lastValue),
  };
  const isDraft = watch.state === "draft";
  // A failed read's warning is about confirming.
  const warns = isDraft || !stored.value.missing;
  return {
    preview: Object.entries(lines).map(([name, rest]) => ({ name, ...rest })),
    // These two describe the page as it was before it changed.
    excerpt: lastChangedAt ? null : stored.excerpt,
    warnings: warns && !lastChangedAt ? stored.warnings : [],
    candidates: stored.candidates,
    confirmable: isDraft && stored.confirmable,
  };
}

/** The hint of the first line that keeps these columns from running, if any. */
export function obstacleIn({ preview }) {
  const { target, condition } = JSON.parse(preview);
  return [target, condition].find(({ missing }) => missing)?.text;
}
