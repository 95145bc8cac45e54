/** The responsibilities in the job role editor. */

import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../../styles/tokens';
import IconButton from '../common/IconButton';
import { withForm } from '../forms/useAppForm';
import EntryListSection from './EntryListSection';
import { JOB_ROLE_FORM_OPTIONS } from './jobRoleFormOptions';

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
                  <field.TextField
                    label={`Responsibility ${index + 1}`}
                    isLabelHidden
                    multiline
                    autoFocus={field.state.value === ''}
                    placeholder="Keep the loading bay clear and safe"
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
