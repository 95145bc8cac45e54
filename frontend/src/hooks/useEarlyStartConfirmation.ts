/** Asks before a repeating task is started ahead of its day, week or month. */

import { useCallback, useEffect, useRef } from 'react';

import type { Task } from '../api';
import { useDevice } from '../context/DeviceContext';
import { formatDay, formatIsoDate, lowercaseRelativeDay } from '../utils/formatters';

/** A KPI task exists only once its period has begun, whatever the date in the phone's time zone. */
function isEarlyStart({ kpiId, startedAt, periodStart }: Task): boolean {
  if (kpiId !== null || startedAt !== null) return false;
  return periodStart !== null && periodStart > formatIsoDate(new Date());
}

/** The returned function keeps its identity, and resolves to whether the task may start. */
export function useEarlyStartConfirmation(task: Task): () => Promise<boolean> {
  const { dialogs } = useDevice();
  const taskRef = useRef(task);
  const openDialogRef = useRef<Promise<boolean>>(null);
  useEffect(() => {
    taskRef.current = task;
  }, [task]);

  return useCallback(() => {
    if (!isEarlyStart(taskRef.current)) return Promise.resolve(true);

    const dueDay = lowercaseRelativeDay(formatDay(taskRef.current.dueAt));
    // One tap can leave a field and tick an item. Both answers wait for the same dialog.
    openDialogRef.current ??= dialogs
      .confirm({ title: `This one is for ${dueDay}. Start anyway?`, confirmLabel: 'Start' })
      .finally(() => {
        openDialogRef.current = null;
      });
    return openDialogRef.current;
  }, [dialogs]);
}
