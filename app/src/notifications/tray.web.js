import serviceWorker from "~/lib/serviceWorker";

const CLAIM_MS = 30_000;

/** Every open tab hears an alert; the first to claim it shows it. */
function claim(name) {
  return new Promise((resolve) => {
    navigator.locks.request(name, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock && new Promise((release) => setTimeout(release, CLAIM_MS));
    });
  });
}

async function showing(filter) {
  return (await (await serviceWorker)?.getNotifications?.(filter)) ?? [];
}

async function close(filter) {
  for (const notification of await showing(filter)) notification.close();
}

/** The twin of tray.js. Only a service worker's notifications outlive their tab. */
export default {
  prepare: async () => {},

  async show({ id, tag, path, title, body, sourceName, reach, count, silent }) {
    if (!(await claim(`alert ${id}`))) return;
    const registration = await serviceWorker;
    await registration.showNotification(title, {
      body: [sourceName, body].filter(Boolean).join(": "),
      icon: "/app/icon-192.png",
      tag,
      silent,
      renotify: !silent,
      requireInteraction: reach === "breakthrough",
      data: { tag, path, count },
    });
  },

  list: async () => (await showing()).map(({ data }) => data),
  dismiss: (tag) => close({ tag }),
  dismissAll: () => close(),
  // Only an installed web app has an icon to put it on.
  setBadge: async (count) => navigator.setAppBadge?.(count).catch(() => {}),

  onTap(handler) {
    const follow = ({ data }) => handler(data.path);
    navigator.serviceWorker?.addEventListener("message", follow);
    return () =>
      navigator.serviceWorker?.removeEventListener("message", follow);
  },
};
