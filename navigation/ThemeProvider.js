import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useStores, useStoreState } from '../stores/StoresContext.js';
import { ThemeChoiceContext } from '../theme/ThemeChoiceContext.js';
import { ThemeContext } from '../theme/ThemeContext.js';
import { THEMES } from '../theme/themes.js';
import { LARGE_TEXT_SCALE } from '../theme/tokens.js';

/** Provides `settings.surveyTheme` while a survey sets one, and otherwise `settings.theme`. */
export function ThemeProvider({ children }) {
  const { settings } = useStores();
  const isSignedIn = useStoreState('account', (state) => state.user !== null);
  const settingName = useStoreState('settings', (state) =>
    isSignedIn && state.surveyTheme ? 'surveyTheme' : 'theme',
  );
  const themeId = useStoreState('settings', (state) => state[settingName]);
  const largeText = useStoreState('settings', (state) => state.largeText);
  const systemThemeId = useColorScheme() === 'dark' ? 'dark' : 'light';
  const baseTheme = THEMES[themeId] ?? THEMES[systemThemeId];

  const theme = useMemo(
    () => ({ ...baseTheme, textScale: largeText ? LARGE_TEXT_SCALE : 1 }),
    [baseTheme, largeText],
  );
  const choice = useMemo(
    () => ({ themeId, selectTheme: (selectedId) => settings.setPreferences({ [settingName]: selectedId }) }),
    [settings, settingName, themeId],
  );

  // Native pickers, the keyboard and the window behind a transition follow these. Browsers have no override.
  useEffect(() => {
    const colorScheme = baseTheme.isDark ? 'dark' : 'light';
    Appearance.setColorScheme?.(themeId === 'system' ? 'unspecified' : colorScheme);
    setBackgroundColorAsync(baseTheme.colors.page);
  }, [themeId, baseTheme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} hidden={theme.id === 'night'} />
      <NavigationBar style="auto" />
      <ThemeChoiceContext value={choice}>{children}</ThemeChoiceContext>
    </ThemeContext>
  );
}
