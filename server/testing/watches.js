import { startTestServer } from "./server.js";
import { startSite } from "./site.js";

/** A small page whose content is `html`. */
export const pageWith = (html) =>
  `<!doctype html><html lang="en"><title>Town library</title><main><h1>Town library</h1><p>Borrow books, films and music, or book a quiet room to work in.</p>${html}</main></html>`;

/** A confirmed watch, with calls for its own routes. */
export async function addWatch(owner, sentence, fields) {
  const draft = await owner.post("/watches", { sentence, ...fields });
  const path = `/watches/${draft.id}`;
  return {
    ...(await owner.post(`${path}/confirm`)),
    path,
    read: () => owner.get(path),
    edit: (change) => owner.patch(path, change),
    check: () => owner.post(`${path}/check`),
    history: async (query = "") =>
      (await owner.get(`${path}/checks${query}`)).items,
  };
}

/**
 * A server, a site and an owner on the Watch plan. Pacing is off unless `paced`,
 * so that no test waits for a second read.
 */
export async function startWithSite(t, { plan = "watch", paced, now } = {}) {
  const site = await startSite(t);
  const server = await startTestServer(t, {
    now,
    env: { RATE_LIMITS: paced ? "on" : "off" },
  });
  return { server, site, owner: await server.signIn({ plan }) };
}
