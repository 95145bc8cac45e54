/** Run mode: one step at a time, with progress and large Previous and Next buttons. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SopStep } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Column from '../common/Column';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';
import StepMedia from './StepMedia';

interface SopRunnerProps {
  steps: SopStep[];
  /** An id that is not in `steps` shows the first step. */
  stepId: string;
  onStepChange: (stepId: string) => void;
  onFinish: () => void;
  renderCapture: (step: SopStep) => ReactNode;
}

export default function SopRunner({
  steps,
  stepId,
  onStepChange,
  onFinish,
  renderCapture,
}: SopRunnerProps): ReactElement | null {
  const { haptics, screenReader } = useDevice();
  const step = steps.find(({ id }) => id === stepId) ?? steps[0];
  if (!step) return null;

  const stepNumber = step.order + 1;
  const isLastStep = stepNumber === steps.length;

  function showStep(order: number): void {
    const targetStep = steps[order];
    if (!targetStep) return;
    haptics.trigger('light');
    screenReader.announceMessage(`Step ${order + 1}. ${targetStep.text}`);
    onStepChange(targetStep.id);
  }

  return (
    <>
      {/* The key scrolls to the top, and ends the previous step's playback or recording. */}
      <ScrollContent key={step.id}>
        <Column gap="xl" style={styles.instruction}>
          <ProgressBar
            label={`Step ${stepNumber} of ${steps.length}`}
            valueLabel={isLastStep ? 'Last step' : `${steps.length - stepNumber} to go`}
            fraction={stepNumber / steps.length}
          />
          <AppText style={styles.stepText}>{step.text}</AppText>
          <StepMedia step={step} />
        </Column>
        {renderCapture(step)}
      </ScrollContent>
      <ScreenFooter>
        <Row gap="md">
          <Button
            variant="outline"
            label="Previous"
            isDisabled={step.order === 0}
            onPress={() => showStep(step.order - 1)}
            style={styles.button}
          />
          <Button
            icon={isLastStep ? 'checkmark' : undefined}
            label={isLastStep ? 'Finish' : 'Next step'}
            onPress={isLastStep ? onFinish : () => showStep(step.order + 1)}
            style={[styles.button, styles.mainButton]}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  instruction: { flexGrow: 1 },
  stepText: { fontSize: 22, lineHeight: 30, fontWeight: '500' },
  button: { minHeight: 60 },
  mainButton: { flex: 1 },
});
