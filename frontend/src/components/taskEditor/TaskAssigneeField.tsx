/** The assignee of a task, who is the author, their direct manager or one of their team. */

import { useMemo } from 'react';
import type { ReactElement } from 'react';

import { useMembers } from '../../hooks/useMembers';
import { useCurrentMember } from '../../hooks/useSession';
import type { EditedTask } from '../../utils/taskForm';
import { isTaskToDo } from '../../utils/taskRules';
import { BoundSelectField } from '../forms/boundFields';
import { createMemberOption } from '../tasks/taskOptions';

interface TaskAssigneeFieldProps {
  /** Undefined for a new task. */
  task: EditedTask | undefined;
}

function getDisabledHint(task: EditedTask): string | undefined {
  if (task.kpiId) return 'A KPI report stays with its member.';
  return isTaskToDo(task) ? undefined : 'A submitted task keeps its assignee.';
}

export default function TaskAssigneeField({ task }: TaskAssigneeFieldProps): ReactElement {
  const author = useCurrentMember();
  const membersQuery = useMembers();
  const members = membersQuery.data;
  const disabledHint = task && getDisabledHint(task);
  const initialAssigneeId = task?.assigneeId;

  const options = useMemo(() => {
    // `initialAssigneeId` stays a choice because a delegation can move a task outside the team.
    const candidates = (members ?? []).filter(
      ({ id, isInMyTeam }) => isInMyTeam || id === author.managerId || id === initialAssigneeId,
    );
    return [author, ...candidates.filter(({ id }) => id !== author.id)].map(createMemberOption);
  }, [author, initialAssigneeId, members]);

  const isTeamEmpty = author.appRole !== 'employee' && members && options.length === 1;

  return (
    <BoundSelectField
      label="Assignee"
      icon="person-outline"
      options={options}
      optionsQuery={membersQuery}
      hint={disabledHint ?? (isTeamEmpty ? 'Your team appears here once they join.' : undefined)}
      isDisabled={Boolean(disabledHint)}
    />
  );
}
