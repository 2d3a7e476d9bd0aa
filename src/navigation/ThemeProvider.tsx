import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useSetting } from '../stores/settings';
import { reportError } from '../stores/toasts';
import { ThemeContext, createTheme } from '../theme/theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useSetting('theme');
  const accentName = useSetting('accentColor');
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'auto' ? systemTheme : preference;
  const theme = useMemo(() => createTheme(themeName, accentName), [themeName, accentName]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background).catch(reportError);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
