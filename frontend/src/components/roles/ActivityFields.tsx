/** The activities in the job role editor, each with its SOPs. */

import { useDevice } from '../../context/DeviceContext';
import { useSops } from '../../hooks/useSops';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ReorderControls from '../common/ReorderControls';
import Row from '../common/Row';
import { withForm } from '../forms/useAppForm';
import EntryListSection from './EntryListSection';
import { JOB_ROLE_FORM_OPTIONS } from './jobRoleFormOptions';

export default withForm({
  ...JOB_ROLE_FORM_OPTIONS,
  render: function ActivityFields({ form }) {
    const { generateUuid } = useDevice();
    const sopsQuery = useSops();
    const sopOptions = (sopsQuery.data ?? []).map((sop) => ({ value: sop.id, label: sop.title }));

    return (
      <form.AppField name="activities" mode="array">
        {(list) => (
          <EntryListSection
            title="Activities"
            emptyHint="The parts of the job, each with the SOPs that explain it."
            addLabel="Add activity"
            onAdd={() => list.pushValue({ id: generateUuid(), name: '', sopIds: [] })}
          >
            {list.state.value.map((_activity, index, activities) => (
              <Card key={index}>
                <Row justify="space-between">
                  <AppText variant="title">Activity {index + 1}</AppText>
                  <ReorderControls
                    itemLabel={`activity ${index + 1}`}
                    index={index}
                    itemCount={activities.length}
                    onMove={list.swapValues}
                    onDelete={list.removeValue}
                  />
                </Row>
                <form.AppField name={`activities[${index}].name`}>
                  {(field) => (
                    <field.TextField
                      label={`Name of activity ${index + 1}`}
                      isLabelHidden
                      autoFocus={field.state.value === ''}
                      placeholder="For example, Start of shift"
                    />
                  )}
                </form.AppField>
                <form.AppField name={`activities[${index}].sopIds`}>
                  {(field) => (
                    <field.MultiSelectField
                      label="SOPs"
                      accessibilityLabel={`SOPs of activity ${index + 1}`}
                      options={sopOptions}
                      optionsQuery={sopsQuery}
                      placeholder="None yet"
                      emptyText="No SOPs yet. Write one under SOPs in the menu."
                    />
                  )}
                </form.AppField>
              </Card>
            ))}
          </EntryListSection>
        )}
      </form.AppField>
    );
  },
});
