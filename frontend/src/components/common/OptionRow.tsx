/** One selectable row, with a radio button or a checkbox. */

import type { ReactElement } from 'react';

import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS, SPACING } from '../../styles/tokens';
import Icon from './Icon';
import IconTile from './IconTile';
import PressableScale from './PressableScale';
import RowText from './RowText';
import type { SelectOption } from './selectOption';

interface OptionRowProps {
  option: Omit<SelectOption, 'value'>;
  variant: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export default function OptionRow({
  option,
  variant,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      accessibilityRole={variant}
      accessibilityLabel={option.label}
      aria-valuetext={option.description ?? undefined}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {option.icon && <IconTile icon={option.icon} size="small" />}
      <RowText
        variant="bodyLarge"
        numberOfLines={2}
        title={option.label}
        subtitle={option.description}
      />
      <Icon
        name={INDICATOR_ICONS[variant][isSelected ? 'selected' : 'unselected']}
        size={24}
        tone={isSelected ? 'accent' : 'neutral'}
      />
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    marginBottom: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  selectedRow: { backgroundColor: tones.accent.tint },
}));
