/** A flat bordered surface. With `onPress` it is one button, so it must contain no other control. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import type { Tone } from '../../styles/theme';
import { RADIUS, SPACING } from '../../styles/tokens';
import PressableScale from './PressableScale';

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** Colours the border, to highlight the card. */
  tone?: Tone;
}

export default function Card({ onPress, tone, style, ...viewProps }: CardProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const cardStyle = [styles.card, tone && { borderColor: tones[tone].border }, style];

  return onPress ? (
    <PressableScale onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
