/** Connectivity from NetInfo and the foreground state from React Native. */
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { AppStateAdapter, NetworkAdapter } from '../lifecycle';

export function createNativeNetwork(): NetworkAdapter {
  // The reachability check polls a Google address, and the server may be on a network without internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // null means unknown, in which case requests are attempted.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

export const nativeAppState: AppStateAdapter = {
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS delivers no connectivity change to a suspended app.
      if (state === 'active') void NetInfo.refresh();
      listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
