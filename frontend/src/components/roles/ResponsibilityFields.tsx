/** The responsibilities in the job role editor. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../../styles/tokens';
import { MAX_ROLE_ENTRY_COUNT } from '../../utils/jobRoleForm';
import { splitPastedList } from '../../utils/pastedList';
import IconButton from '../common/IconButton';
import TextField, { type TextFieldProps } from '../common/TextField';
import { useFieldBinding } from '../forms/formContext';
import { withForm } from '../forms/useAppForm';
import EntryListSection from './EntryListSection';
import { JOB_ROLE_FORM_OPTIONS } from './jobRoleFormOptions';

interface ResponsibilityFieldProps extends TextFieldProps {
  /** A list with more entries stays in this field. */
  maxEntryCount: number;
  onListPaste: (entries: string[]) => void;
}

function ResponsibilityField({
  maxEntryCount,
  onListPaste,
  ...inputProps
}: ResponsibilityFieldProps): ReactElement {
  const { value, onChange, error } = useFieldBinding<string>();

  function handleTextChange(text: string): void {
    const entries = splitPastedList(value, text);
    if (entries && entries.length <= maxEntryCount) onListPaste(entries);
    else onChange(text);
  }

  return <TextField {...inputProps} value={value} error={error} onChangeText={handleTextChange} />;
}

export default withForm({
  ...JOB_ROLE_FORM_OPTIONS,
  render: function ResponsibilityFields({ form }) {
    return (
      <form.AppField name="responsibilities" mode="array">
        {(list) => (
          <EntryListSection
            title="Responsibilities"
            emptyHint="What someone in this role answers for."
            addLabel="Add responsibility"
            onAdd={() => list.pushValue('')}
          >
            {list.state.value.map((_responsibility, index) => (
              <form.AppField key={index} name={`responsibilities[${index}]`}>
                {(field) => (
                  <ResponsibilityField
                    maxEntryCount={MAX_ROLE_ENTRY_COUNT - list.state.value.length + 1}
                    onListPaste={([firstEntry = '', ...otherEntries]) => {
                      field.handleChange(firstEntry);
                      for (const entry of otherEntries.reverse())
                        list.insertValue(index + 1, entry);
                    }}
                    label={`Responsibility ${index + 1}`}
                    isLabelHidden
                    multiline
                    autoFocus={field.state.value === ''}
                    placeholder="For example, Keep exits clear"
                    style={styles.input}
                    trailing={
                      <IconButton
                        icon="trash-outline"
                        label={`Remove responsibility ${index + 1}`}
                        onPress={() => list.removeValue(index)}
                      />
                    }
                  />
                )}
              </form.AppField>
            ))}
          </EntryListSection>
        )}
      </form.AppField>
    );
  },
});

const styles = StyleSheet.create({
  input: { minHeight: MIN_TARGET_SIZE },
});
