/** The chosen recurrence rule in words, and when a new series begins. */

import type { ReactElement } from 'react';

import { useFormatters, useLocale } from '../../hooks/useFormatters';
import { useCurrentWorkspace } from '../../hooks/useSession';
import { formatDay } from '../../utils/formatters';
import { describeRecurrence } from '../../utils/recurrence';
import { buildRecurrenceRule, getFirstDueAt } from '../../utils/taskForm';
import type { TaskFormValues } from '../../utils/taskForm';
import Banner from '../common/Banner';

interface RecurrenceSummaryProps {
  values: TaskFormValues;
  isNewTask: boolean;
}

export default function RecurrenceSummary({
  values,
  isNewTask,
}: RecurrenceSummaryProps): ReactElement {
  const { formatTime } = useFormatters();
  const { timeZone } = useCurrentWorkspace();
  const isInWorkspaceZone = useLocale().timeZone === timeZone;
  const sentences = [
    `Due at ${formatTime(values.dueAt)}.`,
    isNewTask && `First task: ${formatDay(getFirstDueAt(values))}.`,
    !isInWorkspaceZone && `Days follow the workspace's time zone, ${timeZone}.`,
  ];

  return (
    <Banner
      icon="repeat"
      title={describeRecurrence(values.recurrence, buildRecurrenceRule(values))}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
