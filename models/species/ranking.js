/** The number of most recent stops that callers pass as `history`. Older stops would have almost no weight. */
export const HISTORY_STOP_LIMIT = 400;

/**
 * Subsets of the history, from broadest to narrowest. A stop belongs to a scope when it shares `idField` with
 * the current stop. The estimate of the broader scope counts as `priorStopCount` stops of the narrower one,
 * and a stop's weight halves after every `halfLifeStopCount` later stops of the scope.
 */
const SCOPES = [
  { idField: null, priorStopCount: 10, halfLifeStopCount: 100 },
  { idField: 'routeId', priorStopCount: 20, halfLifeStopCount: 100 },
  { idField: 'surveyId', priorStopCount: 20, halfLifeStopCount: 10 },
  { idField: 'stationId', priorStopCount: 5, halfLifeStopCount: 10 },
];

/**
 * Estimates the probability of detecting each species at the current stop, as
 * `historyScores.get(code) + seedWeight * detectionFrequency`. A species counts once per stop, because its
 * first observation at a stop makes it visible for the rest.
 */
function estimateDetectionRates(history, currentStop) {
  const historyScores = new Map();
  let seedWeight = 1;
  for (const { idField, priorStopCount, halfLifeStopCount } of [...SCOPES].reverse()) {
    const stops = history.filter(
      (stop) => idField === null || (stop[idField] && stop[idField] === currentStop[idField]),
    );
    const weights = stops.map((_, index) => 0.5 ** ((stops.length - 1 - index) / halfLifeStopCount));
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
