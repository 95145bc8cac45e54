/** The unit, expected range and hard limits of a number item. */

import { createItemFormValues, NEW_CHECKLIST_ITEM } from '../../utils/checklistItemForm';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Row from '../common/Row';
import Section from '../common/Section';
import { withForm } from '../forms/useAppForm';

const RANGES = [
  {
    title: 'Expected range',
    hint: 'A reading outside it is saved and flagged to the manager.',
    bounds: [
      { name: 'expectedMin', label: 'Expected from' },
      { name: 'expectedMax', label: 'Expected to' },
    ],
  },
  {
    title: 'Reject impossible values',
    hint: 'A number outside these limits cannot be entered.',
    bounds: [
      { name: 'min', label: 'Minimum' },
      { name: 'max', label: 'Maximum' },
    ],
  },
] as const;

export default withForm({
  defaultValues: createItemFormValues(NEW_CHECKLIST_ITEM),
  render: function NumberItemFields({ form }) {
    return (
      <>
        <form.AppField name="unit">
          {(field) => (
            <field.TextField label="Unit" placeholder="°C, km, pallets" autoCapitalize="none" />
          )}
        </form.AppField>
        {RANGES.map(({ title, hint, bounds }) => (
          <Section key={title} title={title} detail="Optional">
            <Row gap="md" align="flex-start">
              {bounds.map(({ name, label }) => (
                <Column key={name} flex={1}>
                  <form.AppField name={name}>
                    {(field) => <field.DecimalField label={label} />}
                  </form.AppField>
                </Column>
              ))}
            </Row>
            <AppText variant="caption" tone="secondary">
              {hint}
            </AppText>
          </Section>
        ))}
      </>
    );
  },
});
