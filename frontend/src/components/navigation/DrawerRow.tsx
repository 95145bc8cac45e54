/** One destination in the drawer. */

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import type { IconName } from '../common/Icon';
import PressableScale from '../common/PressableScale';

interface DrawerRowProps {
  label: string;
  icon: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

export default function DrawerRow({
  label,
  icon,
  isSelected = false,
  onPress,
}: DrawerRowProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {isSelected && <View style={styles.selectionBar} />}
      <Icon name={icon} size={22} tone={isSelected ? 'accent' : 'secondary'} />
      <AppText variant="title" weight={isSelected ? '600' : '500'} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
  },
  selectedRow: { backgroundColor: colors.card },
  selectionBar: {
    position: 'absolute',
    left: 0,
    width: 3,
    height: 20,
    borderRadius: RADIUS.full,
    backgroundColor: tones.accent.text,
  },
  label: { flex: 1 },
}));
