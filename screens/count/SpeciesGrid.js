import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOpen } from '../../models/stopLifecycle.js';
import { getSpeciesTotals } from '../../models/surveyTotals.js';
import { SPACING } from '../../theme/tokens.js';
import { useCurrentStop } from './CountContext.js';
import { GRID_GAP } from './countLayout.js';
import { SpeciesButton } from './SpeciesButton.js';
import { useEntryActions } from './useEntryActions.js';

const selectTotals = (stop) =>
  new Map(getSpeciesTotals([stop]).map((total) => [total.species.code, total.individualCount]));

/** The recent-species row above the grid of likely species. */
export function SpeciesGrid({
  gridSpecies,
  recentSpecies,
  favoriteCodes,
  columnCount,
  buttonHeight,
  fontSize,
  mapRef,
}) {
  const { addEntry, addAndEditEntry, placeEntry } = useEntryActions();
  const totalsByCode = useCurrentStop(selectTotals);
  const isDisabled = useCurrentStop((stop) => !isOpen(stop));

  const handlers = useMemo(() => {
    const previewPoint = async (point) =>
      mapRef.current.previewPosition(point && (await mapRef.current.getPositionAtPagePoint(point)));
    return {
      onPress: addEntry,
      onLongPress: addAndEditEntry,
      onDrag: previewPoint,
      /** A drag that ends outside the map is a tap that slipped, and still adds the bird. */
      async onDrop(species, point) {
        const [observationId, position] = await Promise.all([
          addEntry(species),
          mapRef.current.getPositionAtPagePoint(point),
        ]);
        await previewPoint(null);
        if (position) await placeEntry(observationId, position);
      },
    };
  }, [addEntry, addAndEditEntry, placeEntry, mapRef]);

  const renderCells = (rowSpecies, isRecent) =>
    Array.from({ length: columnCount }, (_, index) => {
      const species = rowSpecies[index];
      if (!species) return <View key={index} style={styles.emptyCell} />;
      return (
        <SpeciesButton
          key={index}
          species={species}
          total={totalsByCode.get(species.code) ?? 0}
          isFavorite={favoriteCodes.includes(species.code)}
          isRecent={isRecent}
          fontSize={fontSize}
          disabled={isDisabled}
          handlers={handlers}
        />
      );
    });

  const rowStyle = [styles.row, { height: buttonHeight }];
  return (
    <View testID="grid-of-species" style={styles.grid}>
      {recentSpecies.length > 0 && (
        <View role="group" aria-label="Recent species" style={rowStyle}>
          {renderCells(recentSpecies, true)}
        </View>
      )}
      {Array.from({ length: Math.ceil(gridSpecies.length / columnCount) }, (_, rowIndex) => (
        <View key={rowIndex} style={rowStyle}>
          {renderCells(gridSpecies.slice(rowIndex * columnCount), false)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GRID_GAP, paddingHorizontal: SPACING.xs, paddingBottom: GRID_GAP },
  row: { flexDirection: 'row', gap: GRID_GAP },
  // The padding equals a button's padding and border, so that columns have the same width in every row.
  emptyCell: { flex: 1, paddingHorizontal: SPACING.xs },
});
