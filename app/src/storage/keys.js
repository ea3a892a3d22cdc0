/** Every name that the app stores something under. */
export default {
  token: "webhook-inbox.token",
  device: "webhook-inbox.device",
  inbox: "webhook-inbox.inbox",
  serverData: "webhook-inbox.server-data",
};
