/** A short status label on its tint. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';
import type { Tone } from '../../styles/theme';
import { RADIUS, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import type { IconName } from './Icon';
import Row from './Row';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="caption" weight="600" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1 },
});
