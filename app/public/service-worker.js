// Keeps the app's own files for a start without the server, and opens the card
// of a clicked notification. The server's data never passes through here.
importScripts("shell-files.js");

const { version, files } = self.SHELL;
const { scope } = self.registration;
const PAGE_TIMEOUT_MS = 3000;

async function keepShell() {
  const cache = await caches.open(version);
  await cache.addAll(files);
  await self.skipWaiting();
}

async function dropOlderShells() {
  for (const name of await caches.keys()) {
    if (name !== version) await caches.delete(name);
  }
  await self.clients.claim();
}

/** The server's page if it answers in time, so that an update shows at once. */
async function page(request) {
  const answer = await Promise.race([
    fetch(request).catch(() => null),
    new Promise((resolve) => setTimeout(resolve, PAGE_TIMEOUT_MS)),
  ]);
  return answer?.status < 500 ? answer : kept(`${scope}index.html`);
}

async function kept(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

async function openScreen(path) {
  const [tab] = await self.clients.matchAll({ type: "window" });
  if (!tab) return self.clients.openWindow(scope + path);
  tab.postMessage({ path });
  return tab.focus();
}

self.addEventListener("install", (event) => event.waitUntil(keepShell()));
self.addEventListener("activate", (event) =>
  event.waitUntil(dropOlderShells()),
);

self.addEventListener("fetch", (event) => {
  const { request } = event;
  if (!request.url.startsWith(scope)) return;
  event.respondWith(
    request.mode === "navigate" ? page(request) : kept(request),
  );
});

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openScreen(event.notification.data.path));
});
