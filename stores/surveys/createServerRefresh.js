import pLimit from 'p-limit';
import { localStopSchema, localSurveySchema, serverSurveyFieldsSchema } from '../../models/surveySchema.js';
import { isUnsynced } from '../../models/uploadQueue.js';
import { UserFacingError } from '../../models/UserFacingError.js';
import { createRetryingTask } from '../../services/sync/createRetryingTask.js';

const RESTORE_CONCURRENCY = 4;
const MAX_POLL_DELAY_MS = 600000;

/** Reads synced surveys back from the server: restored checklists, corrections and the external status. */
export function createServerRefresh(repository, { clock, userApi, functionsApi, canSync }) {
  const { enqueue, getSurvey, getStops, listSurveys, storeServerCopy } = repository;

  async function applyServerSurvey(document) {
    const localSurvey = getSurvey(document.id);
    // The upload queue alone decides when a local survey becomes synced.
    if (localSurvey && isUnsynced(localSurvey)) return;
    const externalStatus = document.externalStatus ?? localSurvey?.externalStatus;
    const survey = localSurveySchema.parse({ ...document, externalStatus });
    const hasCorruptStops = getStops(survey.id)?.length < survey.summary.stopCount;
    const areStopsCurrent =
      localSurvey !== undefined && localSurvey.correctedAt === survey.correctedAt && !hasCorruptStops;
    if (
      areStopsCurrent &&
      Object.keys(serverSurveyFieldsSchema.shape).every((name) => survey[name] === localSurvey[name])
    ) {
      return;
    }
    const stops = areStopsCurrent
      ? null
      : (await userApi.listStops(survey.id)).map((stop) => localStopSchema.parse(stop));
    await enqueue(() => storeServerCopy(survey, stops));
  }

  async function refreshSurvey(surveyId) {
    const document = canSync() && (await userApi.getSurvey(surveyId));
    if (document) await applyServerSurvey(document);
  }

  const listPendingIds = () =>
    listSurveys().flatMap((survey) => (survey.externalStatus === 'pending' ? survey.id : []));

  // Firestore Lite has no listeners.
  const externalStatusPoll = createRetryingTask({
    clock,
    getDelayMs: (pollCount) => Math.min(MAX_POLL_DELAY_MS, 1000 * 1.5 ** pollCount),
    async task() {
      await pLimit(RESTORE_CONCURRENCY).map(listPendingIds(), refreshSurvey);
      if (canSync() && listPendingIds().length > 0) throw new Error('externalStatus is still "pending"');
    },
  });

  return {
    refreshSurvey,
    pollExternalStatus: externalStatusPoll.requestRun,
    stop: externalStatusPoll.stop,

    pullChanges: async () => pLimit(RESTORE_CONCURRENCY).map(await userApi.listSurveys(), applyServerSurvey),

    async retryExternalSync(surveyId) {
      await functionsApi.retryExternalSync({ surveyId }).catch((cause) => {
        if (cause.code !== 'functions/failed-precondition') throw cause;
        throw new UserFacingError('Link your checklist account in Settings first.', { cause });
      });
      await refreshSurvey(surveyId);
      externalStatusPoll.requestRun();
    },
  };
}
