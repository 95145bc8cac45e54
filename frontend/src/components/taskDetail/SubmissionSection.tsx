/** A task's submission: its time, note and photos. Before Submit, the photos added so far. */

import type { ReactElement } from 'react';

import type { Task } from '../../api';
import { useFormatters } from '../../hooks/useFormatters';
import { useTaskActions } from '../../hooks/useTaskActions';
import { getSubmissionPhotos, isSubmittedLate } from '../../utils/submissions';
import { isActionAllowed, isTaskToDo } from '../../utils/taskRules';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import IconLabel from '../common/IconLabel';
import Row from '../common/Row';
import Section from '../common/Section';
import PhotoGallery from '../photos/PhotoGallery';

interface SubmissionSectionProps {
  task: Task;
}

export default function SubmissionSection({ task }: SubmissionSectionProps): ReactElement | null {
  const { formatDateTime } = useFormatters();
  const { removeAttachment } = useTaskActions();
  const photos = getSubmissionPhotos(task);
  const submittedAt = isTaskToDo(task) || task.isNotDone ? null : task.submittedAt;
  if (submittedAt === null && photos.length === 0) return null;

  return (
    <Section title={submittedAt ? 'Submission' : 'Photos'}>
      <Card>
        {submittedAt ? (
          <Row justify="space-between">
            <IconLabel icon="paper-plane-outline" label={formatDateTime(submittedAt)} />
            {isSubmittedLate(task) ? (
              <Badge tone="warning" label="Late" />
            ) : (
              <Badge tone="success" label="On time" />
            )}
          </Row>
        ) : null}
        {submittedAt && task.submittedNote ? (
          <AppText selectable>{task.submittedNote}</AppText>
        ) : null}
        <PhotoGallery
          photos={photos}
          subject="Submission"
          onRemove={
            isActionAllowed(task, 'fill')
              ? (photo) => void removeAttachment(task, photo.id)
              : undefined
          }
        />
      </Card>
    </Section>
  );
}
