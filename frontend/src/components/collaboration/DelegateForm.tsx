/** Chooses the member to whom a task is delegated, and the reason. It works offline. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { Task } from '../../api';
import { useMembers } from '../../hooks/useMembers';
import { useTaskActions } from '../../hooks/useTaskActions';
import { formatIsoDate } from '../../utils/formatters';
import { showToast } from '../../utils/toast';
import { useColleagueOptions } from '../absences/useColleagueOptions';
import SelectField from '../common/SelectField';
import NoteForm from '../taskDetail/NoteForm';

interface DelegateFormProps {
  task: Task;
  onDelegated: () => void;
}

export default function DelegateForm({ task, onDelegated }: DelegateFormProps): ReactElement {
  const { delegateTask } = useTaskActions();
  const membersQuery = useMembers();
  const [toId, setToId] = useState<string | null>(null);
  const dueDate = formatIsoDate(new Date(task.dueAt));
  const options = useColleagueOptions(task.assigneeId, { startDate: dueDate, endDate: dueDate });
  const selectedOption = options.find(({ value }) => value === toId);

  async function handleSubmit(reason: string): Promise<boolean> {
    if (!selectedOption || !(await delegateTask(task, selectedOption.value, reason))) return false;
    onDelegated();
    showToast('success', `Delegated to ${selectedOption.label}`);
    return true;
  }

  return (
    <>
      <SelectField
        label="Delegate to"
        icon="person-outline"
        placeholder="Choose a person"
        emptyText="Nobody else is in this workspace yet."
        options={options}
        optionsQuery={membersQuery}
        value={toId}
        onChange={setToId}
      />
      <NoteForm
        draftKey={`delegate:${task.id}`}
        label="Reason"
        placeholder="Why are you handing it over?"
        requiredMessage="Enter a reason."
        submitLabel="Delegate task"
        isDisabled={!selectedOption}
        onSubmit={handleSubmit}
      />
    </>
  );
}
