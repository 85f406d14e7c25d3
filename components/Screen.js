import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/ThemeContext.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens.js';
import { NotSavedBanner } from './NotSavedBanner.js';
import { Stack } from './Stack.js';

/** Whether the enclosing screen is focused. It is true in an overlay, which has no navigator above it. */
export const ScreenFocusContext = createContext(true);

/** The frame of a screen: clear of the keyboard and the home bar, with an optional fixed `footer`. */
export function Screen({ footer, headerless, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerless ? 0 : headerHeight}
      style={[styles.page, headerless && { paddingTop: insets.top }]}
    >
      <NotSavedBanner />
      <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>
      <View style={[footer && styles.footer, { paddingBottom: hasTabBar ? 0 : insets.bottom }]}>
        {footer && (
          <Stack gap="sm" style={[styles.column, styles.footerContent]}>
            {footer}
          </Stack>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

export function ScrollScreen({ children, ...screenProps }) {
  const styles = useStyles();
  return (
    <Screen {...screenProps}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.column, styles.content]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

/** A virtualized list with the page's margins. Items are keyed by `id`. */
export function PageList(listProps) {
  const styles = useStyles();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      // On Android, clipping would detach a native map in the header.
      removeClippedSubviews={false}
      contentContainerStyle={[styles.column, styles.content, styles.list]}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  list: { gap: SPACING.sm },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
