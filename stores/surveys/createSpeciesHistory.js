import { compareByCreatedAt } from '../../models/primitiveSchemas.js';
import { HISTORY_STOP_LIMIT } from '../../models/species/ranking.js';
import { isCounted } from '../../models/surveyTotals.js';

/** Derives the input of `rankSpecies` from the most recent stored stops, so that a tap writes no index. */
export function createSpeciesHistory({ enqueue, listSurveys, getStops, readStops, countStoredStops }) {
  const entriesBySurveyId = new Map();

  const createEntries = (survey, stops) =>
    stops.filter(isCounted).map((stop) => ({
      surveyId: survey.id,
      routeId: survey.routeId,
      stopId: stop.id,
      stationId: stop.stationId,
      speciesCodes: stop.observations.map((observation) => observation.speciesCode),
    }));

  /** Returns the project's latest surveys that hold HISTORY_STOP_LIMIT stops, oldest first. */
  function listRecentSurveys(projectId) {
    const surveys = listSurveys()
      .filter((survey) => survey.projectId === projectId)
      .sort(compareByCreatedAt);
    let stopCount = 0;
    const startIndex = surveys.findLastIndex(
      (survey) => (stopCount += countStoredStops(survey.id)) > HISTORY_STOP_LIMIT,
    );
    return surveys.slice(Math.max(0, startIndex));
  }

  return {
    async loadSpeciesHistory(projectId) {
      // Waits in the queue until the headers are loaded.
      const surveys = await enqueue(() => listRecentSurveys(projectId));
      await Promise.all(
        surveys
          .filter((survey) => !entriesBySurveyId.has(survey.id))
          .map(async (survey) =>
            entriesBySurveyId.set(survey.id, createEntries(survey, await readStops(survey.id))),
          ),
      );
    },

    /** Complete once `loadSpeciesHistory(projectId)` has resolved. */
    getSpeciesHistory: (projectId, currentStopId) =>
      listRecentSurveys(projectId)
        .flatMap((survey) =>
          getStops(survey.id)
            ? createEntries(survey, getStops(survey.id))
            : (entriesBySurveyId.get(survey.id) ?? []),
        )
        .filter((entry) => entry.stopId !== currentStopId)
        .slice(-HISTORY_STOP_LIMIT),
  };
}
