import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { AccentName } from '../domain/settings';
import { ACCENTS, PALETTES, applyOpacity, type Gradient, type Palette, type ThemeName } from './palettes';

export interface Theme {
  name: ThemeName;
  accentName: AccentName;
  isDark: boolean;
  /** `accentSoft` is a translucent fill for accent-coloured text and icons. */
  colors: Palette & { accent: string; accentSoft: string };
  gradient: Gradient;
}

export function createTheme(name: ThemeName, chosenAccent: AccentName | null): Theme {
  const accentName = chosenAccent ?? (name === 'sepia' ? 'amber' : 'indigo');
  const isDark = name === 'dark';
  const accent = ACCENTS[accentName][isDark ? 'dark' : 'light'];
  const colors = { ...PALETTES[name], accent, accentSoft: applyOpacity(accent, isDark ? 0.16 : 0.09) };
  return { name, accentName, isDark, colors, gradient: ACCENTS[accentName].gradient };
}

export const ThemeContext = createContext(createTheme('light', null));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that depend on the theme. They are built once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const cache = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    if (!cache.has(theme)) cache.set(theme, StyleSheet.create(buildStyles(theme)));
    return cache.get(theme)!;
  };
}
