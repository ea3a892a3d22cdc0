/** From quietest to loudest: code compares reaches by their place here. */
export const REACHES = ["silent", "badge", "banner", "breakthrough"];
export const SOURCE_KINDS = ["token", "webhook", "agent"];
export const CARD_STATES = ["held", "delivered"];

/** Destinations that are reached through the app's own socket. */
export const DEVICE_KINDS = ["phone", "watch", "browser"];
export const DESTINATION_KINDS = [...DEVICE_KINDS, "email", "chat", "webhook"];
export const DESTINATION_STATES = [
  "ready",
  "not_allowed",
  "signed_out",
  "unconfirmed",
  "mail_off",
];
export const DELIVERY_STATUSES = ["pending", "sent", "failed", "skipped"];

export const PLANS = ["trial", "send", "watch"];
export const PRODUCT_IDS = [
  "send_monthly",
  "send_yearly",
  "watch_monthly",
  "watch_yearly",
];

export const WATCH_KINDS = [
  "page_text",
  "page_part",
  "page_any",
  "http_status",
  "json_threshold",
  "feed",
  "releases",
  "number_threshold",
];
export const WATCH_STATES = [
  "draft",
  "active",
  "paused",
  "erroring",
  "deleted",
];
export const WATCH_INTERVALS_MIN = [5, 15, 60, 1440];
export const DEFAULT_WATCH_INTERVAL_MIN = 15;

/** What a rule can test, besides `payload.PATH`. */
export const MESSAGE_FIELDS = ["title", "body", "url", "critical", "event"];
export const RULE_OPS = [
  "contains",
  "notContains",
  "equals",
  "notEquals",
  "matches",
  "gt",
  "lt",
];
export const ACTIVITY_OUTCOMES = [
  "accepted",
  "merged",
  "discarded",
  "repeated",
  "refused",
];

/** In the order of `Date.prototype.getDay`. */
export const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
