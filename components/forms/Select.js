import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext.js';
import { ListRow } from '../ListRow.js';
import { Field, useInputStyles } from './Field.js';

/** The platform's picker over `options` of `{value, label}`. On iOS its wheel unfolds below a row. */
export function Select({ label, options, value, onChange, style }) {
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(Platform.OS !== 'ios');
  // The picker receives indexes, because it converts values to strings on some platforms.
  const selectedIndex = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );
  const itemStyle = { color: colors.text, backgroundColor: colors.surface };
  return (
    <Field label={label} style={style}>
      {Platform.OS === 'ios' && (
        <ListRow
          title={options[selectedIndex].label}
          aria-label={`${label}: ${options[selectedIndex].label}`}
          aria-expanded={isExpanded}
          chevron
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && (
        <View style={[inputStyles.input, styles.frame]}>
          <Picker
            aria-label={label}
            accessibilityLabel={label}
            mode="dropdown"
            selectedValue={String(selectedIndex)}
            onValueChange={(index) => onChange(options[index].value)}
            dropdownIconColor={colors.text}
            itemStyle={itemStyle}
            style={[inputStyles.input, styles.picker]}
          >
            {options.map((option, index) => (
              <Picker.Item
                key={index}
                value={String(index)}
                label={option.label}
                color={colors.text}
                style={itemStyle}
              />
            ))}
          </Picker>
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 0, overflow: 'hidden' },
  picker: { borderWidth: 0, width: '100%' },
});
