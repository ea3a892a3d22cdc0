import { DAY_MS, MINUTE_MS, SECOND_MS } from "./time.js";

const KB = 1024;
const MB = 1024 * KB;

export const TITLE_MAX_CHARS = 120;
export const BODY_MAX_CHARS = 4000;
/** About what an expanded system notification shows. */
export const ALERT_BODY_MAX_CHARS = 500;
/** A cut link would lead somewhere else, so a longer one is dropped. */
export const LINK_MAX_CHARS = 4000;
export const SEND_MAX_BYTES = MB;
/** GitHub's own cap on a payload. */
export const HOOK_MAX_BYTES = 25 * MB;
/** Stripe retries for three days. */
export const IDEMPOTENCY_WINDOW_MS = 3 * DAY_MS;

export const MERGE_WINDOW_MS = 10 * MINUTE_MS;
/** Kept besides a card's first occurrence. */
export const OCCURRENCES_KEPT = 200;
export const PAGE_MAX_ITEMS = 200;
/** Counting stops here, so a huge inbox costs no more than a small one. */
export const COUNT_CAP = 1000;

export const SOURCE_NAME_MAX_CHARS = 40;
/** An account's sources are held in memory together while it is sent to. */
export const SOURCES_MAX = 2000;
export const RULES_MAX = 50;
export const RULE_CONDITIONS_MAX = 10;
export const RULE_FIELD_MAX_CHARS = 200;
export const RULE_VALUE_MAX_CHARS = 500;
export const PREVIEW_SENDS = 50;
export const PREVIEW_PAYLOAD_MAX_BYTES = 64 * KB;

/** Every alert writes one row for each of an account's destinations. */
export const DESTINATIONS_MAX = 50;
export const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];
export const DELIVERY_WAIT_MAX_MS = 7 * DAY_MS;

/** "Be quiet now" lasts at most this long, so it cannot be forgotten for good. */
export const QUIET_NOW_MAX_MS = 7 * DAY_MS;

export const TRIAL_NOTIFICATIONS = 10;
export const CAPPED_WATCHES = 3;

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_MAX_TRIES = 5;
export const PASSKEYS_MAX = 20;
export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

export const SENTENCE_MAX_CHARS = 300;
/** Drafts are free on every plan, so an agent in a loop must not pile them up. */
export const DRAFTS_MAX = 20;
export const DRAFT_LIFETIME_MS = 7 * DAY_MS;
/** A watch keeps its latest checks, and its latest changes however old. */
export const CHECKS_KEPT = 300;
export const CHANGES_KEPT = 100;
export const IGNORES_MAX = 100;
export const COMPARED_LINES_MAX = 50_000;
export const FETCH_TIMEOUT_MS = 15 * SECOND_MS;
export const FETCH_MAX_BYTES = 2 * MB;
export const FETCH_MAX_REDIRECTS = 5;
