import { availableParallelism } from "node:os";
import { MINUTE_MS } from "@webhook-inbox/contract/time";

const THREADS_MAX = 4;

async function startPool(onFault) {
  const { Piscina } = await import("piscina");
  return new Piscina({
    filename: new URL("./thread.js", import.meta.url).href,
    minThreads: 0,
    // One core is left for sends.
    maxThreads: Math.max(1, Math.min(THREADS_MAX, availableParallelism() - 1)),
    idleTimeout: MINUTE_MS,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  }).on("error", onFault);
}

/**
 * The threads that parse answers, so that no page holds up a send. They start
 * with the first watch, and the main thread never loads a parser.
 */
export function createReader(log) {
  let pool;
  let traits;

  // After a thread fails to start, its pool would leave tasks waiting for good.
  function abandonPool(err) {
    log.error({ err }, "A reader thread failed");
    pool?.then((broken) => broken.destroy());
    pool = null;
  }
  const run = async (name, task) =>
    (await (pool ??= startPool(abandonPool))).run(task, { name });

  return {
    traitsOf: async (kind) => (traits ??= await run("traits"))[kind],
    describe: (watch) => run("describe", watch),

    examine: (task) =>
      run("default", task).catch((err) => {
        if (err.code === "ERR_WORKER_OUT_OF_MEMORY")
          return { error: "The answer needs too much memory to read." };
        log.error({ err }, "A watch's answer could not be read");
        return { error: "The answer could not be read." };
      }),

    close: async () => (await pool)?.destroy(),
  };
}
