import assert from "node:assert/strict";
import { join } from "node:path";
import { trackAlerts } from "./alerts.js";
import { browser } from "./browser.js";
import { signedInAs } from "./signedIn.js";
import { PATIENCE_MS } from "../../server/testing/eventually.js";

function collectFaults(context) {
  const faults = [];
  context.on("weberror", (fault) => faults.push(fault.error().stack));
  context.on("console", (message) => {
    // Refused and failed requests are logged too, and tests cause those.
    const isNetwork = /^(Failed to load resource|WebSocket connection)/;
    if (message.type() === "error" && !isNetwork.test(message.text()))
      faults.push(message.text());
  });
  return faults;
}

/**
 * Opens the web app of a test `server` on a phone-sized screen, signed in if
 * there is an `owner`, and gives the Playwright page. An uncaught error, a
 * crashed screen or a breach of the security policy fails the test `t`.
 * Other options go to Playwright's `newContext`.
 */
export async function openApp(
  t,
  server,
  { owner, path = "", width = 390, height = 844, dark, ...contextOptions } = {},
) {
  const context = await browser.newContext({
    ...signedInAs(server, owner),
    viewport: { width, height },
    colorScheme: dark ? "dark" : "light",
    locale: "en-GB",
    timezoneId: "UTC",
    permissions: ["notifications", "clipboard-read", "clipboard-write"],
    ...contextOptions,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  await context.addInitScript(trackAlerts);
  const faults = collectFaults(context);
  t.after(() => assert.deepEqual(faults, []));

  const page = await context.newPage();
  await page.goto(`./${path}`);
  return page;
}

/** The element with this `testID` on the screen in front. */
export function shown(page, testID) {
  return page
    .getByTestId(testID)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

/** Saves `name`.png in the folder that SCREENSHOTS names, if it is set. */
export async function screenshot(page, name) {
  if (!process.env.SCREENSHOTS) return;
  // Lets sheets and screens finish sliding.
  await page.waitForTimeout(600);
  await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });
}
