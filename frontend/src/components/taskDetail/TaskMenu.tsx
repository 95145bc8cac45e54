/** The header button that opens a task's less frequent actions. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { Task } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeleteTask } from '../../hooks/useDeleteTask';
import { useTaskSyncStatus } from '../../hooks/useOutbox';
import { useShareTaskProof } from '../../hooks/useProof';
import { isActionAllowed } from '../../utils/taskRules';
import { showToast } from '../../utils/toast';
import IconButton from '../common/IconButton';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';
import type { SettingsRowProps } from '../common/SettingsRow';
import Sheet from '../common/Sheet';
import NotDoneSheet from './NotDoneSheet';

interface TaskMenuProps {
  task: Task;
}

interface MenuItem extends Pick<SettingsRowProps, 'title' | 'icon' | 'tone'> {
  isVisible: boolean;
  onPress: () => void;
}

export default function TaskMenu({ task }: TaskMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const deleteTask = useDeleteTask();
  const shareProofMutation = useShareTaskProof(task.id);
  const isSynced = useTaskSyncStatus(task.id) === 'synced';
  const hasOpenFault = task.faultReports?.some(({ isWithdrawn }) => !isWithdrawn);
  const [openSheet, setOpenSheet] = useState<'menu' | 'notDone' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function handleDeletePress(): Promise<void> {
    if (!(await deleteTask(task))) return;
    showToast('success', 'Task deleted');
    navigation.goBack();
  }

  function handleProofPress(): void {
    if (!isSynced) {
      showToast('info', 'Not synced yet', 'Proof can be exported once your changes are sent.');
    } else if (!shareProofMutation.isPending) {
      showToast('info', 'Preparing the PDF');
      shareProofMutation.mutate();
    }
  }

  function handleSeriesProofPress(): void {
    const { seriesId, title } = task;
    if (seriesId) navigation.navigate('ProofExport', { subject: { seriesId }, title });
  }

  const items: MenuItem[] = [
    {
      title: 'Edit',
      icon: 'pencil-outline',
      isVisible: isActionAllowed(task, 'edit'),
      onPress: () => navigation.navigate('TaskEditor', { taskId: task.id }),
    },
    {
      title: 'Mark as not done',
      icon: 'remove-circle-outline',
      isVisible: isActionAllowed(task, 'reportNotDone') && !hasOpenFault,
      onPress: () => setOpenSheet('notDone'),
    },
    {
      title: 'History',
      icon: 'time-outline',
      isVisible: true,
      onPress: () => navigation.navigate('TaskHistory', { taskId: task.id }),
    },
    {
      title: 'Export proof (PDF)',
      icon: 'document-text-outline',
      isVisible: true,
      onPress: handleProofPress,
    },
    {
      title: 'Proof for a date range',
      icon: 'calendar-outline',
      isVisible: task.seriesId !== null,
      onPress: handleSeriesProofPress,
    },
    {
      title: 'Delete',
      icon: 'trash-outline',
      tone: 'error',
      isVisible: isActionAllowed(task, 'edit') && !hasOpenFault,
      onPress: () => void handleDeletePress(),
    },
  ];

  return (
    <>
      <IconButton
        variant="header"
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title="More actions"
        subtitle={task.title}
      >
        <SettingsGroup>
          {items.map(
            ({ isVisible, onPress, ...rowProps }) =>
              isVisible && (
                <SettingsRow
                  key={rowProps.title}
                  {...rowProps}
                  onPress={() => {
                    closeSheet();
                    onPress();
                  }}
                />
              ),
          )}
        </SettingsGroup>
      </Sheet>
      <NotDoneSheet task={task} isOpen={openSheet === 'notDone'} onClose={closeSheet} />
    </>
  );
}
