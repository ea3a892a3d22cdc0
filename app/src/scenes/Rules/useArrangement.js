import { useState } from "react";

const isOn = (rule) => rule.enabled !== false;

/**
 * An unsaved order and set of switches for the `saved` rules. Each entry is
 * `{place, enabled}`, where `place` is the rule's saved one. It starts afresh
 * when the saved rules change, so it can never undo another device's edit.
 */
export default function useArrangement(saved) {
  const [draft, setDraft] = useState(null);
  const base = JSON.stringify(saved);
  const untouched = saved.map((rule, place) => ({
    place,
    enabled: isOn(rule),
  }));
  if (draft && draft.base !== base) setDraft(null);
  const entries = draft?.base === base ? draft.entries : untouched;
  const replace = (changes) =>
    setDraft({ base, entries: Object.assign([...entries], changes) });

  return {
    entries,
    rules: entries.map(({ place, enabled }) => ({ ...saved[place], enabled })),
    dirty: JSON.stringify(entries) !== JSON.stringify(untouched),
    swap: (a, b) => replace({ [a]: entries[b], [b]: entries[a] }),
    setEnabled: (index, enabled) =>
      replace({ [index]: { ...entries[index], enabled } }),
    undo: () => setDraft(null),
  };
}
