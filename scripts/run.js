import { spawnSync } from "node:child_process";

/** Runs a fixed command line, and ends this process if it fails. */
export function run(commandLine, { cwd, env } = {}) {
  const { status } = spawnSync(commandLine, {
    cwd,
    env: { ...process.env, ...env },
    // Windows starts npm and npx only through a shell.
    shell: true,
    // Progress goes to standard error, leaving `npm pack --json` its output.
    stdio: ["ignore", process.stderr, process.stderr],
  });
  if (status !== 0) {
    console.error(`Failed: ${commandLine}`);
    process.exit(status ?? 1);
  }
}
