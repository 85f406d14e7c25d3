import { createChecklist } from '../../models/surveyDocuments.js';
import { isAwaitingUpload } from '../../models/uploadQueue.js';
import { createChecklistActions } from './createChecklistActions.js';
import { createEntryActions } from './createEntryActions.js';
import { createRouteActions } from './createRouteActions.js';
import { createServerRefresh } from './createServerRefresh.js';
import { createSpeciesHistory } from './createSpeciesHistory.js';
import { createSurveyRepository } from './createSurveyRepository.js';
import { createUploadQueue } from './createUploadQueue.js';

/** Assembles the survey actions around one repository. `lastUpload` is the survey whose attempt settled last. */
export function createSurveysStore({ services: { clock, functionsApi }, storage, ...dependencies }) {
  const context = { ...dependencies, clock, functionsApi };
  const repository = createSurveyRepository({ storage, clock });
  const { store, enqueue, getSurvey, getStops, listSurveys } = repository;
  const serverRefresh = createServerRefresh(repository, context);
  const uploadQueue = createUploadQueue(repository, {
    ...context,
    onSettled(survey) {
      store.setState({ lastUpload: survey });
      markStationsUsed(survey);
      if (survey.externalStatus === 'pending') serverRefresh.pollExternalStatus();
    },
  });

  /** Runs at Submit, at start-up and after each attempt, so a failed write here must not fail the caller. */
  const markStationsUsed = (survey) =>
    dependencies.stations
      .markStationsUsed(
        survey.protocol,
        getStops(survey.id).map((stop) => stop.stationId),
      )
      .catch(() => {});

  async function onSubmitted(surveyId) {
    await markStationsUsed(getSurvey(surveyId));
    uploadQueue.uploadQueuedSurveys();
  }

  return {
    ...store,
    ...createEntryActions(repository),
    ...createRouteActions(repository, context),
    ...createChecklistActions(repository, { onSubmitted }),
    ...createSpeciesHistory(repository),
    ...uploadQueue,
    ...serverRefresh,
    getSurvey,
    getStops,
    getStop: repository.getStop,
    readClock: repository.readClock,
    loadStops: repository.loadStops,
    listOrphanedStopKeys: repository.listOrphanedStopKeys,

    /** Resolves after the headers are loaded and every earlier action has finished. */
    listSurveys: () => enqueue(listSurveys),

    readChecklist: async (surveyId) =>
      createChecklist(getSurvey(surveyId), await repository.readStops(surveyId)),

    async load() {
      await repository.load();
      for (const survey of listSurveys().filter(isAwaitingUpload)) await markStationsUsed(survey);
    },

    stop() {
      uploadQueue.stop();
      serverRefresh.stop();
    },
  };
}
