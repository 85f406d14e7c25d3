export const systemClock = {
  now: () => Date.now(),

  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,

  /** Returns a function that cancels the timeout. */
  setTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
