import { buildTermMap, findMatches } from './searchMatches.js';
import { PARTIAL_MATCH_TIER } from './searchTerms.js';

export const DEFAULT_RESULT_LIMIT = 30;

/** Added to a rank before the match penalty multiplies it, so that the first few ranks count almost equally. */
const RANK_OFFSET = 10;

const SINGLE_LETTER = /^[a-z]$/i;

/**
 * Creates the search index of `speciesList`. The work is deferred to the first query; call `prepareTerms` earlier,
 * such as when the search field gains focus, to keep it out of the first keystroke.
 */
export function createSpeciesIndex(speciesList) {
  const ranksByRanking = new WeakMap();
  let termMap;
  return {
    speciesList,
    prepareTerms: () => (termMap ??= buildTermMap(speciesList)),
    /** Returns the position in `rankedSpecies` of each species, by its index in `speciesList`. */
    getRanks(rankedSpecies) {
      if (!ranksByRanking.has(rankedSpecies)) {
        const rankByCode = new Map();
        rankedSpecies.forEach(({ code }, rank) => rankByCode.set(code, rank));
        const ranks = speciesList.map(({ code }, index) => rankByCode.get(code) ?? rankByCode.size + index);
        ranksByRanking.set(rankedSpecies, ranks);
      }
      return ranksByRanking.get(rankedSpecies);
    },
  };
}

const compareResults = (first, second) =>
  first.tier - second.tier || first.cost - second.cost || first.rank - second.rank;

/** Returns the first `limit` of `items` in the order of `compare`, without sorting the rest. */
function selectFirst(items, limit, compare) {
  const selected = [];
  for (const item of items) {
    let index = selected.length;
    while (index > 0 && compare(item, selected[index - 1]) < 0) index -= 1;
    if (index >= limit) continue;
    selected.splice(index, 0, item);
    if (selected.length > limit) selected.pop();
  }
  return selected;
}

/**
 * Returns `searchSpecies(query, limit)`. Its results are exact codes, then exact names, then the other matches,
 * each most likely first according to `rankedSpecies`. Species in `visibleCodes` already have a button, so they
 * are omitted for an empty query and come last for a single letter; a longer query ignores `visibleCodes`.
 */
export function createSpeciesSearch(index, { rankedSpecies, visibleCodes = [] }) {
  const visibleCodeSet = new Set(visibleCodes);
  const isVisible = (species) => visibleCodeSet.has(species.code);

  return function searchSpecies(query, limit = DEFAULT_RESULT_LIMIT) {
    const trimmedQuery = query.trim();
    if (trimmedQuery === '') {
      const candidates = rankedSpecies.slice(0, limit + visibleCodeSet.size);
      return candidates.filter((species) => !isVisible(species)).slice(0, limit);
    }
    const ranks = index.getRanks(rankedSpecies);
    const demotesVisible = SINGLE_LETTER.test(trimmedQuery);
    const results = findMatches(index.prepareTerms(), trimmedQuery).map(({ speciesIndex, tier, penalty }) => {
      const species = index.speciesList[speciesIndex];
      const rank = ranks[speciesIndex];
      if (tier < PARTIAL_MATCH_TIER) return { species, tier, cost: 0, rank };
      const demotion = demotesVisible && isVisible(species) ? 1 : 0;
      return { species, tier: tier + demotion, cost: (rank + RANK_OFFSET) * penalty, rank };
    });
    return selectFirst(results, limit, compareResults).map((result) => result.species);
  };
}
