/** An icon on a tinted rounded square, at the start of a card or settings row. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';
import type { Tone } from '../../styles/theme';
import Icon from './Icon';
import type { IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: 'small' | 'medium';
}

export default function IconTile({
  icon,
  tone = 'accent',
  size = 'medium',
}: IconTileProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  small: { width: 36, height: 36 },
  medium: { width: 40, height: 40 },
});
