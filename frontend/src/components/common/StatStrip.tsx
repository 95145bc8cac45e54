/** Three or four headline figures inside `ScreenHeader`. */

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS, SPACING } from '../../styles/tokens';
import AppText from './AppText';

interface StatStripProps {
  stats: readonly { label: string; value: string | number }[];
}

export default function StatStrip({ stats }: StatStripProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value}`}
          style={[styles.cell, index > 0 && styles.divider]}
        >
          <AppText variant="stat" maxFontSizeMultiplier={1.4} style={styles.text}>
            {value}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.4} style={styles.text}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ header }) => ({
  strip: {
    flexDirection: 'row',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: header.stripFill,
  },
  cell: { flex: 1, paddingHorizontal: SPACING.xs, paddingBottom: 2 },
  divider: { borderLeftWidth: 1, borderLeftColor: header.buttonFill },
  text: { color: header.foreground, textAlign: 'center' },
}));
