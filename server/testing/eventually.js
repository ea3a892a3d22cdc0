import { setTimeout as pause } from "node:timers/promises";

/** Long enough for a slow, busy machine. Only a failing test waits this long. */
export const PATIENCE_MS = 45_000;

/** Repeats `check` until its assertions hold, and gives what it returns. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(100);
    }
  }
}
