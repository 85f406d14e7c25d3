import { compareSortOrder } from './ranking.js';

/**
 * Chooses the species buttons at the start of a stop. `gridSpecies` holds every favourite and then the most
 * likely species, in taxonomic order; it exceeds `gridSlotCount` only when the favourites alone do.
 * `recentSpecies` is the initial recent row: the next most likely species, most likely first.
 */
export function createSpeciesGrid({ rankedSpecies, favoriteCodes = [], gridSlotCount, recentSlotCount }) {
  const favoriteCodeSet = new Set(favoriteCodes);
  const favoriteSpecies = rankedSpecies.filter((species) => favoriteCodeSet.has(species.code));
  const freeSlotCount = Math.max(0, gridSlotCount - favoriteSpecies.length);
  const otherSpecies = rankedSpecies
    .slice(0, favoriteSpecies.length + freeSlotCount + recentSlotCount)
    .filter((species) => !favoriteCodeSet.has(species.code));
  return {
    gridSpecies: [...favoriteSpecies, ...otherSpecies.slice(0, freeSlotCount)].sort(compareSortOrder),
    recentSpecies: otherSpecies.slice(freeSlotCount, freeSlotCount + recentSlotCount),
  };
}

/**
 * Returns the recent row after `usedSpecies`, the species of the stop's observations in entry order. A species
 * without a button replaces the least likely unused species of the row, or else the least recently used one.
 */
export function getRecentRow({ gridSpecies, recentSpecies }, usedSpecies) {
  if (recentSpecies.length === 0) return recentSpecies;
  const gridCodes = new Set(gridSpecies.map((species) => species.code));
  const row = [...recentSpecies];
  const lastUseIndexes = row.map((_, slotIndex) => -1 - slotIndex);
  usedSpecies.forEach((species, useIndex) => {
    if (gridCodes.has(species.code)) return;
    let slotIndex = row.findIndex(({ code }) => code === species.code);
    if (slotIndex === -1) {
      slotIndex = lastUseIndexes.indexOf(Math.min(...lastUseIndexes));
      row[slotIndex] = species;
    }
    lastUseIndexes[slotIndex] = useIndex;
  });
  return row;
}
