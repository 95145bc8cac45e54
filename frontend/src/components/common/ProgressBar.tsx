/** A horizontal bar, with its label and value above it. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';
import type { Tone } from '../../styles/theme';
import AppText from './AppText';
import Row from './Row';

interface ProgressBarProps {
  /** Clamped to 0..1. */
  fraction: number;
  label: string;
  valueLabel?: string;
  /** Shows the bar alone. Screen readers still announce both labels. */
  isLabelHidden?: boolean;
  tone?: Tone;
}

export default function ProgressBar({
  fraction,
  label,
  valueLabel,
  isLabelHidden = false,
  tone = 'accent',
}: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  // An arbitrary accent can match the track, so it uses its contrast-adjusted variant.
  const fillColor = tone === 'accent' ? tones.accent.text : tones[tone].solid;

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={valueLabel}
      style={styles.container}
    >
      {!isLabelHidden && (
        <Row>
          <AppText variant="caption" tone="secondary" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="caption" weight="600">
            {valueLabel ?? `${percent}%`}
          </AppText>
        </Row>
      )}
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fillColor }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  label: { flex: 1 },
  bar: { height: 6, borderRadius: 3 },
});
