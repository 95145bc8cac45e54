/** The root navigator. The session decides which screens exist. */

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import AccessibilityLayer from '../components/common/AccessibilityLayer';
import { useTheme } from '../context/WorkspaceThemeContext';
import { useHomeRouteName } from '../hooks/useHomeRouteName';
import { useIsAdmin, useSessionStatus } from '../hooks/useSession';
import type { Theme } from '../styles/theme';
import { ADMIN_SCREENS } from './areas/adminScreens';
import {
  NO_WORKSPACE_SCREENS,
  renderEmailLinkScreens,
  SIGNED_OUT_SCREENS,
} from './areas/authScreens';
import { createLinking } from './linking';
import MainDrawer from './MainDrawer';
import { MEMBER_SCREENS } from './memberScreens';
import { RootStack } from './RootStack';

function createNavigationTheme({ isDark, colors, tones }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: tones.accent.text,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: tones.error.solid,
    },
  };
}

export default function AppNavigator(): ReactElement {
  const theme = useTheme();
  const sessionStatus = useSessionStatus();
  const isAdmin = useIsAdmin();
  const homeRouteName = useHomeRouteName();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const linking = useMemo(() => createLinking(homeRouteName), [homeRouteName]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <AccessibilityLayer>
          <RootStack.Navigator screenOptions={{ headerShown: false, animation }}>
            {sessionStatus === 'signedOut' && SIGNED_OUT_SCREENS}
            {sessionStatus === 'noWorkspace' && NO_WORKSPACE_SCREENS}
            {sessionStatus === 'member' && (
              <>
                <RootStack.Screen name="Main" component={MainDrawer} />
                {MEMBER_SCREENS}
                {isAdmin && ADMIN_SCREENS}
              </>
            )}
            {renderEmailLinkScreens(sessionStatus)}
          </RootStack.Navigator>
        </AccessibilityLayer>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
