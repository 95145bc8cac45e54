/** A small icon with one line of metadata, such as a due time or a location. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ForegroundTone } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import type { IconName } from './Icon';
import Row from './Row';

interface IconLabelProps {
  icon: IconName;
  label: string;
  tone?: ForegroundTone;
}

export default function IconLabel({
  icon,
  label,
  tone = 'secondary',
}: IconLabelProps): ReactElement {
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <Icon name={icon} size={14} tone={tone} />
      <AppText variant="caption" tone={tone} numberOfLines={1} style={styles.shrinkable}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
