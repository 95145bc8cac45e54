/** A member's initials in a circle, whose colour is derived from the name. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';
import type { Tone } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import AppText from './AppText';

interface AvatarProps {
  name: string;
  size?: 'small' | 'medium' | 'large';
}

const AVATAR_TONES: Tone[] = ['info', 'success', 'violet', 'warning'];
const TEXT_VARIANTS = { small: 'caption', medium: 'title', large: 'display' } as const;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .filter((word, index) => index === 0 || !/^\d/.test(word))
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

function selectAvatarTone(name: string): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'info';
}

export default function Avatar({ name, size = 'medium' }: AvatarProps): ReactElement {
  const { tones } = useTheme();
  const tone = selectAvatarTone(name);
  return (
    <View aria-hidden style={[styles.circle, styles[size], { backgroundColor: tones[tone].tint }]}>
      <AppText variant={TEXT_VARIANTS[size]} weight="600" tone={tone} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
  small: { width: 32, height: 32 },
  medium: { width: 40, height: 40 },
  large: { width: 72, height: 72 },
});
