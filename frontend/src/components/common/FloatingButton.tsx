/** The round main action over a list. The list sets `hasFloatingButton` to scroll clear of it. */

import type { ReactElement } from 'react';

import { useTheme } from '../../context/WorkspaceThemeContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useBottomInset } from '../../hooks/useBottomInset';
import { FLOATING_SHADOW } from '../../styles/palette';
import { RADIUS, SPACING } from '../../styles/tokens';
import Icon from './Icon';
import type { IconName } from './Icon';
import PressableScale from './PressableScale';

interface FloatingButtonProps {
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export default function FloatingButton({
  label,
  onPress,
  icon = 'add',
}: FloatingButtonProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const bottom = useBottomInset() + SPACING.lg;
  return (
    <PressableScale
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom }]}
    >
      <Icon name={icon} size={28} color={tones.accent.onSolid} />
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: tones.accent.solid,
    boxShadow: FLOATING_SHADOW,
  },
}));
