import { measureObservation } from '../../models/observations.js';
import { getMinuteOfCount, getPhaseAt, isExpired } from '../../models/timer.js';
import { validateObservation } from '../checklistValidation.js';

/** Prefers an exact match, then one that differs in letter case. */
const findByCode = (entries, code) =>
  entries.find((entry) => entry.code === code) ??
  entries.find((entry) => entry.code.toUpperCase() === code.toUpperCase());

/** The observation keeps its phase if that phase overlaps the new minute. */
function getTimingFields({ phaseId }, minuteOfCount, protocol) {
  const startSeconds = (minuteOfCount - 1) * 60;
  const phaseIds = Array.from(
    { length: 60 },
    (_, offset) => getPhaseAt(protocol.phases, startSeconds + offset)?.id ?? null,
  );
  return {
    late: isExpired(protocol, startSeconds),
    phaseId: phaseIds.includes(phaseId) ? phaseId : phaseIds[0],
  };
}

/**
 * Applies `changes`, a map of field to value, to the stored and possibly invalid `original`, and recomputes the
 * derived fields. Returns `{observation, species}`, or `{message}` if the result is invalid.
 */
export function correctObservation({ original, changes, stop, protocol, projectSpecies }) {
  const speciesCode = String(changes.speciesCode ?? original.speciesCode);
  const species = findByCode(stop.species, speciesCode) ?? findByCode(projectSpecies, speciesCode);
  if (!species) return { message: `speciesCode: "${speciesCode}" is not in the project's species list.` };

  const lastMinute = getMinuteOfCount(stop.elapsedSeconds);
  if (changes.minuteOfCount > lastMinute) {
    return { message: `minuteOfCount: The stop ended in minute ${lastMinute}.` };
  }

  const breedingEntry = changes.breedingCode && findByCode(protocol.breedingCodes, changes.breedingCode);
  const edited = {
    ...original,
    ...('minuteOfCount' in changes && getTimingFields(original, changes.minuteOfCount, protocol)),
    ...('distanceBand' in changes && { manualBand: changes.distanceBand !== null }),
    ...changes,
    ...(breedingEntry && { breedingCode: breedingEntry.code }),
    speciesCode: species.code,
  };
  const { observation, message } = validateObservation(edited, { ...stop, species: [species] }, protocol);
  return observation
    ? { observation: measureObservation(observation, stop, protocol), species }
    : { message };
}
