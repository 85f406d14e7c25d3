import pLimit from 'p-limit';
import { createUploadPayload } from '../../models/surveyDocuments.js';
import { summarizeStops } from '../../models/surveyTotals.js';
import { getAttemptDelayMs, markAttemptFailed, markQueued, markSynced } from '../../models/uploadQueue.js';
import { attemptUpload } from '../../services/sync/attemptUpload.js';

const UPLOAD_CONCURRENCY = 3;

/** Uploads queued surveys while `canSync()` holds, each on its own backoff schedule. */
export function createUploadQueue(repository, { clock, userApi, canSync, isForwardingEnabled, onSettled }) {
  const { enqueue, getSurvey, getStops, saveSurvey, commitSurvey } = repository;
  const limitUploads = pLimit(UPLOAD_CONCURRENCY);
  const activeUploads = new Map();
  let cancelTimer;

  const listIdleSurveys = () =>
    repository.listSurveys().filter((survey) => survey.status === 'queued' && !activeUploads.has(survey.id));

  /** Stores `syncing` before the request is sent, so that an interruption is known after a restart. */
  async function beginAttempt(surveyId) {
    const survey = getSurvey(surveyId);
    if (survey?.status !== 'queued' || !canSync()) return null;
    await repository.reloadMissingStops(surveyId);
    const payload = createUploadPayload(survey, getStops(surveyId));
    if (Object.entries(survey.summary).some(([name, count]) => payload.survey.summary[name] !== count)) {
      await saveSurvey({ ...survey, status: 'failed', lastError: 'corrupt' });
      return null;
    }
    try {
      await commitSurvey({ ...survey, status: 'syncing' });
      return payload;
    } catch {
      const failure = { reason: 'storage', isOutcomeUnknown: false, consumesAttempt: true };
      await saveSurvey(markAttemptFailed(survey, failure, clock.now()));
      return null;
    }
  }

  async function uploadSurvey(surveyId, isDue) {
    const payload = await enqueue(() => beginAttempt(surveyId));
    if (!payload) return;
    const failure = await attemptUpload(userApi, payload);
    await enqueue(async () => {
      const survey = getSurvey(surveyId);
      await saveSurvey(
        failure
          ? markAttemptFailed(survey, { ...failure, consumesAttempt: isDue && canSync() }, clock.now())
          : { ...markSynced(survey), externalStatus: isForwardingEnabled() ? 'pending' : 'off' },
      );
      onSettled(getSurvey(surveyId));
    });
  }

  function scheduleNextAttempt() {
    cancelTimer?.();
    const delays = listIdleSurveys().map((survey) => getAttemptDelayMs(survey, clock.now()));
    if (canSync() && delays.length > 0) {
      cancelTimer = clock.setTimeout(() => uploadQueuedSurveys(), Math.min(...delays));
    }
  }

  /** Attempts each due survey, and with `ignoreBackoff` every queued one. Resolves when the attempts have settled. */
  async function uploadQueuedSurveys({ ignoreBackoff = false } = {}) {
    for (const survey of canSync() ? listIdleSurveys() : []) {
      const isDue = getAttemptDelayMs(survey, clock.now()) === 0;
      if (!isDue && !ignoreBackoff) continue;
      const upload = limitUploads(uploadSurvey, survey.id, isDue).finally(() => {
        activeUploads.delete(survey.id);
        scheduleNextAttempt();
      });
      activeUploads.set(survey.id, upload);
    }
    scheduleNextAttempt();
    await Promise.all(activeUploads.values());
  }

  return {
    uploadQueuedSurveys,

    /**
     * Gives a failed survey a new series of attempts, and tries a queued one ahead of its schedule. With
     * `omitUnreadableStops` the `submissionId` stays, so an earlier complete upload that commits first prevails.
     */
    async retryUpload(surveyId, { omitUnreadableStops = false } = {}) {
      await enqueue(async () => {
        const survey = getSurvey(surveyId);
        const summary = omitUnreadableStops ? summarizeStops(getStops(surveyId)) : survey.summary;
        if (survey.status === 'failed') await saveSurvey({ ...markQueued(survey, clock.now()), summary });
      });
      await uploadQueuedSurveys({ ignoreBackoff: true });
    },

    stop: () => cancelTimer?.(),
  };
}
