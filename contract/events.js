/** The `type` of each message on the /live socket. */
export const EVENTS = {
  hello: "hello",
  ready: "ready",
  ping: "ping",
  pong: "pong",
  alert: "alert",
  ack: "ack",
  notificationCreated: "notification.created",
  notificationUpdated: "notification.updated",
  notificationDeleted: "notification.deleted",
  /** Many cards changed at once, as when a digest releases them. */
  inboxChanged: "inbox.changed",
  watchChecked: "watch.checked",
  watchesChanged: "watches.changed",
  sourcesChanged: "sources.changed",
  destinationsChanged: "destinations.changed",
  /** An attempt ended, so a card or digest on screen has a new status. */
  deliveriesChanged: "deliveries.changed",
  settingsChanged: "settings.changed",
  userChanged: "user.changed",
};

/** The socket's close code once its token is no longer good. */
export const SIGNED_OUT_CLOSE_CODE = 4401;
