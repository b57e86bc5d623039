import { createContext, useContext } from 'react';
import { THEMES } from '../theme/themes';

const ThemeContext = createContext(THEMES.light);

/** Providers nest: the Probe Lab wraps itself in a dark one. */
export function ThemeProvider({ colorScheme, children }) {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
