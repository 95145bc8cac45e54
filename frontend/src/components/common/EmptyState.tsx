/** Fills the space of missing content, and says what to do next. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/tokens';
import AppText from './AppText';
import Button from './Button';
import type { ButtonAction } from './Button';
import Icon from './Icon';
import type { IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export default function EmptyState({
  icon,
  title,
  hint,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={64} tone="neutral" />
      <AppText accessibilityRole="header" variant="heading" align="center">
        {title}
      </AppText>
      {hint ? (
        <AppText tone="secondary" align="center" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="ghost" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  hint: { maxWidth: 300 },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
