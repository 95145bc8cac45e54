/** A rounded filter or choice. The visible pill sits inside a 48 high touch target. */

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import type { ButtonAction } from './Button';
import Icon from './Icon';
import type { IconName } from './Icon';
import PressableScale from './PressableScale';

interface ChipProps extends ButtonAction {
  isSelected?: boolean;
  isDisabled?: boolean;
  trailingIcon?: IconName;
  accessibilityRole?: 'button' | 'radio' | 'checkbox';
}

export default function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected = false,
  isDisabled = false,
  accessibilityRole = 'button',
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const color = isSelected ? tones.accent.onSolid : colors.text;

  return (
    <PressableScale
      accessibilityRole={accessibilityRole}
      accessibilityLabel={accessibilityLabel}
      {...(accessibilityRole === 'button'
        ? { 'aria-selected': isSelected }
        : { 'aria-checked': isSelected })}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText
          variant="bodySmall"
          weight="500"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: 280,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: tones.accent.solid, backgroundColor: tones.accent.solid },
  label: { flexShrink: 1 },
}));
