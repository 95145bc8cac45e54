/** A labelled button. While `isBusy`, a spinner replaces the label and presses are ignored. */

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';
import type { Theme, Tone } from '../../styles/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import type { IconName } from './Icon';
import PressableScale from './PressableScale';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'ghost' | 'danger';

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accessibilityLabel?: string;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  /** The text colour of the `ghost` variant. */
  tone?: Tone;
  size?: 'small' | 'medium';
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  color: string;
  backgroundColor?: string;
  borderColor?: string;
}

function getButtonColors(
  { tones, colors }: Theme,
  variant: ButtonVariant | 'disabled',
  tone: Tone,
): ButtonColors {
  return {
    primary: { color: tones.accent.onSolid, backgroundColor: tones.accent.solid },
    secondary: { color: tones.accent.text, backgroundColor: tones.accent.tint },
    outline: { color: colors.text, borderColor: colors.border },
    ghost: { color: tones[tone].text },
    danger: { color: tones.error.text, backgroundColor: tones.error.tint },
    disabled: { color: colors.text, backgroundColor: colors.border },
  }[variant];
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'accent',
  size = 'medium',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: ButtonProps): ReactElement {
  const appearance = isDisabled && variant === 'primary' ? 'disabled' : variant;
  const { color, ...fillStyle } = getButtonColors(useTheme(), appearance, tone);
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], fillStyle, style]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={size === 'small' ? 18 : 20} color={color} />}
        <AppText
          variant={size === 'small' ? 'body' : 'bodyLarge'}
          weight="600"
          align="center"
          color={color}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator color={color} style={StyleSheet.absoluteFill} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
  medium: { minHeight: 52, paddingHorizontal: SPACING.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
