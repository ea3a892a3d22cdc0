import { CARD_STATES, DELIVERY_STATUSES, DESTINATION_KINDS } from "../enums.js";
import {
  flag,
  id,
  input,
  integer,
  listOf,
  oneOf,
  orNull,
  output,
  pageQuery,
  reach,
  text,
  time,
} from "./common.js";

export const card = output({
  id,
  userId: id,
  sourceId: orNull(id),
  watchId: orNull(id),
  sourceName: text,
  title: text,
  body: text,
  url: orNull(text),
  critical: flag,
  event: orNull(text),
  groupKey: text,
  count: integer,
  firstAt: time,
  lastAt: time,
  state: oneOf(CARD_STATES),
  read: flag,
  reach,
  reason: text,
  digestId: orNull(id),
});

const deliveries = listOf(
  output({
    id,
    destinationId: id,
    notificationId: orNull(id),
    digestId: orNull(id),
    kind: oneOf(DESTINATION_KINDS),
    label: text,
    status: oneOf(DELIVERY_STATUSES),
    attempts: integer,
    error: orNull(text),
  }),
);

export const cardDetail = output({
  ...card.properties,
  heldUntil: orNull(time),
  digest: orNull(output({ id, title: text, at: time })),
  occurrences: listOf(output({ at: time, body: text })),
  deliveries,
});

export const cardQuery = pageQuery({
  state: oneOf(CARD_STATES),
  sourceId: id,
  watchId: id,
  digestId: id,
});
export const cardChange = input({ read: flag }, ["read"]);
export const cardCounts = output({ unread: integer, held: integer });

export const digest = output({
  id,
  title: text,
  count: integer,
  criticalCount: integer,
  at: time,
  reach,
  sources: listOf(output({ name: text, count: integer })),
  notificationIds: listOf(id),
  deliveries,
});
