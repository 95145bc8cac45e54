/** Edits one step of an SOP. Every change goes straight to the form, so closing loses nothing. */

import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getStepError } from '../../utils/sopForm';
import type { DraftMedia, DraftStep } from '../../utils/sopForm';
import Button from '../common/Button';
import Column from '../common/Column';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';
import DraftMediaField from './DraftMediaField';

interface DraftStepSheetProps {
  step: DraftStep;
  stepNumber: number;
  canAddStep: boolean;
  onTextChange: (text: string) => void;
  onMediaChange: (media: DraftMedia | null) => void;
  onAddStep: () => void;
  onClose: () => void;
}

/** Holds its own text, as an input in a `Sheet` must. */
function StepTextField({
  step,
  onTextChange,
}: Pick<DraftStepSheetProps, 'step' | 'onTextChange'>): ReactElement {
  const [text, setText] = useState(step.text);
  return (
    <TextField
      label="What to do"
      hint="Paste a numbered or bulleted list to add one step per entry."
      error={step.text.trim() ? getStepError(step) : undefined}
      multiline
      autoFocus={text === ''}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onTextChange(nextText);
      }}
    />
  );
}

export default function DraftStepSheet({
  step,
  stepNumber,
  canAddStep,
  onTextChange,
  onMediaChange,
  onAddStep,
  onClose,
}: DraftStepSheetProps): ReactElement {
  const error = getStepError(step);
  return (
    <Sheet isOpen title={`Step ${stepNumber}`} onClose={onClose}>
      <Column key={step.id} gap="lg">
        <StepTextField step={step} onTextChange={onTextChange} />
        <DraftMediaField media={step.media} stepNumber={stepNumber} onChange={onMediaChange} />
      </Column>
      <Row wrap>
        <Button
          variant="outline"
          icon="add"
          label="Add a step"
          accessibilityLabel="Add a step after this one"
          isDisabled={!canAddStep || error !== undefined}
          onPress={onAddStep}
          style={styles.button}
        />
        <Button label="Done" onPress={onClose} style={styles.button} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: '40%' },
});
