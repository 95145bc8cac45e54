/** Asks which of the member's tasks the captures of a run belong to, or makes a task for them. */

import { endOfDay } from 'date-fns/endOfDay';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useWorkingSet } from '../../hooks/useTaskLists';
import { compareDueTimes } from '../../utils/taskLists';
import { isActionAllowed } from '../../utils/taskRules';
import Button from '../common/Button';
import PickerSheet from '../common/PickerSheet';
import type { SelectOption } from '../common/selectOption';

interface CaptureTaskPickerProps {
  sopId: string;
  sopTitle: string;
  onSelect: (taskId: string) => void;
}

const MIN_TASK_TITLE_LENGTH = 3;

const NEW_TASK_OPTION: SelectOption<null> = {
  value: null,
  icon: 'add',
  label: 'A new task',
  description: 'For me, due today, with this SOP',
};

export default function CaptureTaskPicker({
  sopId,
  sopTitle,
  onSelect,
}: CaptureTaskPickerProps): ReactElement {
  const { createTask } = useTaskActions();
  const { formatDateTime } = useFormatters();
  const tasksQuery = useWorkingSet();
  const [isOpen, setIsOpen] = useState(false);

  /** Tasks that link to this SOP come first. */
  function listTaskOptions(): SelectOption[] {
    return (tasksQuery.data ?? [])
      .filter((task) => isActionAllowed(task, 'fill'))
      .sort(
        (a, b) => Number(b.sopId === sopId) - Number(a.sopId === sopId) || compareDueTimes(a, b),
      )
      .map((task) => ({
        value: task.id,
        icon: task.sopId === sopId ? 'footsteps-outline' : 'checkbox-outline',
        label: task.title,
        description: formatDateTime(task.dueAt),
      }));
  }

  async function handleSelect(selectedId: string | null): Promise<void> {
    const title = sopTitle.length < MIN_TASK_TITLE_LENGTH ? `Run ${sopTitle}` : sopTitle;
    const taskId =
      selectedId ?? (await createTask({ title, sopId, dueAt: endOfDay(new Date()).toISOString() }));
    if (taskId) onSelect(taskId);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="camera-outline"
        label="Add a photo or voice note"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet<string | null>
          isOpen
          title="Which task is it for?"
          options={[...listTaskOptions(), NEW_TASK_OPTION]}
          optionsQuery={tasksQuery}
          selectedValues={[]}
          onSelect={(taskId) => void handleSelect(taskId)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
