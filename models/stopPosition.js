// A fix is `{lat, lng, accuracyM, timestamp}`; `accuracyM` is -1 when the device does not report it.
import { getBearing, getDestination, getDistanceM, getPosition, hasPosition } from './geodesy.js';
import { getStationFields, isOpen } from './stopLifecycle.js';
import { getElapsedMs } from './timer.js';

export const ACCURACY_WARNING_M = 50;
export const STATION_TOLERANCE_M = 50;
const MAX_FIX_AGE_MS = 30000;
const FIX_WINDOW_MS = 60000;
const UNTIMED_FIRST_FIX_MINUTES = 15;

export const isRecentFix = (fix, now) => Boolean(fix) && now - fix.timestamp <= MAX_FIX_AGE_MS;

const getUncertaintyM = ({ accuracyM }) => (accuracyM > 0 ? accuracyM : Infinity);

const isFixAtStation = (fix, station) =>
  getUncertaintyM(fix) <= ACCURACY_WARNING_M && getDistanceM(station, fix) <= STATION_TOLERANCE_M;

/** Returns the nearest of `stations` if an accurate `fix` is at it. */
export const findStationAtFix = (stations, fix) =>
  stations
    .filter((station) => fix && isFixAtStation(fix, station))
    .sort((left, right) => getDistanceM(left, fix) - getDistanceM(right, fix))[0];

/** Pins keep their distance and bearing, because that is what the observer estimated. */
function moveStop(stop, position, positionSource) {
  const movePin = (observation) =>
    hasPosition(observation)
      ? { ...observation, ...getDestination(position, observation.distanceM, getBearing(stop, observation)) }
      : observation;
  return {
    ...stop,
    ...getPosition(position),
    positionSource,
    accuracyM: positionSource === 'gps' ? position.accuracyM : -1,
    observations: stop.observations.map(movePin),
  };
}

function isBetterFix(stop, fix) {
  const isAtStation = !stop.stationPosition || isFixAtStation(fix, stop.stationPosition);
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
  if (isBetterFix(stop, fix)) return { ...moveStop(stop, fix, 'gps'), hasReceivedFix: true };
  return stop.hasReceivedFix ? stop : { ...stop, hasReceivedFix: true };
}

/** Sets the position that the observer chose; later fixes do not move it. */
export const setStopPosition = (stop, position, positionSource) => ({
  ...moveStop(stop, position, positionSource),
  positionLocked: true,
});

/** Assigns another station, or none, to the stop. A position copied from the previous station follows. */
export function setStopStation(stop, station) {
  const assignedStop = { ...stop, ...getStationFields(station) };
  const keepsPosition = hasPosition(stop) && stop.positionSource !== 'station';
  if (keepsPosition) return assignedStop;
  if (!station) return { ...assignedStop, positionSource: hasPosition(stop) ? 'map' : null };
  return moveStop(assignedStop, station, 'station');
}
