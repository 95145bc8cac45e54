/** A round icon-only button: 40 across inside a 48 touch target. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';
import type { Tone } from '../../styles/theme';
import { MIN_TARGET_SIZE, RADIUS } from '../../styles/tokens';
import Icon from './Icon';
import type { IconName } from './Icon';
import PressableScale from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  /** `header` is for the gradient header, `media` for a photo or the camera preview. */
  variant?: 'plain' | 'tinted' | 'solid' | 'header' | 'media';
  tone?: Tone;
  isDisabled?: boolean;
  accessibilityHint?: string;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = variant === 'plain' ? 'neutral' : 'accent',
  isDisabled = false,
  accessibilityHint,
}: IconButtonProps): ReactElement {
  const { tones, header, media } = useTheme();
  const { color, backgroundColor } = {
    plain: { color: tones[tone].text, backgroundColor: undefined },
    tinted: { color: tones[tone].text, backgroundColor: tones[tone].tint },
    solid: { color: tones[tone].onSolid, backgroundColor: tones[tone].solid },
    header: { color: header.foreground, backgroundColor: header.buttonFill },
    media: { color: media.foreground, backgroundColor: media.scrim },
  }[variant];

  return (
    <PressableScale
      accessibilityLabel={label}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} size={22} color={color} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
