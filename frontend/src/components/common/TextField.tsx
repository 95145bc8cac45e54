/** A labelled text input, for screens and sheets alike. */

import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useSheetKeyboardTarget } from '../../hooks/useSheetKeyboardTarget';
import { MIN_TARGET_SIZE, SPACING, TYPOGRAPHY } from '../../styles/tokens';
import FieldFrame from './FieldFrame';
import type { FieldMessages } from './FieldFrame';
import Icon from './Icon';
import type { IconName } from './Icon';
import InputBox from './InputBox';

export interface TextFieldProps extends TextInputProps, FieldMessages {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** Content at the end of the box, usually an `IconButton`. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { tones, isDark } = useTheme();
  const styles = useStyles();
  const [focusedTarget, setFocusedTarget] = useState<number | null>(null);
  useSheetKeyboardTarget(focusedTarget);

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <InputBox isFocused={focusedTarget !== null} isInvalid={Boolean(error)}>
        {icon && <Icon name={icon} />}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={tones.neutral.text}
          cursorColor={tones.accent.text}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={(event) => {
            setFocusedTarget(event.nativeEvent.target);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocusedTarget(null);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </InputBox>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontSize: TYPOGRAPHY.bodyLarge.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 80, maxHeight: 220, textAlignVertical: 'top' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '60%',
    marginRight: -SPACING.md,
  },
}));
