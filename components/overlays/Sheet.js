import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText.js';
import { IconButton } from '../Button.js';
import { Row, Stack } from '../Stack.js';
import { useBackButton } from '../useBackButton.js';

/** A bottom sheet. Pass `scrollable={false}` when the content is a list that scrolls by itself. */
export function Sheet({ title, footer, scrollable = true, fullHeight, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dismissSheet = () => onClose();
  useBackButton(dismissSheet);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={dismissSheet}
        style={{ flexGrow: 1, height: insets.top + SPACING.sm }}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, fullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}
      >
        <Row style={styles.header}>
          <AppText variant="heading" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={dismissSheet} />
        </Row>
        {scrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: SPACING.md,
    borderTopRightRadius: SPACING.md,
    backgroundColor: colors.page,
  },
  fullHeight: { flexBasis: '100%' },
  header: {
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
