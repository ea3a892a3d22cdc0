export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The `mutedUntil` of a source that is muted until its owner says otherwise. */
export const MUTED_FOR_GOOD = "9999-12-31T00:00:00.000Z";
