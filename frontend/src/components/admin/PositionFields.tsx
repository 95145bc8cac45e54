/** The app role, job role and manager of a member or an invite. */
import type { AppRole, Invite } from '../../api';
import { useJobRoles } from '../../hooks/useJobRoles';
import { useMembers } from '../../hooks/useMembers';
import { APP_ROLE_LABELS } from '../../utils/appRoles';
import { getInviteeName } from '../../utils/invites';
import { DEFAULT_POSITION, POSITION_SCHEMA } from '../../utils/memberForm';
import { NONE_OPTION } from '../common/selectOption';
import { withFieldGroup } from '../forms/useAppForm';
import { createMemberOption } from '../tasks/taskOptions';

interface PositionFieldsProps {
  /** The edited member, who is not offered as their own manager. */
  memberId?: string;
  /** Managers who have not joined. Choosing one sets `managerId` to their invite code. */
  managerInvites?: Invite[];
}

const DEFAULT_PROPS: PositionFieldsProps = {};

const APP_ROLE_OPTIONS = POSITION_SCHEMA.entries.appRole.options.map((value) => ({
  value,
  label: APP_ROLE_LABELS[value],
}));

const APP_ROLE_HINTS: Record<AppRole, string> = {
  employee: 'Does tasks and sees their own KPIs.',
  manager: 'Also assigns and reviews their team’s work, and edits SOPs.',
  admin: 'Also manages members, roles, KPIs and settings.',
};

export default withFieldGroup({
  defaultValues: DEFAULT_POSITION,
  props: DEFAULT_PROPS,
  render: function PositionFields({ group, memberId, managerInvites = [] }) {
    const jobRolesQuery = useJobRoles();
    const membersQuery = useMembers();
    const jobRoles = jobRolesQuery.data ?? [];
    const managers = (membersQuery.data ?? []).filter(
      ({ id, appRole }) => appRole !== 'employee' && id !== memberId,
    );
    const inviteOptions = managerInvites.map((invite) => ({
      value: invite.code,
      label: getInviteeName(invite),
      description: 'Invited, not joined yet',
    }));
    return (
      <>
        <group.AppField name="appRole">
          {(field) => (
            <field.ChipGroup
              label="App role"
              options={APP_ROLE_OPTIONS}
              hint={APP_ROLE_HINTS[field.state.value]}
            />
          )}
        </group.AppField>
        <group.AppField name="jobRoleId">
          {(field) => (
            <field.SelectField
              label="Job role"
              icon="id-card-outline"
              hint="Decides their responsibilities, SOPs and KPIs."
              options={[
                NONE_OPTION,
                ...jobRoles.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              optionsQuery={jobRolesQuery}
            />
          )}
        </group.AppField>
        <group.AppField name="managerId">
          {(field) => (
            <field.SelectField
              label="Reports to"
              icon="git-network-outline"
              hint="Who gives them tasks and reviews their work. With None, the Admins do."
              options={[NONE_OPTION, ...managers.map(createMemberOption), ...inviteOptions]}
              optionsQuery={membersQuery}
            />
          )}
        </group.AppField>
      </>
    );
  },
});
