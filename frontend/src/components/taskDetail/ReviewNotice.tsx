/** Where a task stands in review: not done, returned or approved, with the notes. */

import type { ReactElement } from 'react';

import type { Task } from '../../api';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberLookup } from '../../hooks/useMembers';
import { isTaskToDo } from '../../utils/taskRules';
import Banner from '../common/Banner';

interface ReviewNoticeProps {
  task: Task;
}

export default function ReviewNotice({ task }: ReviewNoticeProps): ReactElement | null {
  const { formatDateTime } = useFormatters();
  const { getMemberName } = useMemberLookup();
  const { reviewerId, reviewedAt, reviewNote, notDoneReason } = task;
  const reviewerName = reviewerId === null ? '' : getMemberName(reviewerId);

  // The note stays visible after Resume, while the assignee makes the corrections.
  if (isTaskToDo(task)) {
    return reviewNote ? (
      <Banner
        tone="warning"
        icon="arrow-undo"
        title={`Returned by ${reviewerName}`}
        message={reviewNote}
      />
    ) : null;
  }
  return (
    <>
      {notDoneReason ? (
        <Banner tone="warning" icon="remove-circle" title="Not done" message={notDoneReason} />
      ) : null}
      {task.status === 'approved' && reviewedAt ? (
        <Banner
          tone="success"
          title={`Approved by ${reviewerName}`}
          message={[formatDateTime(reviewedAt), reviewNote].filter(Boolean).join('\n')}
        />
      ) : null}
    </>
  );
}
