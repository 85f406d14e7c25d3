import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import { createStopChecklist } from './checklist.js';
import { finishRun, recordSentStop, startRun } from './forwardingState.js';
import { ProviderError } from './ProviderError.js';
import { sendAuthorizedRequest } from './tokens.js';

export const RETRY_POLICY = {
  /** Retries per checklist. The delay starts at `initialDelayMs` and doubles. */
  retryCount: 3,
  initialDelayMs: 500,
  /** A longer Retry-After fails the run instead of delaying it. */
  maxRetryAfterMs: 30000,
  /** No attempt starts later, which leaves time to record the result before FORWARDING_TIMEOUT_SECONDS. */
  maxRunDurationMs: 7 * 60000,
  /** An event that is still being redelivered at this age sets `failed` without a request. */
  maxEventAgeMs: 60 * 60000,
};

function postChecklist(context, checklist, deadline) {
  const { provider, retryPolicy } = context;
  const isRetryable = ({ error }) =>
    error.code === 'unavailable' &&
    error.retryAfterMs <= retryPolicy.maxRetryAfterMs &&
    Date.now() + error.retryAfterMs < deadline;
  return pRetry(
    () =>
      sendAuthorizedRequest(context, checklist.survey.userId, (accessToken) =>
        provider.postChecklist(accessToken, checklist),
      ),
    {
      retries: retryPolicy.retryCount,
      minTimeout: retryPolicy.initialDelayMs,
      randomize: true,
      shouldRetry: isRetryable,
      onFailedAttempt: async (attempt) => {
        if (attempt.retriesLeft > 0 && isRetryable(attempt)) await sleep(attempt.error.retryAfterMs);
      },
    },
  );
}

/** Posts each counted stop that has not been sent. A refused stop does not prevent the later ones. */
async function postRemainingStops(context, run, deadline) {
  if (!context.provider) throw new ProviderError('unavailable', 'No external provider is configured');
  const stops = (await run.surveyRef.collection('stops').orderBy('order').get()).docs
    .map((snapshot) => snapshot.data())
    .filter((stop) => !stop.skipped && !run.sentStopIds.includes(stop.id));
  let firstRefusal;
  for (const stop of stops) {
    if (Date.now() >= deadline) {
      throw new ProviderError('unavailable', `Deadline exceeded at stop ${stop.id}`);
    }
    try {
      await postChecklist(context, createStopChecklist(run.survey, stop), deadline);
      await recordSentStop(run, stop.id);
    } catch (error) {
      if (error.code !== 'refused') throw error;
      firstRefusal ??= error;
    }
  }
  if (firstRefusal) throw firstRefusal;
}

/** Handles one delivery of an event that occurred at `eventTime`. Rejects only if it must be delivered again. */
export async function forwardSurvey(context, { userId, surveyId, eventTime }) {
  const { logger, retryPolicy } = context;
  const run = await startRun(context, { userId, surveyId });
  if (!run) return;

  const deadline = Math.min(
    Date.now() + retryPolicy.maxRunDurationMs,
    Date.parse(eventTime) + retryPolicy.maxEventAgeMs,
  );
  let failure = null;
  try {
    await postRemainingStops(context, run, deadline);
  } catch (error) {
    failure = error instanceof ProviderError ? error : { code: 'unavailable' };
    logger.warn('Forwarding failed', { userId, surveyId, code: failure.code, reason: error.stack });
  }
  await finishRun(run, failure);
}
