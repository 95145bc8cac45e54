/** Who follows a task, and whether anyone else sees it. */

import { useMembers } from '../../hooks/useMembers';
import { EMPTY_TASK_VALUES } from '../../utils/taskForm';
import Section from '../common/Section';
import SettingsGroup from '../common/SettingsGroup';
import { withForm } from '../forms/useAppForm';
import { createMemberOption } from '../tasks/taskOptions';

export default withForm({
  defaultValues: EMPTY_TASK_VALUES,
  props: { isAlwaysPrivate: false },
  render: function TaskVisibilityFields({ form, isAlwaysPrivate }) {
    const membersQuery = useMembers();
    const memberOptions = membersQuery.data?.map(createMemberOption) ?? [];
    return (
      <Section title="Who sees it">
        <form.AppField name="followerIds">
          {(field) => (
            <field.MultiSelectField
              label="Followers"
              icon="eye-outline"
              placeholder="Nobody"
              hint="Followers are told of every change."
              options={memberOptions}
              optionsQuery={membersQuery}
            />
          )}
        </form.AppField>
        <SettingsGroup>
          <form.AppField name="isPrivate">
            {(field) => (
              <field.SwitchRow
                title="Private"
                subtitle="Only the creator, followers, assignee and their managers"
                icon="lock-closed-outline"
                isDisabled={isAlwaysPrivate}
              />
            )}
          </form.AppField>
        </SettingsGroup>
      </Section>
    );
  },
});
