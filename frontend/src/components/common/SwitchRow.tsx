/** A row of a `SettingsGroup` with a switch. The whole row is the touch target. */

import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';
import { WHITE } from '../../styles/palette';
import SettingsRow from './SettingsRow';
import type { SettingsRowProps } from './SettingsRow';

interface SwitchRowProps extends Pick<
  SettingsRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export default function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { tones } = useTheme();
  return (
    <SettingsRow
      {...rowProps}
      accessibilityRole="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={WHITE}
            trackColor={{ false: tones.neutral.solid, true: tones.accent.solid }}
            ios_backgroundColor={tones.neutral.solid}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
