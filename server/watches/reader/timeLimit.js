import { Script, createContext } from "node:vm";

const call = new Script("work()");
const context = createContext();

/**
 * What `work` returns, or null if it was stopped. A timer around the thread
 * pool would also count the wait for a free thread, and blame the wrong page.
 */
export function withinTime(timeout, work) {
  context.work = work;
  try {
    return call.runInContext(context, { timeout });
  } catch (error) {
    if (error.code === "ERR_SCRIPT_EXECUTION_TIMEOUT") return null;
    throw error;
  }
}
