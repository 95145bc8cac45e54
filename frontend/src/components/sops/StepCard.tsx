/** One numbered step in the SOP viewer, marked when it differs from an earlier version. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../styles/theme';
import type { ComparedStep, StepChange } from '../../utils/sopChanges';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Column from '../common/Column';
import Row from '../common/Row';
import StepMedia from './StepMedia';
import StepNumber from './StepNumber';

const CHANGE_BADGES: Record<StepChange, { label: string; tone: Tone }> = {
  added: { label: 'New', tone: 'success' },
  changed: { label: 'Changed', tone: 'warning' },
  moved: { label: 'Moved', tone: 'info' },
  removed: { label: 'Removed', tone: 'error' },
};

function describeBaseStep({ step, baseStep, change }: ComparedStep): string | null {
  if (!baseStep || !change) return null;
  if (change === 'moved') return `Was step ${baseStep.order + 1}`;
  return baseStep.text === step.text
    ? 'Its photo or voice clip changed'
    : `Before: ${baseStep.text}`;
}

export default function StepCard(comparedStep: ComparedStep): ReactElement {
  const { step, change } = comparedStep;
  const badge = change && CHANGE_BADGES[change];
  const isRemoved = change === 'removed';
  const baseStepText = describeBaseStep(comparedStep);

  return (
    <Card tone={badge?.tone}>
      <Row gap="md" align="flex-start">
        {!isRemoved && <StepNumber stepNumber={step.order + 1} />}
        <Column flex={1} gap="sm" style={styles.texts}>
          {badge && (
            <Row>
              <Badge {...badge} />
            </Row>
          )}
          <AppText variant="bodyLarge" style={isRemoved && styles.removedText}>
            {step.text}
          </AppText>
          {baseStepText ? (
            <AppText variant="bodySmall" tone="secondary">
              {baseStepText}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {!isRemoved && <StepMedia step={step} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Centres the first line on the step number.
  texts: { paddingTop: 3 },
  removedText: { textDecorationLine: 'line-through' },
});
