/** The virtualized steps of the SOP editor: add, edit, reorder and delete. */

import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { SPACING } from '../../styles/tokens';
import { moveItem } from '../../utils/arrays';
import { splitPastedList } from '../../utils/pastedList';
import { MAX_STEP_COUNT } from '../../utils/sopForm';
import type { DraftMedia, DraftStep } from '../../utils/sopForm';
import { showToast } from '../../utils/toast';
import AppText from '../common/AppText';
import Button from '../common/Button';
import List from '../common/List';
import ReorderControls from '../common/ReorderControls';
import DraftStepCard from './DraftStepCard';
import DraftStepSheet from './DraftStepSheet';

interface DraftStepListProps {
  steps: DraftStep[];
  /** Takes an updater, because a recording can finish after other edits. */
  onChange: (updateSteps: (steps: DraftStep[]) => DraftStep[]) => void;
  header: ReactElement;
}

function insertAt(steps: DraftStep[], index: number, step: DraftStep): DraftStep[] {
  return [...steps.slice(0, index), step, ...steps.slice(index)];
}

export default function DraftStepList({
  steps,
  onChange,
  header,
}: DraftStepListProps): ReactElement {
  const { dialogs, generateUuid } = useDevice();
  const [openStepId, setOpenStepId] = useState<string | null>(null);
  const openIndex = steps.findIndex(({ id }) => id === openStepId);
  const openStep = steps[openIndex];
  const canAddStep = steps.length < MAX_STEP_COUNT;
  const createStep = (text: string): DraftStep => ({ id: generateUuid(), text, media: null });

  function replaceStep(
    stepId: string,
    getReplacement: (step: DraftStep) => DraftStep | DraftStep[],
  ): void {
    onChange((currentSteps) =>
      currentSteps.flatMap((step) => (step.id === stepId ? getReplacement(step) : step)),
    );
  }

  function insertStep(index: number): void {
    const step = createStep('');
    onChange((currentSteps) => insertAt(currentSteps, index, step));
    setOpenStepId(step.id);
  }

  function changeText({ id, text: previousText }: DraftStep, text: string): void {
    const [firstText = text, ...otherTexts] = splitPastedList(previousText, text) ?? [];
    replaceStep(id, (step) => [{ ...step, text: firstText }, ...otherTexts.map(createStep)]);
    if (otherTexts.length === 0) return;
    showToast('success', `Made ${otherTexts.length + 1} steps from your list`);
    setOpenStepId(null);
  }

  /** Closing the sheet removes an empty step before its recording ends, so that step is restored. */
  function changeMedia(step: DraftStep, index: number, media: DraftMedia | null): void {
    onChange((currentSteps) =>
      currentSteps.some(({ id }) => id === step.id)
        ? currentSteps
        : insertAt(currentSteps, index, { ...step, text: '' }),
    );
    replaceStep(step.id, (currentStep) => ({ ...currentStep, media }));
  }

  function closeSheet(stepId: string): void {
    replaceStep(stepId, (step) => (step.text.trim() || step.media ? step : []));
    setOpenStepId(null);
  }

  async function confirmDeletion(stepId: string, index: number): Promise<void> {
    const dialog = {
      title: `Delete step ${index + 1}?`,
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if (await dialogs.confirm(dialog)) replaceStep(stepId, () => []);
  }

  return (
    <>
      <List
        data={steps}
        keyExtractor={(step) => step.id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <AppText tone="secondary">
            Write one action per step, or paste a list that you already have.
          </AppText>
        }
        ListFooterComponent={
          <Button
            variant="outline"
            icon="add"
            label={canAddStep ? 'Add step' : `The limit is ${MAX_STEP_COUNT} steps`}
            isDisabled={!canAddStep}
            onPress={() => insertStep(steps.length)}
            style={styles.addButton}
          />
        }
        renderItem={({ item: step, index }) => (
          <DraftStepCard
            step={step}
            stepNumber={index + 1}
            onPress={() => setOpenStepId(step.id)}
            controls={
              <ReorderControls
                itemLabel={`step ${index + 1}`}
                index={index}
                itemCount={steps.length}
                onMove={(fromIndex, toIndex) =>
                  onChange((currentSteps) => moveItem(currentSteps, fromIndex, toIndex))
                }
                onDelete={() => void confirmDeletion(step.id, index)}
              />
            }
          />
        )}
      />
      {openStep && (
        <DraftStepSheet
          step={openStep}
          stepNumber={openIndex + 1}
          canAddStep={canAddStep}
          onTextChange={(text) => changeText(openStep, text)}
          onMediaChange={(media) => changeMedia(openStep, openIndex, media)}
          onAddStep={() => insertStep(openIndex + 1)}
          onClose={() => closeSheet(openStep.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { marginTop: SPACING.md },
});
