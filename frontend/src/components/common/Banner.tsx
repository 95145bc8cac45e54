/** An inline notice on its tint, with an optional action. Errors and warnings are announced. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import Button from './Button';
import type { ButtonAction } from './Button';
import Column from './Column';
import Icon from './Icon';
import type { IconName } from './Icon';
import { NOTICE_ICONS } from './noticeIcons';
import Row from './Row';

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof NOTICE_ICONS;
  icon?: IconName;
  action?: ButtonAction;
  /** `bar` spans the screen below the header. */
  variant?: 'card' | 'bar';
}

export default function Banner({
  message,
  title,
  tone = 'info',
  icon = NOTICE_ICONS[tone],
  action,
  variant = 'card',
}: BannerProps): ReactElement {
  const { tones } = useTheme();
  const isAnnounced = tone === 'error' || tone === 'warning';
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <Row gap="md" style={[styles[variant], { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} tone={tone} />
      <Column
        accessible
        accessibilityRole={tone === 'error' ? 'alert' : 'text'}
        flex={1}
        gap="none"
      >
        {title ? (
          <AppText weight="600" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="bodySmall">{message}</AppText>
      </Column>
      {action && (
        <Button variant="ghost" tone={tone} size="small" style={styles.action} {...action} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADIUS.md },
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  action: { maxWidth: '40%', marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});
