import { useMemo, useState } from 'react';
import { createSpeciesGrid, getRecentRow } from '../../models/species/grid.js';
import { rankSpecies } from '../../models/species/ranking.js';
import { getObservedSpecies } from '../../models/surveyTotals.js';
import { UserFacingError } from '../../models/UserFacingError.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { useCount, useCurrentStop } from './CountContext.js';

const NO_FAVORITES = [];

/** Chooses the stop's species buttons. The ranking is computed once, so only the observer can move a button. */
export function useSpeciesButtons({ columnCount, rowCount }) {
  const { surveys, preferences } = useStores();
  const { survey, stopRef, speciesList } = useCount();
  const { projectId } = survey;
  const favoriteCodes = useStoreState(
    'preferences',
    (state) => state.favoriteCodesByProjectId[projectId] ?? NO_FAVORITES,
  );
  const [rankedSpecies] = useState(() =>
    rankSpecies({
      speciesList,
      history: surveys.getSpeciesHistory(projectId, stopRef.id),
      stationId: surveys.getStop(stopRef).stationId,
      routeId: survey.routeId,
      surveyId: survey.id,
    }),
  );

  const slotCount = columnCount * rowCount;
  const gridSlotCount = speciesList.length <= slotCount ? slotCount : slotCount - columnCount;
  const grid = useMemo(
    () =>
      createSpeciesGrid({
        rankedSpecies,
        favoriteCodes: favoriteCodes.slice(0, gridSlotCount),
        gridSlotCount,
        recentSlotCount: columnCount,
      }),
    [rankedSpecies, favoriteCodes, gridSlotCount, columnCount],
  );
  const recentSpecies = useCurrentStop((stop) =>
    getRecentRow(
      grid,
      stop.observations.map((observation) => getObservedSpecies(stop, observation)),
    ),
  );
  const visibleCodes = useMemo(
    () => [...grid.gridSpecies, ...recentSpecies].map(({ code }) => code),
    [grid, recentSpecies],
  );

  function toggleFavorite({ code }) {
    const codes = favoriteCodes.includes(code)
      ? favoriteCodes.filter((other) => other !== code)
      : [...favoriteCodes, code];
    if (codes.length > Math.max(gridSlotCount, favoriteCodes.length)) {
      throw new UserFacingError(`The grid has room for ${gridSlotCount} favourites. Remove one first.`);
    }
    return preferences.setPreferenceEntry('favoriteCodesByProjectId', projectId, codes);
  }

  return {
    rankedSpecies,
    gridSpecies: grid.gridSpecies,
    recentSpecies,
    visibleCodes,
    favoriteCodes,
    toggleFavorite,
  };
}
