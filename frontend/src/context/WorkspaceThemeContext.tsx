/** Provides the theme for the workspace accent colour and the member's theme mode. */

import * as SystemUI from 'expo-system-ui';
import { createContext, useContext, useEffect, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DEFAULT_ACCENT_COLOR } from '../styles/palette';
import { createTheme } from '../styles/theme';
import type { Theme, ThemeMode } from '../styles/theme';

interface WorkspaceThemeProviderProps {
  /** Undefined until the member's workspace is known. */
  accentColor?: string;
  themeMode: ThemeMode;
  children: ReactNode;
}

// The default value themes the error boundary, which renders outside the provider.
const WorkspaceThemeContext = createContext(createTheme(DEFAULT_ACCENT_COLOR, 'dark'));

export function WorkspaceThemeProvider({
  accentColor = DEFAULT_ACCENT_COLOR,
  themeMode,
  children,
}: WorkspaceThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = themeMode === 'system' ? systemColorScheme : themeMode;
  const theme = useMemo(() => createTheme(accentColor, colorScheme), [accentColor, colorScheme]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colors.page);
  }, [theme.colors.page]);

  return <WorkspaceThemeContext value={theme}>{children}</WorkspaceThemeContext>;
}

export function useTheme(): Theme {
  return useContext(WorkspaceThemeContext);
}
