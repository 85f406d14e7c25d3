import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens.js';
import { SearchInput } from '../forms/TextField.js';
import { Sheet } from '../overlays/Sheet.js';
import { SpeciesResults, useSpeciesSearch } from './SpeciesResults.js';

/** Closes with the chosen species. */
export function SpeciesSheet({ speciesList, onClose }) {
  const [query, setQuery] = useState('');
  const results = useSpeciesSearch({ speciesList })(query);
  const chooseFirstResult = () => query.trim() && results.length > 0 && onClose(results[0]);
  return (
    <Sheet title="Choose a species" scrollable={false} fullHeight onClose={onClose}>
      <SearchInput
        label="Search species"
        autoFocus
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={chooseFirstResult}
        style={styles.input}
      />
      <SpeciesResults results={results} onSelect={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { marginHorizontal: SPACING.lg, marginTop: SPACING.md } });
