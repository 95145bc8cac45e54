/** The bar of main actions at the bottom of a screen. It stays above the keyboard. */

import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SPACING } from '../../styles/tokens';

interface ScreenFooterProps {
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

export default function ScreenFooter({ onLayout, children }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      onLayout={onLayout}
      style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
