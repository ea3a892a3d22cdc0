const STATES = { granted: "granted", default: "askable", denied: "blocked" };

export default {
  /** As on a phone, or "unsupported", which any page on plain HTTP is. */
  async read() {
    return navigator.serviceWorker && window.Notification
      ? STATES[Notification.permission]
      : "unsupported";
  },

  ask: () => Notification.requestPermission(),

  // No page may open the browser's settings.
  openSettings: null,
};
