import { v4 as createUuid } from 'uuid';
import { getLocalStart } from '../../models/formSchemas.js';
import { formatQuantity } from '../../models/labels.js';
import { FORMAT_VERSION } from '../../models/limits.js';
import { formatInstant } from '../../models/primitiveSchemas.js';
import {
  getActiveStations,
  getPlannedStopCount,
  getStopLimit,
  getUnvisitedStations,
} from '../../models/stations.js';
import * as lifecycle from '../../models/stopLifecycle.js';
import { fieldValueSchema, localSurveySchema } from '../../models/surveySchema.js';
import { parseUserInput, UserFacingError } from '../../models/UserFacingError.js';

const isWaiting = (stop) => lifecycle.getStopState(stop) === 'waiting';

/** Ends each started open stop and drops each one that was never started. */
export async function closeOpenStops({ getStops, saveStop, removeStop }, surveyId, now) {
  for (const stop of getStops(surveyId).filter(lifecycle.isOpen)) {
    await (isWaiting(stop) ? removeStop(stop) : saveStop(lifecycle.endStop(stop, now)));
  }
}

/** Actions that start a survey and move it from stop to stop. The survey is valid after each of their writes. */
export function createRouteActions(repository, { userId, clock, projects, stations }) {
  const { editSurvey, getSurvey, getStop, getStops, saveStop, saveSurvey, removeStop } = repository;

  const loadRoute = async (projectId, version, routeId) =>
    (await stations.loadRoutes(projectId, version)).find((route) => route.id === routeId);

  function createNextStop(survey, station) {
    const stops = getStops(survey.id) ?? [];
    return lifecycle.createStop({ id: createUuid(), survey, order: (stops.at(-1)?.order ?? 0) + 1, station });
  }

  async function markInProgress(survey, now) {
    if (survey.status === 'draft') {
      await saveSurvey({ ...survey, status: 'in_progress', updatedAt: formatInstant(now) });
    }
  }

  /** Adds a waiting stop at the next unvisited station, unless the route is complete or `maxStops` is reached. */
  async function advanceRoute(survey, now) {
    const route = await loadRoute(survey.projectId, survey.protocol.protocolVersion, survey.routeId);
    const stops = getStops(survey.id);
    if (stops.some(lifecycle.isOpen) || stops.length >= getPlannedStopCount(survey, route, stops)) return;
    await saveStop(createNextStop(survey, getUnvisitedStations(route, stops)[0]));
    await markInProgress(survey, now);
  }

  return {
    /**
     * Creates a survey and starts its first stop's timer. A repeated call with the same `id` changes nothing.
     * `setup` holds `observers` and optionally `weather`, `date` and `startTime`. Resolves with the id.
     */
    startSurvey({ id = createUuid(), projectId, routeId, firstStationId, ...setup }) {
      const now = repository.readClock();
      return repository.enqueue(async () => {
        if (getSurvey(id)) return id;
        const version = projects.getMembership(projectId)?.downloadedVersion;
        const download = await projects.loadDownload(projectId, version);
        if (!download) throw new UserFacingError('Download this project before starting a survey.');
        const route = await loadRoute(projectId, version, routeId);
        const activeStations = getActiveStations(route);
        if (route && activeStations.length === 0) {
          throw new UserFacingError('This route has no active stations.');
        }
        const survey = parseUserInput(localSurveySchema, {
          ...getLocalStart(now),
          ...setup,
          formatVersion: FORMAT_VERSION,
          id,
          userId,
          projectId,
          routeId: route?.id,
          routeName: route?.name,
          timeZone: clock.getTimeZone(),
          protocol: download.project,
          status: 'in_progress',
          createdAt: formatInstant(now),
          updatedAt: formatInstant(now),
        });
        const station =
          activeStations.find((candidate) => candidate.id === firstStationId) ?? activeStations[0];
        await saveStop(lifecycle.startStop(createNextStop(survey, station), now));
        await saveSurvey(survey);
        return id;
      });
    },

    endStop: (stopRef) =>
      editSurvey(stopRef.surveyId, (_survey, now) => saveStop(lifecycle.endStop(getStop(stopRef), now))),

    /** Ends the stop and adds the next one. Does nothing unless `stopRef` is the current stop and has started. */
    startNextStop: (stopRef) =>
      editSurvey(stopRef.surveyId, async (survey, now) => {
        const stop = lifecycle.getCurrentStop(getStops(survey.id));
        if (stop.id !== stopRef.id || isWaiting(stop)) return;
        if (lifecycle.isOpen(stop)) await saveStop(lifecycle.endStop(stop, now));
        await advanceRoute(survey, now);
      }),

    /** Ends a started stop and waits at `station`, which is null for a stop off the route. */
    goToStation: (surveyId, station) =>
      editSurvey(surveyId, async (survey, now) => {
        const stopLimit = getStopLimit(survey.protocol);
        if (getStops(surveyId).filter((stop) => !isWaiting(stop)).length >= stopLimit) {
          throw new UserFacingError(
            `This project allows up to ${formatQuantity(stopLimit, 'stop')} in a survey.`,
          );
        }
        const waitingStop = getStops(surveyId).find(isWaiting);
        if (!waitingStop) await closeOpenStops(repository, surveyId, now);
        await saveStop(
          waitingStop
            ? lifecycle.createStop({ ...waitingStop, survey, station })
            : createNextStop(survey, station),
        );
        await markInProgress(survey, now);
      }),

    skipStop: (stopRef, reason = '') =>
      editSurvey(stopRef.surveyId, async (survey, now) => {
        await saveStop(
          lifecycle.skipStop(getStop(stopRef), parseUserInput(fieldValueSchema.trim(), reason), now),
        );
        await advanceRoute(survey, now);
      }),

    reopenStop: (stopRef) =>
      editSurvey(stopRef.surveyId, async (survey, now) => {
        const stop = getStop(stopRef);
        if (lifecycle.isOpen(stop)) return;
        if (!getStops(survey.id).filter(lifecycle.isOpen).every(isWaiting)) {
          throw new UserFacingError('End the stop you are counting before reopening another.');
        }
        await closeOpenStops(repository, survey.id, now);
        await saveStop(lifecycle.reopenStop(stop, survey.protocol, now));
        await markInProgress(survey, now);
      }),

    deleteStop: (stopRef) =>
      editSurvey(stopRef.surveyId, (survey) => {
        if (getStops(survey.id).length === 1) {
          throw new UserFacingError('A checklist needs at least one stop. Delete the checklist instead.');
        }
        return removeStop(stopRef);
      }),
  };
}
