// Draws the app's icons. The pictures are committed: run this after changing it.
import { fileURLToPath } from "node:url";
import { chromium } from "playwright-core";

import { findChromium } from "./find-chromium.js";

const BLUE = "#1864ab";
const AMBER = "#ffd43b";

// A shell prompt above an inbox tray, on a square of 100.
const mark = (scale, accent = AMBER) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)"
     stroke-width="7" stroke-linecap="round" stroke-linejoin="round">
    <path d="M32 25 44 35 32 45" fill="none" stroke="#fff"/>
    <path d="M54 45H68" stroke="${accent}"/>
    <path d="M23 60H35L40 68H60L65 60H77V72a5 5 0 0 1-5 5H28a5 5 0 0 1-5-5Z"
          fill="#fff" stroke="#fff" stroke-width="4"/>
  </g>`;
const ground = (radius) =>
  `<rect width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;

const PICTURES = {
  "src/assets/icon.png": [1024, ground(0) + mark(1)],
  // Android crops this one to as little as a circle of 61.
  "src/assets/adaptive-icon.png": [1024, mark(0.68)],
  "src/assets/splash.png": [512, mark(1)],
  "src/assets/status-icon.png": [96, mark(1.5, "#fff")],
  "src/assets/logo.png": [216, ground(22) + mark(1)],
  "public/icon-192.png": [192, ground(22) + mark(1)],
  "public/icon-512.png": [512, ground(0) + mark(0.9)],
};

const browser = await chromium.launch({ executablePath: await findChromium() });
for (const [file, [size, shapes]] of Object.entries(PICTURES)) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  await page.setContent(
    `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${shapes}</svg>`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(`../app/${file}`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
