/** A row of a `SettingsGroup`: icon tile, title, subtitle, then a value and a chevron. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccessibilityProps } from 'react-native';

import type { Tone } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import PressableScale from './PressableScale';
import RowText from './RowText';

export interface SettingsRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Colours the icon tile. `error` also colours the title, for a destructive action. */
  tone?: Tone;
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export default function SettingsRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  trailing,
  onPress,
  isDisabled,
  ...accessibilityProps
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size="small" />}
      <RowText
        variant="bodyLarge"
        tone={tone === 'error' ? 'error' : 'primary'}
        title={title}
        subtitle={subtitle}
      />
      {value ? (
        <AppText tone="secondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  if (!onPress)
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );

  return (
    <PressableScale
      accessibilityLabel={title}
      accessibilityHint={subtitle ?? undefined}
      aria-valuetext={value}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  value: { maxWidth: '45%' },
});
