import assert from "node:assert/strict";
import { after } from "node:test";
import { chromium } from "playwright-core";
import { findChromium } from "../../scripts/find-chromium.js";

const executablePath = await findChromium();
assert.ok(executablePath, "No Chromium was found. `npm test` installs one.");

/** One browser serves a whole test file; each test has a profile of its own. */
export const browser = await chromium.launch({
  executablePath,
  args: [
    // Keeps test alerts off the desktop, and readable where there is none.
    "--disable-features=NativeNotifications,SystemNotifications",
  ],
});
after(() => browser.close());
