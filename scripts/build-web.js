// Exports the web app to app/dist, unless that is already up to date.
import { copyFileSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { relative, sep } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

import { filesAt, fingerprint, isStamped } from "./fingerprint.js";
import { run } from "./run.js";

const INPUTS = [
  "app/app.json",
  "app/babel.config.js",
  "app/index.js",
  "app/public",
  "app/src",
  "contract",
  "package-lock.json",
  "scripts/build-web.js",
];
const DIST = "app/dist";
const STAMP = `${DIST}/.inputs`;
const COMPRESSIBLE = /\.(css|html|js|json|ttf|wasm)$/;
const SHELL_FILE = /\.(css|html|js|png|ttf)$/;
// The highest quality takes many times as long, for a tenth fewer bytes.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

async function precompress(file) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  writeFileSync(`${file}.gz`, await promisify(gzip)(bytes));
}

// The chart draws with it; by default it would come from a CDN.
function addCanvasKit() {
  const wasm = createRequire(import.meta.url).resolve(
    "canvaskit-wasm/bin/full/canvaskit.wasm",
  );
  copyFileSync(wasm, `${DIST}/canvaskit.wasm`);
}

// The service worker keeps these, so that the app starts without its server.
function listShellFiles(version) {
  const files = filesAt(DIST)
    .filter((file) => SHELL_FILE.test(file))
    .map((file) => relative(DIST, file).replaceAll(sep, "/"));
  writeFileSync(
    `${DIST}/shell-files.js`,
    `self.SHELL = ${JSON.stringify({ version, files })};\n`,
  );
}

process.chdir(fileURLToPath(new URL("..", import.meta.url)));
const inputs = fingerprint(
  INPUTS.flatMap(filesAt).filter((file) => !file.endsWith(".test.js")),
);

if (!isStamped(STAMP, inputs)) {
  console.error("Building the web app. The first time takes a minute or two.");
  run("npx expo export --platform web --output-dir dist", {
    cwd: "app",
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  addCanvasKit();
  listShellFiles(inputs);
  await Promise.all(
    filesAt(DIST)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(precompress),
  );
  writeFileSync(STAMP, inputs);
}
