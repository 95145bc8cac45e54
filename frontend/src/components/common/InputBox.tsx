/** The bordered box of a text input or select field. */

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS, SPACING } from '../../styles/tokens';

interface InputBoxProps {
  isFocused: boolean;
  isInvalid: boolean;
  children: ReactNode;
}

export default function InputBox({ isFocused, isInvalid, children }: InputBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: tones.accent.text },
  invalid: { borderColor: tones.error.text },
}));
