/** One query with its photo and answer. A member who may resolve it can do so here, also offline. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { Task, TaskQuery } from '../../api';
import { useTaskActions } from '../../hooks/useTaskActions';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Button from '../common/Button';
import Card from '../common/Card';
import Sheet from '../common/Sheet';
import PhotoGallery from '../photos/PhotoGallery';
import MessageSyncLabel from '../sync/MessageSyncLabel';
import NoteForm from '../taskDetail/NoteForm';
import Byline from './Byline';
import ReplyIndent from './ReplyIndent';

interface QueryCardProps {
  task: Task;
  query: TaskQuery;
}

const STATUS_BADGES = {
  open: { label: 'Unanswered', icon: 'help-circle-outline', tone: 'warning' },
  resolved: { label: 'Resolved', icon: 'checkmark-circle-outline', tone: 'success' },
} as const;

export default function QueryCard({ task, query }: QueryCardProps): ReactElement {
  const { resolveQuery } = useTaskActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function handleSubmit(answer: string): Promise<boolean> {
    const isSaved = await resolveQuery(task, query.id, answer);
    setIsSheetOpen(!isSaved);
    return isSaved;
  }

  return (
    <Card>
      <Byline
        memberId={query.raisedBy}
        timestamp={query.createdAt}
        trailing={<Badge {...STATUS_BADGES[query.status]} />}
      />
      <AppText selectable>{query.text}</AppText>
      {query.photoKey !== null && (
        <PhotoGallery photos={[{ mediaKey: query.photoKey }]} subject="Query" />
      )}
      {query.resolvedBy !== null && query.resolvedAt !== null && (
        <ReplyIndent>
          <Byline memberId={query.resolvedBy} timestamp={query.resolvedAt} />
          <AppText selectable>{query.answer}</AppText>
        </ReplyIndent>
      )}
      <MessageSyncLabel taskId={task.id} messageId={query.id} />
      {query.status === 'open' && task.permissions.canEdit && (
        <Button
          variant="secondary"
          size="small"
          label="Answer query"
          accessibilityHint={query.text}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Answer this query">
        <AppText tone="secondary" numberOfLines={4}>
          {query.text}
        </AppText>
        <NoteForm
          draftKey={`answer:${query.id}`}
          label="Answer"
          placeholder="What should they do?"
          requiredMessage="Enter an answer."
          submitLabel="Answer and resolve"
          onSubmit={handleSubmit}
        />
      </Sheet>
    </Card>
  );
}
