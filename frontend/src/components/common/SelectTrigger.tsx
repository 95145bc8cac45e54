/** A field that shows a chosen value and opens its picker when pressed. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../styles/tokens';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import type { FieldMessages } from './FieldFrame';
import Icon from './Icon';
import type { IconName } from './Icon';
import InputBox from './InputBox';
import PressableScale from './PressableScale';

export interface SelectAppearance extends FieldMessages {
  label: string;
  accessibilityLabel?: string;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

interface SelectTriggerProps extends SelectAppearance {
  valueText: string | undefined;
  isOpen: boolean;
  onPress: () => void;
}

export default function SelectTrigger({
  label,
  accessibilityLabel = label,
  hint,
  error,
  placeholder = 'Choose',
  icon,
  isDisabled,
  valueText,
  isOpen,
  onPress,
}: SelectTriggerProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PressableScale
        accessibilityLabel={accessibilityLabel}
        accessibilityHint={error ?? hint}
        aria-valuetext={valueText ?? placeholder}
        aria-expanded={isOpen}
        disabled={isDisabled}
        onPress={onPress}
      >
        <InputBox isFocused={isOpen} isInvalid={Boolean(error)}>
          {icon && <Icon name={icon} />}
          <AppText
            variant="bodyLarge"
            tone={valueText === undefined ? 'neutral' : 'primary'}
            numberOfLines={2}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </InputBox>
      </PressableScale>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, marginVertical: SPACING.md },
});
