import { setMaxListeners } from "node:events";
import { setImmediate as nextTurn } from "node:timers/promises";

/**
 * Background work. A job is a single-pass function that returns true when more
 * is waiting. Passes of one job never overlap, and requests run between them.
 */
export function createJobs(log) {
  const jobs = new Map();
  const tracked = new Set();
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);

  const report = (err) => log.error({ err }, "A background job failed");

  async function drain(job) {
    while (job.wanted) {
      await nextTurn();
      job.wanted = false;
      try {
        if (!stopping.signal.aborted && (await job.pass()) === true)
          job.wanted = true;
      } catch (error) {
        report(error);
      }
    }
    job.running = null;
  }

  function wake(name) {
    const job = jobs.get(name);
    job.wanted = true;
    return (job.running ??= drain(job));
  }

  async function idle() {
    const busy = () => [
      ...tracked,
      ...[...jobs.values()].map((job) => job.running),
    ];
    while (busy().some(Boolean)) await Promise.all(busy());
  }

  return {
    wake,
    /** Aborts when the server begins to shut down. */
    stopping: stopping.signal,

    /** For work that a pass leaves running, so that a slow task delays no other. */
    track(work) {
      const settled = work.catch(report).then(() => tracked.delete(settled));
      tracked.add(settled);
    },

    add(name, everyMs, pass) {
      jobs.set(name, { name, everyMs, pass });
    },

    start() {
      for (const job of jobs.values()) {
        job.timer = setInterval(wake, job.everyMs, job.name);
        wake(job.name);
      }
    },

    /** Runs every job, and whatever they wake, until nothing is due. */
    runDue() {
      for (const name of jobs.keys()) wake(name);
      return idle();
    },

    stop() {
      stopping.abort();
      for (const job of jobs.values()) clearInterval(job.timer);
      return idle();
    },
  };
}
