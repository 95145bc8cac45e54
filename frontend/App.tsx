/** The root component: providers, session restore, navigator and toast host. */
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './src/components/common/ErrorBoundary';
import ToastHost from './src/components/common/ToastHost';
import { DeviceProvider, useDevice } from './src/context/DeviceContext';
import { PrivacyPolicyContext } from './src/context/PrivacyPolicyContext';
import { SessionProvider } from './src/context/SessionContext';
import { WorkspaceThemeProvider } from './src/context/WorkspaceThemeContext';
import type { DeviceAdapters } from './src/device/DeviceAdapters';
import { PREFETCH_TABLE } from './src/hooks/prefetchTable';
import { useAppSelector } from './src/hooks/useAppStore';
import { useSessionStatus } from './src/hooks/useSession';
import AppNavigator from './src/navigation/AppNavigator';
import { selectAccentColor } from './src/store/slices/sessionSlice';
import { selectThemeMode } from './src/store/slices/settingsSlice';

interface AppProps {
  apiUrl: string;
  device: DeviceAdapters;
  privacyPolicyUrl: string | null;
}

function AppContent(): ReactElement {
  const { crashReporter, splash } = useDevice();
  const accentColor = useAppSelector(selectAccentColor);
  const themeMode = useAppSelector(selectThemeMode);
  const isRestored = useSessionStatus() !== 'restoring';

  useEffect(() => {
    if (isRestored) splash.hide();
  }, [isRestored, splash]);

  return (
    <WorkspaceThemeProvider accentColor={accentColor} themeMode={themeMode}>
      <ErrorBoundary onError={crashReporter.reportError}>
        {isRestored && <AppNavigator />}
      </ErrorBoundary>
      <ToastHost />
    </WorkspaceThemeProvider>
  );
}

export default function App({ apiUrl, device, privacyPolicyUrl }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceProvider device={device}>
            <PrivacyPolicyContext value={privacyPolicyUrl}>
              <SessionProvider apiUrl={apiUrl} device={device} prefetchers={PREFETCH_TABLE}>
                <AppContent />
              </SessionProvider>
            </PrivacyPolicyContext>
          </DeviceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
