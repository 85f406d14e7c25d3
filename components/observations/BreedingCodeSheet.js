import { StyleSheet } from 'react-native';
import { BREEDING_CATEGORIES } from '../../models/breedingCodes.js';
import { SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Chip } from '../Chip.js';
import { Sheet } from '../overlays/Sheet.js';
import { Row, Stack } from '../Stack.js';

/** Closes with the chosen code, or with null to remove the code. */
export function BreedingCodeSheet({ breedingCodes, value, onClose }) {
  const groups = BREEDING_CATEGORIES.map((category) => [
    category,
    breedingCodes.filter((entry) => entry.category === category),
  ]);
  return (
    <Sheet title="Breeding evidence" onClose={onClose}>
      {groups
        .filter(([, entries]) => entries.length > 0)
        .map(([category, entries]) => (
          <Stack key={category} gap="xs">
            <AppText bold>{category}</AppText>
            <Row role="radiogroup" aria-label={category} gap="xs" wrap style={styles.group}>
              {entries.map(({ code, meaning }) => (
                <Chip
                  key={code}
                  role="radio"
                  label={code}
                  caption={meaning}
                  selected={code === value}
                  onPress={() => onClose(code)}
                  style={styles.code}
                />
              ))}
            </Row>
          </Stack>
        ))}
      {value !== null && <Button variant="link" label="Remove the code" onPress={() => onClose(null)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'stretch' },
  code: { flexBasis: 110, flexGrow: 1, paddingVertical: SPACING.xs, justifyContent: 'flex-start' },
});
