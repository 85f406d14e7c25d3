import { useEffect, useMemo } from 'react';
import { joinLabels } from '../../models/labels.js';
import { createSpeciesIndex, createSpeciesSearch } from '../../models/species/search.js';
import { Caption } from '../AppText.js';
import { ListRow } from '../ListRow.js';
import { PageList } from '../Screen.js';

const indexesBySpeciesList = new WeakMap();

function getSpeciesIndex(speciesList) {
  if (!indexesBySpeciesList.has(speciesList)) {
    indexesBySpeciesList.set(speciesList, createSpeciesIndex(speciesList));
  }
  return indexesBySpeciesList.get(speciesList);
}

/** Returns the search index of `speciesList`, and builds it after the next paint once `isNeeded`. */
export function useSpeciesIndex(speciesList, isNeeded = true) {
  const index = getSpeciesIndex(speciesList);
  useEffect(() => {
    const timeoutId = isNeeded ? setTimeout(index.prepareTerms) : undefined;
    return () => clearTimeout(timeoutId);
  }, [index, isNeeded]);
  return index;
}

/** Returns `searchSpecies(query)`. */
export function useSpeciesSearch({
  speciesList,
  rankedSpecies = speciesList,
  visibleCodes,
  isActive = true,
}) {
  const index = useSpeciesIndex(speciesList, isActive);
  return useMemo(
    () => (isActive ? createSpeciesSearch(index, { rankedSpecies, visibleCodes }) : () => []),
    [index, rankedSpecies, visibleCodes, isActive],
  );
}

export function SpeciesResults({ results, onSelect, onLongPress, renderAction }) {
  const renderItem = ({ item: species }) => (
    <ListRow
      testID="species-result"
      title={species.commonName}
      subtitle={joinLabels(species.code, species.scientificName)}
      onPress={() => onSelect(species)}
      onLongPress={onLongPress && (() => onLongPress(species))}
    >
      {renderAction?.(species)}
    </ListRow>
  );
  return (
    <PageList
      data={results}
      keyExtractor={(species) => species.code}
      renderItem={renderItem}
      ListEmptyComponent={
        <Caption centered>No species on this project&apos;s list matches. Try fewer letters.</Caption>
      }
    />
  );
}
