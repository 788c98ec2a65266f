import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '@/context/SessionContext';
import { PALETTES } from '@/theme';
import { Themed } from '../Themed';

/** Applies the chosen theme to our classes, the navigators, the status bar and the window. */
export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const setting = useStore(
    useSession().preferences.state,
    ({ theme }) => theme
  );
  const phoneScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = setting === 'system' ? phoneScheme : setting;
  const { ground } = PALETTES[scheme];

  const navigatorTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: ground, card: ground },
    };
  }, [scheme, ground]);

  useEffect(() => void setBackgroundColorAsync(ground), [ground]);

  return (
    <Themed scheme={scheme} className="flex-1 bg-ground">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigatorTheme}>{children}</ThemeProvider>
    </Themed>
  );
}
