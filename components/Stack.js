import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens.js';

/** A column whose children are separated by the spacing token `gap`. */
export function Stack({ gap = 'md', fill, style, ...viewProps }) {
  return <View style={[styles[gap], fill && styles.fill, style]} {...viewProps} />;
}

export function Row({ gap = 'sm', wrap, style, ...stackProps }) {
  return <Stack gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  ...Object.fromEntries(Object.entries(SPACING).map(([token, gap]) => [token, { gap }])),
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
