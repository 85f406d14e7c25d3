// State machine of a stop: waiting → running ⇄ paused → ended, or waiting → skipped.
import { getInitialFieldValues, getStopFields } from './fieldDefinitions.js';
import { getPosition, hasPosition } from './geodesy.js';
import { formatInstant } from './primitiveSchemas.js';
import { localStopSchema } from './surveySchema.js';
import { getElapsedSeconds, pauseTimer, runTimer } from './timer.js';
import { UserFacingError } from './UserFacingError.js';

/** A stop reopened within this interval resumes its timer; a later reopening is a correction and stays paused. */
const RESUME_ON_REOPEN_MS = 2 * 60 * 1000;

export function getStopState(stop) {
  if (stop.skipped) return 'skipped';
  if (stop.endedAt !== null) return 'ended';
  if (stop.startedAt === null) return 'waiting';
  return stop.timer.running ? 'running' : 'paused';
}

export const isOpen = (stop) => stop.endedAt === null;

/** Returns the open stop, or the last one if all have ended. `stops` is sorted by `order`. */
export const getCurrentStop = (stops) => stops.find(isOpen) ?? stops.at(-1);

export const getStationFields = (station) => ({
  stationId: station?.id ?? null,
  stationName: station?.name ?? null,
  stationPosition: station ? getPosition(station) : null,
});

/** Returns the stop to `waiting`, without observations and at its station's position, if it has one. */
function resetStop({ id, surveyId, order, stationId, stationName, stationPosition, stopFieldValues }) {
  return localStopSchema.parse({
    id,
    surveyId,
    order,
    stationId,
    stationName,
    stationPosition,
    stopFieldValues,
    ...(stationPosition && { ...stationPosition, positionSource: 'station' }),
  });
}

const getInitialStopFieldValues = (protocol) => getInitialFieldValues(getStopFields(protocol));

export const createStop = ({ id, survey, order, station }) =>
  resetStop({
    id,
    surveyId: survey.id,
    order,
    ...getStationFields(station),
    stopFieldValues: getInitialStopFieldValues(survey.protocol),
  });

/** Like `resetStop`, but keeps a position that the observer chose. A GPS fix may date from the approach. */
export function resetCount(stop) {
  const { lat, lng, positionSource, positionLocked } = stop;
  const isChosen = positionLocked && positionSource === 'map';
  return { ...resetStop(stop), ...(isChosen && { lat, lng, positionSource, positionLocked }) };
}

/** Also clears the counters and checkboxes, which describe the abandoned count. */
export const restartCount = (stop, protocol) =>
  isOpen(stop)
    ? resetCount({
        ...stop,
        stopFieldValues: { ...stop.stopFieldValues, ...getInitialStopFieldValues(protocol) },
      })
    : stop;

/** Replaces the timer and records its value in `elapsedSeconds`. */
export const setStopTimer = (stop, timer) => ({
  ...stop,
  timer,
  elapsedSeconds: getElapsedSeconds(timer, timer.updatedAt),
});

/** Starts a waiting stop or resumes a paused one. */
export function startStop(stop, now) {
  if (!isOpen(stop) || stop.timer?.running) return stop;
  return setStopTimer(
    { ...stop, startedAt: stop.startedAt ?? formatInstant(now) },
    runTimer(stop.timer, now),
  );
}

export const pauseStop = (stop, now) =>
  stop.timer?.running ? setStopTimer(stop, pauseTimer(stop.timer, now)) : stop;

/** `endedAt` is the last instant at which the timer ran, so a later correction does not extend the survey. */
export function endStop(stop, now) {
  if (!isOpen(stop) || stop.startedAt === null) return stop;
  if (!hasPosition(stop)) {
    throw new UserFacingError("Choose this stop's position before ending it.", { code: 'position-required' });
  }
  const pausedStop = pauseStop(stop, now);
  // The lower bound applies after a backward clock change.
  const earliestEndMs = Date.parse(stop.startedAt) + pausedStop.timer.accumulatedMs;
  const endedAt = formatInstant(Math.max(pausedStop.timer.updatedAt, earliestEndMs));
  return { ...pausedStop, endedAt, positionLocked: true, startObservationId: null };
}

/** Ends the stop `minutes` after its start, for an untimed count whose timer was left running. */
export function setStopDuration(stop, minutes) {
  const accumulatedMs = minutes * 60000;
  const updatedAt = Date.parse(stop.startedAt) + accumulatedMs;
  return endStop(
    setStopTimer({ ...stop, endedAt: null }, { accumulatedMs, updatedAt, running: false }),
    updatedAt,
  );
}

export function reopenStop(stop, protocol, now) {
  if (stop.skipped) return resetStop({ ...stop, stopFieldValues: getInitialStopFieldValues(protocol) });
  const openStop = { ...stop, endedAt: null };
  return Math.abs(now - Date.parse(stop.endedAt)) <= RESUME_ON_REOPEN_MS
    ? startStop(openStop, now)
    : openStop;
}

export const canSkipStop = (stop) =>
  isOpen(stop) && stop.stationId !== null && stop.observations.length === 0;

export function skipStop(stop, skipReason, now) {
  if (!canSkipStop(stop)) throw new UserFacingError('Only a station with no entries can be skipped.');
  const instant = formatInstant(now);
  return {
    ...resetStop(stop),
    skipped: true,
    skipReason,
    stopFieldValues: {},
    startedAt: instant,
    endedAt: instant,
  };
}
