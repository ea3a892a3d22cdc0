import { execFile } from "node:child_process";
import { COMMAND, startProcess } from "../../server/testing/process.js";
import { createStorage } from "../../server/testing/storage.js";

/** Empty storage on which the real command runs, until the test `t` ends. */
export async function createInstallation(t, settings) {
  const storage = await createStorage();
  const env = {
    ...storage.env,
    RATE_LIMITS: "off",
    ALLOW_PRIVATE_TARGETS: "127.0.0.1",
    ...settings,
  };
  const started = [];
  t.after(async () => {
    await Promise.all(started.map((server) => server.stop("SIGKILL")));
    await storage.remove();
  });

  return {
    env,

    async start(moreEnv, command) {
      const server = await startProcess({ ...env, ...moreEnv }, command);
      started.push(server);
      return server;
    },

    /** Runs the command to its end, and gives `{status, stdout, stderr}`. */
    run: (args, moreEnv) =>
      new Promise((resolve) => {
        execFile(
          process.execPath,
          [COMMAND, ...args],
          { env: { PORT: "0", ...env, ...moreEnv } },
          (error, stdout, stderr) =>
            resolve({ status: error?.code ?? 0, stdout, stderr }),
        );
      }),
  };
}

export const samePortAs = ({ url }) => ({ PORT: new URL(url).port });
