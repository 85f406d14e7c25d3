import { useEffect, useMemo } from 'react';
import { joinLabels } from '../../models/labels.js';
import { createSpeciesIndex, createSpeciesSearch } from '../../models/species/search.js';
import { Caption } from '../AppText.js';
import { ListRow } from '../ListRow.js';
import { PageList } from '../Screen.js';

const indexesBySpeciesList = new WeakMap();

function getSpeciesIndex(speciesList) {
  if (!indexesBySpeciesList.has(speciesList))
    indexesBySpeciesList.set(speciesList, createSpeciesIndex(speciesList));
  return indexesBySpeciesList.get(speciesList);
}

/** Returns `searchSpecies(query)`. The index is built once `isActive`, ahead of the first keystroke. */
export function useSpeciesSearch({
  speciesList,
  rankedSpecies = speciesList,
  visibleCodes,
  isActive = true,
}) {
  const index = getSpeciesIndex(speciesList);
  useEffect(() => {
    const timeoutId = isActive ? setTimeout(index.prepareTerms) : undefined;
    return () => clearTimeout(timeoutId);
  }, [index, isActive]);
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
