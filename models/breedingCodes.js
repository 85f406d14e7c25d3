export const BREEDING_CATEGORIES = ['Observed', 'Possible', 'Probable', 'Confirmed'];

/** Ordered from the weakest evidence to the strongest. */
export const STANDARD_BREEDING_CODES = [
  ['X', 'Observed', 'Seen or heard in season, with no sign of breeding'],
  ['H', 'Possible', 'In suitable nesting habitat'],
  ['S', 'Possible', 'Singing or giving breeding calls in suitable habitat'],
  ['M', 'Probable', 'At least seven birds singing'],
  ['P', 'Probable', 'A pair in suitable habitat'],
  ['T', 'Probable', 'On territory on two visits at least a week apart'],
  ['D', 'Probable', 'Displaying, courting or mating'],
  ['V', 'Probable', 'Visiting a probable nest site'],
  ['A', 'Probable', 'Agitated adult or alarm calls'],
  ['B', 'Probable', 'Has a brood patch or cloacal protuberance'],
  ['N', 'Probable', 'Nest building by a wren or excavation by a woodpecker'],
  ['NB', 'Confirmed', 'Building a nest or carrying material (other species)'],
  ['DD', 'Confirmed', 'Distraction display or feigning injury'],
  ['NU', 'Confirmed', 'Used nest or eggshells from this survey period'],
  ['FY', 'Confirmed', 'Recently fledged or downy young'],
  ['AE', 'Confirmed', 'Adult entering or leaving an occupied nest'],
  ['FS', 'Confirmed', 'Adult carrying a fecal sac'],
  ['CF', 'Confirmed', 'Adult carrying food for young'],
  ['NE', 'Confirmed', 'Nest with eggs'],
  ['NY', 'Confirmed', 'Nest with young'],
].map(([code, category, meaning]) => ({ code, category, meaning }));

/** Returns the strongest entry of `breedingCodes` that `observations` use, or null. */
export function getHighestEvidence(observations, breedingCodes) {
  const usedCodes = new Set(observations.map((observation) => observation.breedingCode));
  const getRank = (entry) => BREEDING_CATEGORIES.indexOf(entry.category);
  return breedingCodes
    .filter((entry) => usedCodes.has(entry.code))
    .reduce((highest, entry) => (highest && getRank(highest) > getRank(entry) ? highest : entry), null);
}
