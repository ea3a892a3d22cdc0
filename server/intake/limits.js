/** Real payloads stay under 20; printing and storing one recurses. */
export const JSON_MAX_DEPTH = 64;
/** 25 MB of empty objects would take seconds to parse. */
export const JSON_MAX_CONTAINERS = 1_000_000;
/** So would one object with millions of fields. */
export const JSON_OBJECT_MAX_FIELDS = 100_000;
export const FORM_MAX_FIELDS = 1000;
/** Bodies over 1 MB. Each may be 25 MB, and several times that once parsed. */
export const LARGE_BODIES_AT_ONCE = 3;

/** Room for a CI matrix or an alert storm, but not for a runaway loop. */
export const REQUESTS_PER_KEY_MINUTE = 1000;
export const BAD_KEYS_PER_ADDRESS_MINUTE = 300;
