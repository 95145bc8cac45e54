/** The root of a screen: fills the window with the page colour. */

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';

interface ScreenProps {
  children: ReactNode;
}

export default function Screen({ children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
