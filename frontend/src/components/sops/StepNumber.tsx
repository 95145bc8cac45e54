/** The number of an SOP step in a tinted circle. */

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';

interface StepNumberProps {
  stepNumber: number;
}

export default function StepNumber({ stepNumber }: StepNumberProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <AppText accessibilityLabel={`Step ${stepNumber}`} tone="accent" weight="700">
        {stepNumber}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  circle: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: tones.accent.tint,
  },
}));
