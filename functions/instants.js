/** Returns the ISO 8601 instant `offsetMs` from now. */
export const getInstant = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();

/** True if `instant` is more than `marginMs` from now; false for null or undefined. */
export const isInFuture = (instant, marginMs = 0) => Date.parse(instant) > Date.now() + marginMs;
