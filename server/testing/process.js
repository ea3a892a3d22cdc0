import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { createClient, signIn } from "./client.js";

export const COMMAND = fileURLToPath(new URL("../cli.js", import.meta.url));

/**
 * The real command as a process of its own, on a free loopback port and the
 * real clock. `env` names its storage; `command` is how to start it.
 */
export async function startProcess(env, command = [process.execPath, COMMAND]) {
  const child = spawn(command[0], command.slice(1), {
    env: { PATH: process.env.PATH, PORT: "0", ...env },
  });
  const closed = once(child, "close");
  let output = "";
  for (const stream of [child.stdout, child.stderr])
    stream.setMaxListeners(0).on("data", (text) => (output += text));

  /** The rest of the first line from `start` on that holds `lead`. */
  async function printedAfter(lead, start = 0) {
    for (;;) {
      const at = output.indexOf(lead, start);
      const end = at < 0 ? -1 : output.indexOf("\n", at);
      if (end >= 0) return output.slice(at + lead.length, end);
      const more = once(child.stdout, "data").then(() => true);
      if ((await Promise.race([more, closed])) !== true)
        throw new Error(`The server ended: ${output}`);
    }
  }

  const url = new URL(await printedAfter("is ready. Open ")).origin;
  return {
    ...createClient(url),
    url,
    pid: child.pid,
    output: () => output,
    signIn(options) {
      const start = output.length;
      const codeFor = (email) => printedAfter(`code for ${email}: `, start);
      return signIn(url, codeFor, options);
    },
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      const [exitCode] = await closed;
      return exitCode;
    },
  };
}
