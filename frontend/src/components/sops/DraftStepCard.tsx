/** One step in the SOP editor. Its text opens the step sheet. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../styles/tokens';
import { getStepError } from '../../utils/sopForm';
import type { DraftStep } from '../../utils/sopForm';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import PressableScale from '../common/PressableScale';
import Row from '../common/Row';
import StepNumber from './StepNumber';

interface DraftStepCardProps {
  step: DraftStep;
  stepNumber: number;
  controls: ReactNode;
  onPress: () => void;
}

const MEDIA_BADGES = {
  image: { icon: 'image-outline', label: 'Photo' },
  audio: { icon: 'mic-outline', label: 'Voice' },
} as const;

export default function DraftStepCard({
  step,
  stepNumber,
  controls,
  onPress,
}: DraftStepCardProps): ReactElement {
  const error = getStepError(step);
  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.toolbar}>
        <Row>
          <StepNumber stepNumber={stepNumber} />
          {step.media && <Badge {...MEDIA_BADGES[step.media.type]} />}
        </Row>
        {controls}
      </Row>
      <PressableScale
        accessibilityLabel={`Edit step ${stepNumber}: ${step.text}`}
        aria-valuetext={error}
        onPress={onPress}
        style={styles.text}
      >
        <AppText variant="bodyLarge" tone={error ? 'warning' : 'primary'} numberOfLines={3}>
          {error ?? step.text}
        </AppText>
      </PressableScale>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  toolbar: { paddingTop: SPACING.xs, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  text: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
