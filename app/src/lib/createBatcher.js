/**
 * Hands a lone item to `flush` at once, and a flood in one batch per
 * `intervalMs`.
 */
export default function createBatcher(flush, intervalMs) {
  let waiting = [];
  let timer = null;

  function release() {
    const batch = waiting;
    waiting = [];
    clearTimeout(timer);
    timer = null;
    if (batch.length === 0) return;
    timer = setTimeout(release, intervalMs);
    flush(batch);
  }

  return {
    add(item) {
      waiting.push(item);
      if (timer === null) release();
    },

    flushNow: release,

    cancel() {
      clearTimeout(timer);
      waiting = [];
      timer = null;
    },
  };
}
