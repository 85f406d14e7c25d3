// Pure transitions of a survey's upload state. The queue is the set of surveys whose status is `queued`.

const RETRY_DELAYS_MS = [30000, 120000, 600000, 3600000];
export const MAX_FAILURE_COUNT = 5;

export const getRetryDelayMs = (failureCount) => RETRY_DELAYS_MS[failureCount - 1] ?? RETRY_DELAYS_MS.at(-1);

export const isEditable = (survey) => survey.status === 'draft' || survey.status === 'in_progress';

export const isUnsynced = (survey) => survey.status !== 'synced';

export const isAwaitingUpload = (survey) => !isEditable(survey) && isUnsynced(survey);

/** A request with an unknown outcome can still commit, so its content must stay frozen. */
export const canRevertToDraft = (survey) =>
  (survey.status === 'queued' || survey.status === 'failed') && !survey.hasUnknownOutcome;

/** A `nextAttemptAt` further away than its own delay predates a backward clock change and is due now. */
export function getAttemptDelayMs(survey, now) {
  const delayMs = survey.nextAttemptAt - now;
  return survey.failureCount === 0 || delayMs > getRetryDelayMs(survey.failureCount)
    ? 0
    : Math.max(0, delayMs);
}

const CLEARED_ATTEMPTS = { failureCount: 0, nextAttemptAt: null, lastError: null };

export const markQueued = (survey, now) => ({
  ...survey,
  ...CLEARED_ATTEMPTS,
  status: 'queued',
  nextAttemptAt: now,
});

export const markDraft = (survey) => ({
  ...survey,
  ...CLEARED_ATTEMPTS,
  status: 'draft',
  submissionId: null,
  summary: null,
});

export const markSynced = (survey) => ({
  ...survey,
  ...CLEARED_ATTEMPTS,
  status: 'synced',
  hasUnknownOutcome: false,
});

/** Applies a failed attempt. Without `consumesAttempt` it changes neither `failureCount` nor the schedule. */
export function markAttemptFailed(survey, { reason, isOutcomeUnknown, consumesAttempt }, now) {
  const failureCount = survey.failureCount + (consumesAttempt ? 1 : 0);
  const hasFailed = failureCount >= MAX_FAILURE_COUNT;
  const nextAttemptAt = consumesAttempt ? now + getRetryDelayMs(failureCount) : survey.nextAttemptAt;
  return {
    ...survey,
    status: hasFailed ? 'failed' : 'queued',
    failureCount,
    nextAttemptAt: hasFailed ? null : nextAttemptAt,
    lastError: reason,
    hasUnknownOutcome: survey.hasUnknownOutcome || isOutcomeUnknown,
  };
}

/** A survey stored as `syncing` was interrupted while its request may have been in flight. */
export const recoverInterruptedUpload = (survey) =>
  survey.status === 'syncing' ? { ...survey, status: 'queued', hasUnknownOutcome: true } : survey;
