/** Warns of the open faults of an asset, or of those that a task without an asset reported. */

import type { ReactElement } from 'react';

import type { Fault, Task } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenFaults } from '../../hooks/useFaults';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberLookup } from '../../hooks/useMembers';
import { isActionAllowed } from '../../utils/taskRules';
import Banner from '../common/Banner';
import LoadErrorBanner from '../common/LoadErrorBanner';

interface OpenFaultsProps {
  assetId: string | null;
  /** The task on screen. */
  task?: Task;
}

type FollowUp = NonNullable<Fault['followUp']>;

const MAX_NOTE_LENGTH = 120;
const NO_BREAK_SPACE = '\u00A0';

function FaultBanner({ followUp }: { followUp: FollowUp }): ReactElement {
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const { getMemberName } = useMemberLookup();
  const { taskId, reportCount, latestReport } = followUp;
  const { label, reading, note, reportedBy, reportedAt } = latestReport;

  const noteText =
    note && note.length > MAX_NOTE_LENGTH ? `${note.slice(0, MAX_NOTE_LENGTH)}…` : note;
  const details = [getMemberName(reportedBy), formatDateTime(reportedAt)];
  if (reportCount > 1) details.push(`${reportCount} reports`);
  return (
    <Banner
      tone="error"
      icon="warning"
      title={
        reading
          ? `Open fault: ${label}, ${reading.replace(' ', NO_BREAK_SPACE)}`
          : `Open fault: ${label}`
      }
      message={[noteText, details.join(' · ')].filter(Boolean).join('\n')}
      action={{
        label: 'View',
        accessibilityLabel: `View follow-up: ${label}`,
        onPress: () => navigation.push('TaskDetail', { taskId }),
      }}
    />
  );
}

function isWarningRedundant({ taskId, reportCount, latestReport }: FollowUp, task: Task): boolean {
  const isOwnReport = latestReport.sourceTaskId === task.id;
  // On an approved task, another task's fault would read as part of this one's record.
  if (task.status === 'approved') return !isOwnReport;
  // A warning that appeared above a checklist for its own answer would move the rows being filled.
  return taskId === task.id || (isOwnReport && reportCount === 1 && isActionAllowed(task, 'fill'));
}

export default function OpenFaults({ assetId, task }: OpenFaultsProps): ReactElement {
  const faultsQuery = useOpenFaults();
  const faults = (faultsQuery.data ?? []).filter((fault) =>
    assetId ? fault.assetId === assetId : fault.followUp?.latestReport.sourceTaskId === task?.id,
  );
  return (
    <>
      {assetId !== null && <LoadErrorBanner query={faultsQuery} subject="open faults" />}
      {faults.map(
        ({ followUp }) =>
          followUp &&
          !(task && isWarningRedundant(followUp, task)) && (
            <FaultBanner key={followUp.taskId} followUp={followUp} />
          ),
      )}
      {faults.some(({ followUp }) => !followUp) && (
        <Banner
          tone="error"
          icon="warning"
          title="Open fault"
          message="The details are private. Ask a manager before you use this asset."
        />
      )}
    </>
  );
}
