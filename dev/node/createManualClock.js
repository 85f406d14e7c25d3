/** A clock that moves only when told to. Timeouts follow `advanceBy` but not `jumpBy`, as on a phone. */
export function createManualClock(startTime, timeZone = 'America/Toronto') {
  const timeouts = new Set();
  let monotonicMs = 0;
  let offsetMs = startTime;

  return {
    now: () => offsetMs + monotonicMs,
    getTimeZone: () => timeZone,

    setTimeout(callback, delayMs) {
      const timeout = { callback, dueAt: monotonicMs + delayMs };
      timeouts.add(timeout);
      return () => timeouts.delete(timeout);
    },

    /** Lets `durationMs` pass, then fires the timeouts that are due. */
    advanceBy(durationMs) {
      monotonicMs += durationMs;
      for (const timeout of [...timeouts].filter(({ dueAt }) => dueAt <= monotonicMs)) {
        if (timeouts.delete(timeout)) timeout.callback();
      }
    },

    /** Changes the wall-clock time without firing timeouts: a clock change, or time spent suspended. */
    jumpBy(durationMs) {
      offsetMs += durationMs;
    },
  };
}
