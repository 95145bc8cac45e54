/** One button of the rich-text toolbar. It is tinted while its format applies at the caret. */

import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { MIN_TARGET_SIZE, RADIUS } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import type { IconName } from '../common/Icon';
import PressableScale from '../common/PressableScale';

export type FormatSymbol = { icon: IconName } | { text: string; style?: TextStyle };

interface FormatButtonProps {
  label: string;
  symbol: FormatSymbol;
  isActive?: boolean;
  onPress: () => void;
}

export default function FormatButton({
  label,
  symbol,
  isActive = false,
  onPress,
}: FormatButtonProps): ReactElement {
  const styles = useStyles();
  const tone = isActive ? 'accent' : 'primary';
  return (
    <PressableScale
      accessibilityLabel={label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.button, isActive && styles.activeButton]}
    >
      {'icon' in symbol ? (
        <Icon name={symbol.icon} size={22} tone={tone} />
      ) : (
        <AppText variant="heading" tone={tone} maxFontSizeMultiplier={1.3} style={symbol.style}>
          {symbol.text}
        </AppText>
      )}
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  activeButton: { backgroundColor: tones.accent.tint },
}));
