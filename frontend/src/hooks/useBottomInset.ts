/** The height of the system area that a screen's content must clear at the bottom. */

import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns 0 inside a tab, where the tab bar already covers the home indicator. */
export function useBottomInset(): number {
  const isInsideTab = useContext(TabBarLayoutContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInsideTab ? 0 : bottom;
}
