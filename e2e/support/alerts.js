import assert from "node:assert/strict";
import { eventually } from "../../server/testing/eventually.js";

/** Runs in each page, and lists the times of its alerts in `raisedAlerts`. */
export function trackAlerts() {
  window.raisedAlerts = [];
  if (!window.isSecureContext) return;
  const { prototype } = ServiceWorkerRegistration;
  const show = prototype.showNotification;
  prototype.showNotification = function (...values) {
    window.raisedAlerts.push(Date.now());
    return show.apply(this, values);
  };
}

/** The system notifications that are showing. */
export function shownAlerts(page) {
  return page.evaluate(async () => {
    const worker = await navigator.serviceWorker.ready;
    // Chromium forgets a notification that is asked for before it is drawn.
    while (Date.now() - window.raisedAlerts.at(-1) < 1000)
      await new Promise((resolve) => setTimeout(resolve, 100));
    return (await worker.getNotifications()).map(
      ({ title, body, tag, silent, requireInteraction, data }) => ({
        title,
        body,
        tag,
        silent,
        requireInteraction,
        data,
      }),
    );
  });
}

/** Waits until the opened app is a destination: earlier sends do not alert it. */
export function whenRegistered(owner, state = "ready") {
  return eventually(async () => {
    const { items } = await owner.get("/destinations");
    assert.equal(items.find(({ kind }) => kind === "browser")?.state, state);
  });
}
