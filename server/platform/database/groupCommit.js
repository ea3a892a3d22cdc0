import { setImmediate as nextTurn } from "node:timers/promises";
import { isOutage, orTimeOut } from "./outage.js";
import { leanTransaction } from "./transactions.js";

// Bounds how long one commit keeps other work waiting.
const BATCH_MAX = 256;
const GATHER_MAX_MS = 10;

/**
 * Lets requests that arrive together share one transaction and one sync.
 * `write(trx, items)` gives a result or an Error for each item, in order.
 */
export function groupCommit(db, write) {
  const waiting = [];
  let draining = false;

  async function commit(batch) {
    try {
      const items = batch.map((entry) => entry.item);
      const results = await orTimeOut(
        leanTransaction(db, (trx) => write(trx, items)),
      );
      results.forEach((result, index) => {
        if (result instanceof Error) batch[index].reject(result);
        else batch[index].resolve(result);
      });
    } catch (error) {
      // One item may be to blame, and it must not take the others with it.
      const tryAlone = batch.length > 1 && !isOutage(error);
      for (const entry of batch) {
        if (tryAlone) await commit([entry]);
        else entry.reject(error);
      }
    }
  }

  // Node accepts one connection a turn, so senders that each open one trickle in.
  async function letArrivalsGather() {
    const deadline = performance.now() + GATHER_MAX_MS;
    await nextTurn();
    let seen = 0;
    while (seen < waiting.length && performance.now() < deadline) {
      seen = waiting.length;
      await nextTurn();
    }
  }

  async function drain() {
    draining = true;
    while (waiting.length > 0) {
      await letArrivalsGather();
      await commit(waiting.splice(0, BATCH_MAX));
    }
    draining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!draining) drain();
    });
}
