import { createContext, useContext } from 'react';

/** `{themeId, selectTheme}`: the theme setting in effect, which is the survey's own while one overrides it. */
export const ThemeChoiceContext = createContext(null);

export const useThemeChoice = () => useContext(ThemeChoiceContext);
