import { ScrollView, StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../theme/tokens.js';

export const STRIP_HEIGHT = TOUCH_TARGET + SPACING.xs;

/** One row of chips that scrolls sideways, so that its height never depends on its content. */
export function ChipStrip({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, height: STRIP_HEIGHT },
  content: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
