/** The SOP and the asset that a task refers to. */

import { useSops } from '../../hooks/useSops';
import { formatCount } from '../../utils/formatters';
import { EMPTY_TASK_VALUES } from '../../utils/taskForm';
import Section from '../common/Section';
import { withForm } from '../forms/useAppForm';

const NO_LINK_OPTION = { value: null, label: 'None' };

export default withForm({
  defaultValues: EMPTY_TASK_VALUES,
  render: function TaskLinkFields({ form }) {
    const { data: sops = [] } = useSops();
    const sopOptions = sops.map(({ id, title, stepCount }) => ({
      value: id,
      label: title,
      description: formatCount(stepCount, 'step'),
    }));

    return (
      <Section title="Links">
        <form.AppField name="sopId">
          {(field) => (
            <field.SelectField
              label="SOP"
              icon="footsteps-outline"
              placeholder="No longer in the library"
              options={[NO_LINK_OPTION, ...sopOptions]}
            />
          )}
        </form.AppField>
      </Section>
    );
  },
});
