import { isTimed } from './timer.js';

/** A recorded stop was counted or skipped. Any other is still waiting, and is dropped when the survey ends. */
export const isRecorded = (stop) => stop.startedAt !== null;

/** A counted stop was surveyed; with no observations it means "nothing detected". */
export const isCounted = (stop) => isRecorded(stop) && !stop.skipped;

export const countIndividuals = (observations) =>
  observations.reduce((total, observation) => total + observation.count, 0);

/** Returns `{species, individualCount, observations}` for each species in `stops`, in taxonomic order. */
export function getSpeciesTotals(stops) {
  const totalsByCode = new Map();
  for (const stop of stops) {
    for (const observation of stop.observations) {
      if (!totalsByCode.has(observation.speciesCode)) {
        const species = getObservedSpecies(stop, observation);
        totalsByCode.set(species.code, { species, individualCount: 0, observations: [] });
      }
      const total = totalsByCode.get(observation.speciesCode);
      total.individualCount += observation.count;
      total.observations.push(observation);
    }
  }
  return [...totalsByCode.values()].sort((left, right) => left.species.sortOrder - right.species.sortOrder);
}

/** The rules cannot check that a stop's snapshot lists each observed species, hence the fallback. */
export const getObservedSpecies = (stop, { speciesCode }) =>
  stop.species.find((species) => species.code === speciesCode) ?? {
    code: speciesCode,
    commonName: speciesCode,
    scientificName: '',
    sortOrder: Number.MAX_SAFE_INTEGER,
    maxExpectedCount: null,
  };

/** `stopCount` includes skipped stops and excludes a stop that was never started. */
export function summarizeStops(stops) {
  const observations = stops.flatMap((stop) => stop.observations);
  return {
    stopCount: stops.filter(isRecorded).length,
    skippedStopCount: stops.filter((stop) => stop.skipped).length,
    observationCount: observations.length,
    individualCount: countIndividuals(observations),
    speciesCount: new Set(observations.map((observation) => observation.speciesCode)).size,
  };
}

/** Caps a timed stop's elapsed time at the later of `countMinutes` and its last observation's minute. */
export function getEffortSeconds(stop, protocol) {
  if (!isTimed(protocol)) return stop.elapsedSeconds;
  const minutes = stop.observations.map((observation) => observation.minuteOfCount);
  return Math.min(stop.elapsedSeconds, Math.max(protocol.countMinutes, ...minutes) * 60);
}

/** Returns the minutes from the start of the first counted stop to the end of the last one's effort. */
export function getSurveyDurationMinutes(stops, protocol) {
  const countedStops = stops.filter(isCounted);
  if (countedStops.length === 0) return 0;
  const startTimes = countedStops.map((stop) => Date.parse(stop.startedAt));
  const endTimes = countedStops.map((stop, index) => {
    const endTime = stop.endedAt ? Date.parse(stop.endedAt) : startTimes[index] + stop.elapsedSeconds * 1000;
    return endTime - (stop.elapsedSeconds - getEffortSeconds(stop, protocol)) * 1000;
  });
  return Math.round((Math.max(...endTimes) - Math.min(...startTimes)) / 60000);
}

/** A checklist is complete only if the observer says so, the species list is whole and birding was the aim. */
export const isCompleteChecklist = (survey) =>
  survey.allSpeciesReported === true &&
  !survey.protocol.targetSpeciesOnly &&
  survey.effortType !== 'incidental';

export const exceedsExpectedCount = ({ species, individualCount }) =>
  species.maxExpectedCount !== null && individualCount > species.maxExpectedCount;
