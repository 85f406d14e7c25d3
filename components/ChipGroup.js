import { StyleSheet } from 'react-native';
import { Chip } from './Chip.js';
import { Row } from './Stack.js';

/** A single choice among a few `options` of `{value, label}`. */
export function ChipGroup({
  label,
  options,
  value,
  onChange,
  itemRole = 'radio',
  wrap = true,
  dense,
  style,
}) {
  return (
    <Row
      role={itemRole === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      gap="xs"
      wrap={wrap}
      style={style}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={itemRole}
          label={option.label}
          dense={dense}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
