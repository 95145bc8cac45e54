/** One comment: its author, time and text, with the mentions highlighted. */

import type { ReactElement } from 'react';

import type { Comment } from '../../api';
import { useMemberLookup } from '../../hooks/useMembers';
import { splitByMentions } from '../../utils/mentions';
import Byline from '../collaboration/Byline';
import AppText from '../common/AppText';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import MessageSyncLabel from '../sync/MessageSyncLabel';

interface CommentRowProps {
  taskId: string;
  comment: Comment;
  onReply: () => void;
}

export default function CommentRow({ taskId, comment, onReply }: CommentRowProps): ReactElement {
  const { getMemberName } = useMemberLookup();
  const segments = splitByMentions(comment.body, comment.mentionIds.map(getMemberName));
  return (
    <Column gap="xs">
      <Byline
        memberId={comment.authorId}
        timestamp={comment.createdAt}
        trailing={
          <IconButton
            icon="arrow-undo-outline"
            label={`Reply to ${getMemberName(comment.authorId)}`}
            accessibilityHint={comment.body}
            onPress={onReply}
          />
        }
      />
      <AppText selectable>
        {segments.map((segment, index) =>
          index % 2 === 0 ? (
            segment
          ) : (
            <AppText key={index} tone="accent" weight="600">
              {segment}
            </AppText>
          ),
        )}
      </AppText>
      <MessageSyncLabel taskId={taskId} messageId={comment.id} />
    </Column>
  );
}
