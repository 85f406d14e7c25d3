import { v4 as createUuid } from 'uuid';
import { createFieldValuesSchema, getStopFields } from '../../models/fieldDefinitions.js';
import { formatInteger } from '../../models/labels.js';
import { LIMITS } from '../../models/limits.js';
import * as observations from '../../models/observations.js';
import {
  pauseStop,
  restartCount,
  setStopDuration,
  setStopTimer,
  startStop,
} from '../../models/stopLifecycle.js';
import { applyFix, setStopPosition, setStopStation } from '../../models/stopPosition.js';
import { runTimer } from '../../models/timer.js';
import { parseUserInput, UserFacingError } from '../../models/UserFacingError.js';

/**
 * Actions that change one stop, each with exactly one storage write. `stopRef` is `{surveyId, id}`.
 * Each resolves with true once the change is stored, or false if it is held in memory for a retry.
 */
export function createEntryActions({ editSurvey, getStop, getStops, saveStop }) {
  const updateStop = (stopRef, transform) =>
    editSurvey(stopRef.surveyId, ({ protocol }, now) => {
      const stop = getStop(stopRef);
      if (!stop) throw new UserFacingError('That stop no longer exists.');
      const updatedStop = transform(stop, protocol, now);
      if (updatedStop === stop) return true;
      // The checkpoint bounds the time that is lost if the clock is set back while the app is not running.
      const { timer } = updatedStop;
      return saveStop(timer?.running ? setStopTimer(updatedStop, runTimer(timer, now)) : updatedStop);
    });

  const updateObservation = (stopRef, observationId, changes) =>
    updateStop(stopRef, (stop, protocol) =>
      observations.updateObservation(stop, protocol, observationId, changes),
    );

  const updateFieldValues = (stopRef, getChanges) =>
    updateStop(stopRef, (stop, protocol) => {
      const values = { ...stop.stopFieldValues, ...getChanges(stop.stopFieldValues) };
      return {
        ...stop,
        stopFieldValues: parseUserInput(createFieldValuesSchema(getStopFields(protocol)), values),
      };
    });

  function requireSurveyCapacity(surveyId) {
    if (
      getStops(surveyId).reduce((sum, stop) => sum + stop.observations.length, 0) >=
      LIMITS.observationsPerSurvey
    ) {
      const limit = formatInteger(LIMITS.observationsPerSurvey);
      throw new UserFacingError(`A survey can hold up to ${limit} entries. Submit it and start another.`);
    }
  }

  return {
    updateObservation,

    addObservation: (stopRef, { id = createUuid(), species, detection = 'heard', wasMissed }) =>
      updateStop(stopRef, (stop, protocol, now) => {
        requireSurveyCapacity(stop.surveyId);
        return observations.addObservation(stop, protocol, { id, species, detection, now, wasMissed });
      }),

    setObservationPosition: (stopRef, observationId, position) =>
      updateObservation(stopRef, observationId, { position }),

    incrementObservationCount: (stopRef, observationId) =>
      updateStop(stopRef, (stop, protocol) => {
        const count = stop.observations.find(({ id }) => id === observationId)?.count + 1;
        return observations.updateObservation(stop, protocol, observationId, { count });
      }),

    toggleRepeatPhase: (stopRef, observationId) =>
      updateStop(stopRef, (stop, protocol, now) =>
        observations.toggleRepeatPhase(stop, protocol, observationId, now),
      ),

    deleteObservation: (stopRef, observationId) =>
      updateStop(stopRef, (stop) => observations.deleteObservation(stop, observationId)),

    undoObservation: (stopRef) => updateStop(stopRef, observations.undoObservation),

    startTimer: (stopRef) => updateStop(stopRef, (stop, _protocol, now) => startStop(stop, now)),

    pauseTimer: (stopRef) => updateStop(stopRef, (stop, _protocol, now) => pauseStop(stop, now)),

    restartCount: (stopRef) => updateStop(stopRef, restartCount),

    setStopDuration: (stopRef, minutes) => updateStop(stopRef, (stop) => setStopDuration(stop, minutes)),

    applyFix: (stopRef, fix) =>
      updateStop(stopRef, (stop, protocol, now) => applyFix(stop, protocol, fix, now)),

    setStopPosition: (stopRef, position, positionSource) =>
      updateStop(stopRef, (stop) => setStopPosition(stop, position, positionSource)),

    setStopStation: (stopRef, station) => updateStop(stopRef, (stop) => setStopStation(stop, station)),

    setStopFieldValues: (stopRef, values) => updateFieldValues(stopRef, () => values),

    incrementStopField: (stopRef, fieldId) =>
      updateFieldValues(stopRef, (values) => ({ [fieldId]: String(Number(values[fieldId] ?? 0) + 1) })),
  };
}
