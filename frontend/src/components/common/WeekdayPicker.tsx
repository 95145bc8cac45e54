/** Seven chips for choosing days of the week. Values are ISO weekdays: Monday is 1. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toggleItem } from '../../utils/arrays';
import { WEEKDAY_OPTIONS } from '../../utils/recurrence';
import Chip from './Chip';
import FieldFrame from './FieldFrame';
import type { FieldMessages } from './FieldFrame';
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
  return (
    <FieldFrame {...frameProps}>
      <Row wrap style={styles.chips}>
        {WEEKDAY_OPTIONS.map((option) => (
          <Chip
            key={option.value}
            accessibilityRole="checkbox"
            accessibilityLabel={option.label}
            label={option.shortLabel}
            isSelected={value.includes(option.value)}
            onPress={() =>
              onChange(toggleItem(value, option.value).sort((first, second) => first - second))
            }
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
