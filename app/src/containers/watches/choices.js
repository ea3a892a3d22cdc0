import { WATCH_INTERVALS_MIN } from "@webhook-inbox/contract/enums";

import { t } from "~/i18n";

export const INTERVAL_OPTIONS = WATCH_INTERVALS_MIN.map((value) => ({
  value,
  label: t(`watches.interval.${value}`),
}));

/** The `options` and `value` of a choice among the parts that a read found. */
export const partChoice = ({ candidates, selector, jsonPath }) => ({
  options: candidates.map((candidate) => ({
    value: candidate.selector,
    label: candidate.label,
    description: candidate.text,
  })),
  value: selector ?? jsonPath,
});
