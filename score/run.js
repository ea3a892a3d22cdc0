// Scores the product on a folder of real inputs: `npm run score -- DIR [PART...]`.
// Each file in parts/ exports `async (dir) => [{name, passed, total, ok, failures}]`.
import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import path from "node:path";

const PARTS = new URL("./parts/", import.meta.url);

function stop(message) {
  console.error(message);
  process.exit(2);
}

async function listParts() {
  const files = await readdir(PARTS);
  return files
    .filter((file) => file.endsWith(".js") && !file.endsWith(".test.js"))
    .map((file) => path.basename(file, ".js"))
    .sort();
}

async function scorePart(part, dir) {
  const { default: score } = await import(new URL(`${part}.js`, PARTS));
  try {
    return await score(dir);
  } catch (error) {
    if (error.code !== "ENOENT" || !error.path?.startsWith(dir)) throw error;
    console.log(`--    ${part}: not scored, because ${error.path} is absent`);
    return [];
  }
}

function report({ name, passed, total, ok, failures }) {
  console.log(`${ok ? "ok  " : "FAIL"}  ${name}: ${passed} of ${total}`);
  for (const failure of failures) console.log(`        ${failure}`);
}

const [folder, ...chosen] = process.argv.slice(2);
const known = await listParts();
if (!folder || chosen.some((part) => !known.includes(part))) {
  stop(`Usage: npm run score -- DIR [${known.join(" | ")}]...`);
}
// npm runs scripts from the package's root, wherever the user typed the path.
const dir = path.resolve(process.env.INIT_CWD ?? ".", folder);
if (!existsSync(dir)) stop(`There is no folder ${dir}.`);

const results = [];
for (const part of chosen.length > 0 ? chosen : known) {
  const scores = await scorePart(part, dir);
  scores.forEach(report);
  results.push(...scores);
}
if (results.length === 0) stop(`${dir} holds nothing to score.`);
if (results.some(({ ok }) => !ok)) process.exitCode = 1;
