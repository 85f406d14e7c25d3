import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { STRIP_HEIGHT } from '../../components/ChipStrip.js';
import { Collapsible } from '../../components/Collapsible.js';
import { SearchInput } from '../../components/forms/TextField.js';
import { SpeciesResults, useSpeciesSearch } from '../../components/observations/SpeciesResults.js';
import { Row } from '../../components/Stack.js';
import { reportErrors } from '../../components/toasts.js';
import { useBackButton } from '../../components/useBackButton.js';
import { DETECTION_LABELS, getOptions } from '../../models/labels.js';
import { SPACING } from '../../theme/tokens.js';
import { useCount, useViewState } from './CountContext.js';
import { SpeciesGrid } from './SpeciesGrid.js';
import { useEntryActions } from './useEntryActions.js';
import { useSpeciesButtons } from './useSpeciesButtons.js';

/** Heard and Seen stay selected; Flyover applies to the next entry only. */
function DetectionSelector() {
  const { view } = useCount();
  const value = useViewState((state) => (state.isFlyover ? 'flyover' : state.detection));
  const selectDetection = (detection) =>
    view.setState(detection === 'flyover' ? { isFlyover: true } : { detection, isFlyover: false });
  return (
    <ChipGroup
      dense
      wrap={false}
      label="Detection of the next entry"
      options={getOptions(DETECTION_LABELS)}
      value={value}
      onChange={selectDetection}
      style={styles.selector}
    />
  );
}

function CloseSearchButton({ onPress }) {
  useBackButton(onPress);
  return <IconButton icon="close" label="Close search" onPress={onPress} />;
}

/**
 * The search row and the species buttons, below `children`. During a search the row moves to the top and the
 * results fill the space above the keyboard. The column scrolls only if it does not fit the screen.
 */
export function SpeciesPanel({ children, footer, ...layout }) {
  const { speciesList, view } = useCount();
  const { addEntry, addAndEditEntry } = useEntryActions();
  const isSearching = useViewState((state) => state.isSearching);
  const [query, setQuery] = useState('');
  const { rankedSpecies, visibleCodes, toggleFavorite, ...buttons } = useSpeciesButtons(layout);
  const results = useSpeciesSearch({ speciesList, rankedSpecies, visibleCodes, isActive: isSearching })(
    query,
  );

  function closeSearch() {
    Keyboard.dismiss();
    setQuery('');
    view.setState({ isSearching: false });
  }

  const createResultHandler = (action) => (species) => {
    closeSearch();
    return action(species);
  };

  function addFirstResult() {
    if (query.trim() && results.length > 0) reportErrors(() => createResultHandler(addEntry)(results[0]));
  }

  function renderFavoriteButton(species) {
    const isFavorite = buttons.favoriteCodes.includes(species.code);
    return (
      <IconButton
        role="checkbox"
        aria-checked={isFavorite}
        icon={isFavorite ? 'star' : 'star-outline'}
        color="link"
        label={`Keep ${species.commonName} in the grid`}
        onPress={() => toggleFavorite(species)}
      />
    );
  }

  return (
    <>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="always"
        style={isSearching && styles.collapsed}
        contentContainerStyle={styles.column}
      >
        {children}
        <Row gap="xs" style={styles.searchRow}>
          <DetectionSelector />
          <SearchInput
            label="Search species"
            placeholder="Search"
            value={query}
            returnKeyType="done"
            submitBehavior="submit"
            onChangeText={setQuery}
            onFocus={() => view.setState({ isSearching: true })}
            onSubmitEditing={addFirstResult}
            style={styles.input}
          />
          {isSearching && <CloseSearchButton onPress={closeSearch} />}
        </Row>
        <Collapsible collapsed={isSearching}>
          <SpeciesGrid {...buttons} {...layout} />
          {footer}
        </Collapsible>
      </ScrollView>
      {isSearching && (
        <SpeciesResults
          results={results}
          onSelect={createResultHandler(addEntry)}
          onLongPress={createResultHandler(addAndEditEntry)}
          renderAction={renderFavoriteButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  collapsed: { flexGrow: 0, flexShrink: 0 },
  searchRow: { height: STRIP_HEIGHT + SPACING.xs, paddingHorizontal: SPACING.xs },
  selector: { minWidth: '48%' },
  input: { flex: 1, paddingHorizontal: SPACING.sm },
});
