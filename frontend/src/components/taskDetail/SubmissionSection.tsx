/** When a task was last submitted, with its note and photos. */

import type { ReactElement } from 'react';

import type { Task } from '../../api';
import { useFormatters } from '../../hooks/useFormatters';
import { getSubmissionPhotos, isSubmittedLate } from '../../utils/submissions';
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
  if (task.submittedAt === null || task.notDoneReason !== null) return null;

  return (
    <Section title="Submission">
      <Card>
        <Row justify="space-between">
          <IconLabel icon="paper-plane-outline" label={formatDateTime(task.submittedAt)} />
          {isSubmittedLate(task) ? (
            <Badge tone="warning" label="Late" />
          ) : (
            <Badge tone="success" label="On time" />
          )}
        </Row>
        {task.submittedNote ? <AppText selectable>{task.submittedNote}</AppText> : null}
        <PhotoGallery photos={getSubmissionPhotos(task)} subject="Submission" />
      </Card>
    </Section>
  );
}
