/** One row of seven toggles for days of the week. Values are ISO weekdays: Monday is 1. */

import type { ReactElement } from 'react';

import { createStylesHook } from '../../hooks/createStylesHook';
import { MIN_TARGET_SIZE, RADIUS } from '../../styles/tokens';
import { toggleItem } from '../../utils/arrays';
import { WEEKDAY_OPTIONS } from '../../utils/recurrence';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import type { FieldMessages } from './FieldFrame';
import PressableScale from './PressableScale';
import Row from './Row';

interface WeekdayPickerProps extends FieldMessages {
  label: string;
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export default function WeekdayPicker({
  value,
  onChange,
  ...frameProps
}: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <FieldFrame {...frameProps}>
      <Row gap="xs">
        {WEEKDAY_OPTIONS.map((option) => {
          const isSelected = value.includes(option.value);
          return (
            <PressableScale
              key={option.value}
              accessibilityRole="checkbox"
              accessibilityLabel={option.label}
              aria-checked={isSelected}
              hitSlop={2}
              onPress={() =>
                onChange(toggleItem(value, option.value).sort((first, second) => first - second))
              }
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <AppText
                variant="bodySmall"
                weight={isSelected ? '700' : '400'}
                tone="secondary"
                maxFontSizeMultiplier={1.3}
                style={isSelected && styles.selectedLabel}
              >
                {option.shortLabel}
              </AppText>
            </PressableScale>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  day: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedDay: { borderColor: tones.accent.solid, backgroundColor: tones.accent.solid },
  selectedLabel: { color: tones.accent.onSolid },
}));
