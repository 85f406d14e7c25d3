// A timer is `{accumulatedMs, updatedAt, running}`, or null before it starts. `now` is in epoch milliseconds.

export function getElapsedMs(timer, now) {
  if (!timer) return 0;
  return timer.accumulatedMs + (timer.running ? Math.max(0, now - timer.updatedAt) : 0);
}

export const getElapsedSeconds = (timer, now) => Math.floor(getElapsedMs(timer, now) / 1000);

/** Starts or resumes `timer`. On a running timer it records a checkpoint without changing the elapsed time. */
export const runTimer = (timer, now) => ({
  accumulatedMs: getElapsedMs(timer, now),
  updatedAt: now,
  running: true,
});

export const pauseTimer = (timer, now) =>
  timer?.running ? { ...runTimer(timer, now), running: false } : timer;

/** Continues a running `timer` from its value at `previousNow` after the clock was set back to `now`. */
export const rebaseTimer = (timer, previousNow, now) => ({ ...runTimer(timer, previousNow), updatedAt: now });

export const getMinuteOfCount = (elapsedSeconds) => Math.floor(elapsedSeconds / 60) + 1;

export const isTimed = (protocol) => protocol.countMinutes > 0;

export const isExpired = (protocol, elapsedSeconds) =>
  isTimed(protocol) && elapsedSeconds >= protocol.countMinutes * 60;

/** Returns the phase at `elapsedSeconds` with its `index` and `remainingSeconds`, or null after the last. */
export function getPhaseAt(phases, elapsedSeconds) {
  let endSeconds = 0;
  for (const [index, phase] of phases.entries()) {
    endSeconds += phase.durationSeconds;
    if (elapsedSeconds < endSeconds) {
      return { ...phase, index, remainingSeconds: endSeconds - elapsedSeconds };
    }
  }
  return null;
}
