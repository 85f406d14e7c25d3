// A fix is `{lat, lng, accuracyM, timestamp}`; `accuracyM` is -1 when the device does not report it.
import { getBearing, getDestination, getDistanceM, getPosition, hasPosition } from './geodesy.js';
import { measureObservation } from './observations.js';
import { getStationFields, isOpen } from './stopLifecycle.js';
import { getElapsedMs } from './timer.js';

export const ACCURACY_WARNING_M = 50;
export const STATION_TOLERANCE_M = 50;
const MAX_FIX_AGE_MS = 30000;
const FIX_WINDOW_MS = 60000;
const UNTIMED_FIRST_FIX_MINUTES = 15;

export const isRecentFix = (fix, now) => Boolean(fix) && now - fix.timestamp <= MAX_FIX_AGE_MS;

const getUncertaintyM = ({ accuracyM }) => (accuracyM > 0 ? accuracyM : Infinity);

function moveStop(stop, protocol, position, positionSource) {
  const movedStop = {
    ...stop,
    ...getPosition(position),
    positionSource,
    accuracyM: positionSource === 'gps' ? position.accuracyM : -1,
  };
  const observations = stop.observations.map((observation) =>
    measureObservation(observation, movedStop, protocol),
  );
  return { ...movedStop, observations };
}

function isBetterFix(stop, fix) {
  const isAtStation =
    !stop.stationPosition ||
    (getUncertaintyM(fix) <= ACCURACY_WARNING_M &&
      getDistanceM(stop.stationPosition, fix) <= STATION_TOLERANCE_M);
  return isAtStation && (!hasPosition(stop) || getUncertaintyM(fix) < getUncertaintyM(stop));
}

/** Takes the most accurate fix of the count's first minute, or else the first fix before the count is over. */
export function applyFix(stop, protocol, fix, now) {
  if (!isOpen(stop) || stop.startedAt === null || stop.positionLocked || !isRecentFix(fix, now)) return stop;
  // The timer's value applies after a backward clock change, and the wall clock's after a pause.
  const offsetMs =
    Math.max(now - Date.parse(stop.startedAt), getElapsedMs(stop.timer, now)) - (now - fix.timestamp);
  const firstFixWindowMs = (protocol.countMinutes || UNTIMED_FIRST_FIX_MINUTES) * 60000;
  if (offsetMs < 0 || offsetMs > (stop.hasReceivedFix ? FIX_WINDOW_MS : firstFixWindowMs)) return stop;
  if (isBetterFix(stop, fix)) return { ...moveStop(stop, protocol, fix, 'gps'), hasReceivedFix: true };
  return stop.hasReceivedFix ? stop : { ...stop, hasReceivedFix: true };
}

/** Sets the position that the observer chose; later fixes do not move it. Pins keep their coordinates. */
export const setStopPosition = (stop, protocol, position, positionSource) => ({
  ...moveStop(stop, protocol, position, positionSource),
  positionLocked: true,
});

/** Assigns another station, or none, to the stop. A position copied from the previous station follows. */
export function setStopStation(stop, protocol, station) {
  const assignedStop = { ...stop, ...getStationFields(station) };
  const keepsPosition = hasPosition(stop) && stop.positionSource !== 'station';
  if (keepsPosition) return assignedStop;
  if (!station) return { ...assignedStop, positionSource: hasPosition(stop) ? 'map' : null };
  // Pins were placed relative to the wrong station, so they keep their distance and bearing.
  const observations = stop.observations.map((observation) =>
    hasPosition(observation)
      ? { ...observation, ...getDestination(station, observation.distanceM, getBearing(stop, observation)) }
      : observation,
  );
  return moveStop({ ...assignedStop, observations }, protocol, station, 'station');
}
