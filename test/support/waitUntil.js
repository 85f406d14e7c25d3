import pRetry from 'p-retry';

const POLL_OPTIONS = { retries: 600, factor: 1, minTimeout: 100 };

/** Resolves with the first truthy result of `getValue`, or rejects after about a minute. */
export const waitUntil = (getValue) =>
  pRetry(
    async () => (await getValue()) || Promise.reject(new Error(`Timed out waiting for ${getValue}`)),
    POLL_OPTIONS,
  );
