import pTimeout from 'p-timeout';

export const REQUEST_TIMEOUT_MS = 30000;

/** Rejects with a TimeoutError. Firebase requests cannot be aborted, so `request` may still complete. */
export const withTimeout = (request, milliseconds = REQUEST_TIMEOUT_MS) =>
  pTimeout(request, { milliseconds });
