/** The followers of a task, with Follow or Unfollow for this member. */

import type { ReactElement } from 'react';

import type { Task } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useMemberLookup } from '../../hooks/useMembers';
import { useCurrentMember } from '../../hooks/useSession';
import { useTaskActions } from '../../hooks/useTaskActions';
import { MAX_FOLLOWER_COUNT } from '../../utils/taskForm';
import { showToast } from '../../utils/toast';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Row from '../common/Row';
import Section from '../common/Section';

interface FollowersSectionProps {
  task: Task;
}

const LOSE_ACCESS_DIALOG = {
  title: 'Unfollow this private task?',
  message: 'You will no longer be able to open it.',
  confirmLabel: 'Unfollow',
  isDestructive: true,
};

export default function FollowersSection({ task }: FollowersSectionProps): ReactElement | null {
  const member = useCurrentMember();
  const { dialogs } = useDevice();
  const { getMemberName } = useMemberLookup();
  const { followTask, unfollowTask } = useTaskActions();
  const { followerIds, permissions } = task;
  const isAlwaysNotified =
    member.id === task.assigneeId || (member.id === task.creatorId && !task.kpiId);
  if (isAlwaysNotified && followerIds.length === 0) return null;

  function handleFollowPress(): void {
    if (followerIds.length < MAX_FOLLOWER_COUNT) void followTask(task);
    else
      showToast(
        'error',
        'Could not follow',
        `A task can have up to ${MAX_FOLLOWER_COUNT} followers.`,
      );
  }

  async function confirmUnfollow(): Promise<void> {
    const losesAccess = task.isPrivate && !permissions.canEdit && !permissions.canPerform;
    if (!losesAccess || (await dialogs.confirm(LOSE_ACCESS_DIALOG))) await unfollowTask(task);
  }

  const followAction = isAlwaysNotified
    ? undefined
    : { label: 'Follow', onPress: handleFollowPress };
  const unfollowAction = { label: 'Unfollow', onPress: (): void => void confirmUnfollow() };
  return (
    <Section
      title="Followers"
      action={followerIds.includes(member.id) ? unfollowAction : followAction}
    >
      {followerIds.length === 0 ? (
        <AppText variant="bodySmall" tone="secondary">
          Follow this task to be told of every change.
        </AppText>
      ) : (
        <Row wrap>
          {followerIds.map((id) => (
            <Badge key={id} icon="eye-outline" label={getMemberName(id)} />
          ))}
        </Row>
      )}
    </Section>
  );
}
