// Browsers offer service workers only over HTTPS and on localhost.
const workers = navigator.serviceWorker;

// Offline this fails, and the worker that is already installed carries on.
workers?.register("/app/service-worker.js").catch(() => {});

/** Resolves to the registration of public/service-worker.js, if there can be one. */
export default workers?.ready;
