/** A task's comments in time order, each with its replies, and the sheet for writing one. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { Comment, Task } from '../../api';
import { useCommentDraft } from '../../hooks/useCommentDraft';
import { useMemberLookup } from '../../hooks/useMembers';
import { useTaskComments } from '../../hooks/useTask';
import ReplyIndent from '../collaboration/ReplyIndent';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ErrorBanner from '../common/ErrorBanner';
import Section from '../common/Section';
import Sheet from '../common/Sheet';
import CommentForm from './CommentForm';
import CommentRow from './CommentRow';

interface CommentsSectionProps {
  task: Task;
}

type Thread = [first: Comment, ...replies: Comment[]];

function getThreadId(comment: Comment): string {
  return comment.parentId ?? comment.id;
}

function groupThreads(comments: Comment[]): Thread[] {
  const threads = new Map<string, Thread>();
  for (const comment of comments) {
    const thread = threads.get(getThreadId(comment));
    if (thread) thread.push(comment);
    else threads.set(getThreadId(comment), [comment]);
  }
  return [...threads.values()];
}

export default function CommentsSection({ task }: CommentsSectionProps): ReactElement {
  const { comments, hasMore, isLoadingMore, loadError, loadMore } = useTaskComments(task);
  const { getMemberName } = useMemberLookup();
  const [draft] = useCommentDraft(task.id, null);
  const [form, setForm] = useState<{ repliedComment?: Comment } | null>(null);
  const repliedComment = form?.repliedComment;
  const closeForm = (): void => setForm(null);

  function renderComment(comment: Comment): ReactElement {
    return (
      <CommentRow
        key={comment.id}
        taskId={task.id}
        comment={comment}
        onReply={() => setForm({ repliedComment: comment })}
      />
    );
  }

  return (
    <Section title="Comments">
      {groupThreads(comments).map(([firstComment, ...replies]) => (
        <Card key={firstComment.id}>
          {renderComment(firstComment)}
          {replies.length > 0 && <ReplyIndent>{replies.map(renderComment)}</ReplyIndent>}
        </Card>
      ))}
      {hasMore && <ErrorBanner error={loadError} />}
      {hasMore && (
        <Button
          variant="ghost"
          label="Show more comments"
          isBusy={isLoadingMore}
          onPress={loadMore}
        />
      )}
      <Button
        variant="outline"
        icon="chatbubble-outline"
        label={draft.text ? 'Continue your comment' : 'Write a comment'}
        onPress={() => setForm({})}
      />
      <Sheet
        isOpen={form !== null}
        onClose={closeForm}
        title={
          repliedComment ? `Reply to ${getMemberName(repliedComment.authorId)}` : 'New comment'
        }
      >
        {repliedComment && (
          <AppText tone="secondary" numberOfLines={1}>
            {repliedComment.body}
          </AppText>
        )}
        <CommentForm
          task={task}
          parentId={repliedComment ? getThreadId(repliedComment) : null}
          onPosted={closeForm}
        />
      </Sheet>
    </Section>
  );
}
