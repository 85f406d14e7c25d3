/** The number of most recent stops that callers pass as `history`. Older stops would have little weight. */
export const HISTORY_STOP_LIMIT = 400;

/** A stop's weight halves after this many later stops of the same scope, so the ranking follows the season. */
const HALF_LIFE_STOP_COUNT = 100;

/**
 * Subsets of the history, from narrowest to broadest. A stop belongs to a scope when it shares `idField` with
 * the current stop. Each scope's detection rate is smoothed towards the next scope's estimate, which counts as
 * `priorStopCount` stops; the last scope is smoothed towards the project's `detectionFrequency`.
 */
const SCOPES = [
  { idField: 'stationId', priorStopCount: 5 },
  { idField: 'surveyId', priorStopCount: 20 },
  { idField: 'routeId', priorStopCount: 20 },
  { idField: null, priorStopCount: 20 },
];

/**
 * Estimates the probability of detecting each species at the current stop, as
 * `historyScores.get(code) + seedWeight * detectionFrequency`. A species counts once per stop, because its
 * first observation at a stop makes it visible for the rest.
 */
function estimateDetectionRates(history, currentStop) {
  const historyScores = new Map();
  let seedWeight = 1;
  for (const { idField, priorStopCount } of SCOPES) {
    const stops = history.filter(
      (stop) => idField === null || (stop[idField] && stop[idField] === currentStop[idField]),
    );
    const weights = stops.map((_, index) => 0.5 ** ((stops.length - 1 - index) / HALF_LIFE_STOP_COUNT));
    const scale = seedWeight / weights.reduce((sum, weight) => sum + weight, priorStopCount);
    stops.forEach((stop, index) => {
      for (const code of new Set(stop.speciesCodes)) {
        historyScores.set(code, (historyScores.get(code) ?? 0) + weights[index] * scale);
      }
    });
    seedWeight = priorStopCount * scale;
  }
  return { historyScores, seedWeight };
}

export const compareSortOrder = (first, second) => first.sortOrder - second.sortOrder;

/**
 * Returns the species of `speciesList`, most likely at the current stop first, with ties in `sortOrder`.
 * `history` lists the observer's earlier counted stops in the project, oldest first, each as
 * `{surveyId, routeId, stationId, speciesCodes}`. A null `routeId` or `stationId` matches no stop.
 */
export function rankSpecies({ speciesList, history = [], stationId, routeId, surveyId }) {
  const { historyScores, seedWeight } = estimateDetectionRates(history, { stationId, routeId, surveyId });
  const scoredEntries = [];
  const unscoredSpecies = [];
  for (const species of speciesList) {
    const score = (historyScores.get(species.code) ?? 0) + seedWeight * (species.detectionFrequency ?? 0);
    if (score > 0) scoredEntries.push({ species, score });
    else unscoredSpecies.push(species);
  }
  return scoredEntries
    .sort((first, second) => second.score - first.score || compareSortOrder(first.species, second.species))
    .map((entry) => entry.species)
    .concat(unscoredSpecies.sort(compareSortOrder));
}
