/** A loaded task: its sections around the checklist, above the action bar for this member. */

import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { ChecklistItem, Task } from '../../api';
import { useChecklistAnswers } from '../../hooks/useChecklistAnswers';
import { useEarlyStartConfirmation } from '../../hooks/useEarlyStartConfirmation';
import { isActionAllowed, isTaskToDo } from '../../utils/taskRules';
import ChecklistPanel from '../checklistPanel/ChecklistPanel';
import AssigneeActions from './AssigneeActions';
import ReviewerActions from './ReviewerActions';
import SectionsAboveChecklist from './SectionsAboveChecklist';
import SectionsBelowChecklist from './SectionsBelowChecklist';
import TakeTaskAction from './TakeTaskAction';

interface TaskDetailContentProps {
  task: Task;
  onRefresh: () => Promise<unknown>;
}

export default function TaskDetailContent({
  task,
  onRefresh,
}: TaskDetailContentProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<ChecklistItem>>(null);
  const confirmStart = useEarlyStartConfirmation(task);
  const answers = useChecklistAnswers(task.id, confirmStart);

  // After Submit or Return, the new status and its sync state are at the top.
  const isToDo = isTaskToDo(task);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [isToDo]);

  function scrollToItem(item: ChecklistItem): void {
    listRef.current?.scrollToItem({ item, animated: !isMotionReduced, viewPosition: 0.3 });
  }

  return (
    <>
      <ChecklistPanel
        ref={listRef}
        task={task}
        answers={answers}
        header={<SectionsAboveChecklist task={task} />}
        footer={<SectionsBelowChecklist task={task} />}
        onRefresh={onRefresh}
      />
      {isActionAllowed(task, 'fill') && (
        <AssigneeActions
          task={task}
          answers={answers}
          confirmStart={confirmStart}
          onShowItem={scrollToItem}
        />
      )}
      {isActionAllowed(task, 'review') && <ReviewerActions task={task} />}
      {isActionAllowed(task, 'take') && <TakeTaskAction task={task} />}
    </>
  );
}
