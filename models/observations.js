// Pure operations on the observations of one stop. Each returns a new stop.
import { getBandIndex, getBandOptions } from './distanceBands.js';
import { getDistanceM, hasPosition } from './geodesy.js';
import { formatInteger } from './labels.js';
import { LIMITS } from './limits.js';
import { formatInstant } from './primitiveSchemas.js';
import { resetCount, startStop } from './stopLifecycle.js';
import { observationSchema, speciesSnapshotSchema } from './surveySchema.js';
import { getElapsedSeconds, getMinuteOfCount, getPhaseAt, isExpired, isTimed } from './timer.js';
import { parseUserInput, UserFacingError } from './UserFacingError.js';

/** Replaces the observations and keeps `stop.species` equal to the set of species that they refer to. */
function setObservations(stop, observations, addedSpecies) {
  const isListed = !addedSpecies || stop.species.some((species) => species.code === addedSpecies.code);
  const candidates = isListed ? stop.species : [...stop.species, speciesSnapshotSchema.parse(addedSpecies)];
  const usedCodes = new Set(observations.map((observation) => observation.speciesCode));
  return { ...stop, observations, species: candidates.filter((species) => usedCodes.has(species.code)) };
}

/** Recomputes `distanceM`, and `distanceBand` unless the observer chose it, from the pin. */
export function measureObservation(observation, stop, protocol) {
  const distanceM = hasPosition(observation) ? getDistanceM(stop, observation) : null;
  const distanceBand = observation.manualBand
    ? observation.distanceBand
    : getBandIndex(protocol.distanceBands, distanceM);
  return { ...observation, distanceM, distanceBand };
}

/** Returns `{field, message}` for each value of `observation` that `protocol` does not define. */
export function findProtocolViolations(observation, protocol) {
  const { distanceBand, breedingCode } = observation;
  const isPhase = (phaseId) => protocol.phases.some((phase) => phase.id === phaseId);
  const checks = [
    [
      'distanceBand',
      'distance band',
      distanceBand === null || distanceBand < getBandOptions(protocol.distanceBands).length,
    ],
    [
      'breedingCode',
      'breeding code',
      breedingCode === null || protocol.breedingCodes.some(({ code }) => code === breedingCode),
    ],
    ['phaseId', 'phase', observation.phaseId === null || isPhase(observation.phaseId)],
    ['repeatPhaseIds', 'phase', observation.repeatPhaseIds.every(isPhase)],
  ];
  return checks
    .filter(([, , isValid]) => !isValid)
    .map(([field, noun]) => ({ field, message: `This project has no such ${noun}.` }));
}

const getTiming = (protocol, elapsedSeconds) => ({
  minuteOfCount: getMinuteOfCount(elapsedSeconds),
  late: isExpired(protocol, elapsedSeconds),
  phaseId: getPhaseAt(protocol.phases, elapsedSeconds)?.id ?? null,
});

/** Returns `{value, label}` for the start, in seconds, of each phase or else each minute that `stop` reached. */
export function getTimingOptions(stop, { phases, countMinutes }) {
  const periods =
    phases.length > 0
      ? phases
      : Array.from({ length: countMinutes }, (_, index) => ({
          name: `Minute ${index + 1}`,
          durationSeconds: 60,
        }));
  const options = [];
  let startSeconds = 0;
  for (const { name, durationSeconds } of periods) {
    if (startSeconds <= stop.elapsedSeconds) options.push({ value: startSeconds, label: name });
    startSeconds += durationSeconds;
  }
  return options;
}

/**
 * Adds one individual of `species`. The first observation of a waiting stop starts its timer. With `wasMissed`,
 * it corrects a stop that may have ended, and is timed at the end of the count rather than late.
 */
export function addObservation(stop, protocol, { id, species, detection, now, wasMissed = false }) {
  if (stop.skipped || (stop.endedAt !== null && !wasMissed)) {
    throw new UserFacingError('This stop has ended. Reopen it to add to it.');
  }
  if (stop.observations.length >= LIMITS.observationsPerStop) {
    const limit = formatInteger(LIMITS.observationsPerStop);
    throw new UserFacingError(`A stop can hold up to ${limit} entries. Raise the count of an entry instead.`);
  }
  const startedStop = stop.startedAt === null ? { ...startStop(stop, now), startObservationId: id } : stop;
  const maxSeconds = wasMissed && isTimed(protocol) ? protocol.countMinutes * 60 - 1 : Infinity;
  const observation = parseUserInput(observationSchema, {
    id,
    stopId: stop.id,
    speciesCode: species.code,
    count: 1,
    detection,
    ...getTiming(protocol, Math.min(maxSeconds, getElapsedSeconds(startedStop.timer, now))),
    createdAt: formatInstant(now),
  });
  return setObservations(startedStop, [...stop.observations, observation], species);
}

/**
 * Applies `changes` to one observation. `species` replaces the species; `position` moves the pin and null
 * removes it; a `distanceBand` index is the observer's choice and null returns the band to the pin;
 * `elapsedSeconds` corrects the minute, the phase and `late`.
 */
export function updateObservation(
  stop,
  protocol,
  observationId,
  { species, position, elapsedSeconds = null, ...changes },
) {
  const current = stop.observations.find((observation) => observation.id === observationId);
  if (!current) throw new UserFacingError('That entry no longer exists.');
  if (position && !hasPosition(stop)) {
    throw new UserFacingError("Set the stop's position before placing a pin.", { code: 'position-required' });
  }
  const edited = parseUserInput(observationSchema, {
    ...current,
    ...changes,
    ...(elapsedSeconds !== null && getTiming(protocol, elapsedSeconds)),
    ...(species && { speciesCode: species.code }),
    ...(position !== undefined && { lat: position?.lat, lng: position?.lng }),
    ...(changes.distanceBand !== undefined && { manualBand: changes.distanceBand !== null }),
  });
  edited.repeatPhaseIds = edited.repeatPhaseIds.filter((phaseId) => phaseId !== edited.phaseId);
  const [violation] = findProtocolViolations(edited, protocol);
  if (violation) throw new UserFacingError(violation.message);
  const observations = stop.observations.map((observation) =>
    observation === current ? measureObservation(edited, stop, protocol) : observation,
  );
  return setObservations(position ? { ...stop, positionLocked: true } : stop, observations, species);
}

export const deleteObservation = (stop, observationId) =>
  setObservations(
    stop,
    stop.observations.filter((observation) => observation.id !== observationId),
  );

/** Removes the last created observation, and resets the stop if that observation started its timer. */
export function undoObservation(stop) {
  const lastObservation = stop.observations.at(-1);
  if (!lastObservation || stop.endedAt !== null) return stop;
  if (lastObservation.id === stop.startObservationId) return resetCount(stop);
  return deleteObservation(stop, lastObservation.id);
}

/** Marks or unmarks an observation as detected again in the current phase. Its count does not change. */
export function toggleRepeatPhase(stop, protocol, observationId, now) {
  const observation = stop.observations.find(({ id }) => id === observationId);
  const phase = getPhaseAt(protocol.phases, getElapsedSeconds(stop.timer, now));
  if (!observation || !phase || phase.id === observation.phaseId) return stop;
  const repeatPhaseIds = observation.repeatPhaseIds.includes(phase.id)
    ? observation.repeatPhaseIds.filter((phaseId) => phaseId !== phase.id)
    : [...observation.repeatPhaseIds, phase.id];
  return updateObservation(stop, protocol, observationId, { repeatPhaseIds });
}

export const isFarPin = (stop, protocol, position) =>
  hasPosition(stop) && getDistanceM(stop, position) > protocol.radiusMeters * 2;
