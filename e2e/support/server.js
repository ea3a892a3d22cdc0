import * as testing from "../../server/testing/server.js";
import { browser } from "./browser.js";

function forBrowser(t, options) {
  // Pages close first, or the server would wait for their open connections.
  t.after(() => Promise.all(browser.contexts().map((each) => each.close())));
  // The browser keeps real time, so the server's clock starts there too.
  return { now: Date.now(), ...options };
}

export const startTestServer = (t, options) =>
  testing.startTestServer(t, forBrowser(t, options));

export const startWithSource = (t, sourceFields, options) =>
  testing.startWithSource(t, sourceFields, forBrowser(t, options));
