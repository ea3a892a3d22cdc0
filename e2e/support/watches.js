import assert from "node:assert/strict";
import { eventually } from "../../server/testing/eventually.js";
import { startSite } from "../../server/testing/site.js";
import { openApp, shown } from "./app.js";
import { startTestServer } from "./server.js";
import { stepsOn } from "./steps.js";

function watchStepsOn(page) {
  const steps = stepsOn(page);
  return {
    ...steps,
    page,
    async read(sentence) {
      await steps.type("watch-sentence", sentence);
      await steps.press("watch-read");
    },
    loses: (testID) => shown(page, testID).waitFor({ state: "detached" }),
    isOff: (testID) =>
      eventually(async () => assert.ok(await shown(page, testID).isDisabled())),
    /** The removed and added words of the diffs on screen. */
    marks: (words) =>
      eventually(async () =>
        assert.deepEqual(
          await shown(page, /^diff-(removed|added)$/).allTextContents(),
          words,
        ),
      ),
  };
}

/** A server, a site to watch and an owner. `open(path)` gives the steps on a page. */
export async function startWatching(t, { plan = "watch" } = {}) {
  // Without pacing, no check waits a second for its second read.
  const server = await startTestServer(t, { env: { RATE_LIMITS: "off" } });
  const site = await startSite(t);
  const owner = await server.signIn({ plan });
  return {
    server,
    site,
    owner,
    open: async (path, options) =>
      watchStepsOn(await openApp(t, server, { owner, path, ...options })),
  };
}
