#!/usr/bin/env node
import { parseArgs } from "node:util";
import { HELP } from "./commands/help.js";
import { StartError } from "./platform/errors.js";
import { print } from "./platform/print.js";
import { VERSION } from "./platform/version.js";

const OPERANDS = new Map([
  ["serve", []],
  ["plan", ["EMAIL", "PLAN"]],
  ["backup", ["DIR"]],
]);

const misuse = (fault) => new StartError(`${fault} See webhook-inbox --help.`);

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        demo: { type: "boolean" },
        help: { type: "boolean", short: "h" },
        version: { type: "boolean", short: "v" },
      },
    });
  } catch (error) {
    throw misuse(`${error.message.split(". ")[0]}.`);
  }
}

async function run({ values, positionals: [name = "serve", ...operands] }) {
  if (values.help || name === "help") return print(HELP);
  if (values.version) return print(VERSION);
  const expected = OPERANDS.get(name);
  if (!expected) throw misuse(`There is no command "${name}".`);
  if (operands.length !== expected.length)
    throw misuse(`${name} takes ${expected.join(" and ") || "no arguments"}.`);
  if (values.demo && name !== "serve")
    throw misuse(`--demo does not go with ${name}.`);

  const { default: command } = await import(`./commands/${name}.js`);
  await command(...operands, values);
}

// The database and its backups hold people's messages.
process.umask(0o077);
try {
  await run(readArguments());
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
