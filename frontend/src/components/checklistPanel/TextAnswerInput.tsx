/** A written answer or note of a checklist item. It is saved when the field is left. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getTextLengthError } from '../../utils/validation';
import TextField from '../common/TextField';
import type { TextFieldProps } from '../common/TextField';
import type { ItemInputProps } from './itemInputProps';

interface TextAnswerInputProps extends ItemInputProps, Pick<TextFieldProps, 'placeholder'> {
  field?: 'textValue' | 'note';
  /** Shown above the field. Without it, the item's heading is the only label. */
  label?: string;
}

export default function TextAnswerInput({
  item,
  answers,
  field = 'textValue',
  label,
  placeholder = 'Type your answer',
}: TextAnswerInputProps): ReactElement {
  const value = item[field] ?? '';
  return (
    <TextField
      multiline
      label={label ?? item.label}
      isLabelHidden={label === undefined}
      accessibilityLabel={label ? `${label}: ${item.label}` : item.label}
      placeholder={placeholder}
      value={value}
      error={getTextLengthError(value)}
      onChangeText={(text) => answers.updateDraft(item.id, { [field]: text || null })}
      onBlur={() => void answers.saveDraft(item.id)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 68 },
});
