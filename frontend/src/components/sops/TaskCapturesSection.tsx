/** The photos and voice notes from Run mode in the task detail, by SOP step. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { SopStep, Task } from '../../api';
import { useCaptureGroups } from '../../hooks/useCaptureGroups';
import { useSopContent } from '../../hooks/useSops';
import { useTaskActions } from '../../hooks/useTaskActions';
import { formatCount } from '../../utils/formatters';
import { isActionAllowed } from '../../utils/taskRules';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Column from '../common/Column';
import Section from '../common/Section';
import Skeleton from '../common/Skeleton';
import CaptureList from './CaptureList';

interface TaskCapturesSectionProps {
  task: Task;
}

const GROUP_PAGE_SIZE = 10;

function CaptureGroups({
  task,
  sopSteps = [],
}: TaskCapturesSectionProps & { sopSteps?: SopStep[] }): ReactElement {
  const { removeAttachment } = useTaskActions();
  const groups = useCaptureGroups(task, sopSteps);
  const [visibleCount, setVisibleCount] = useState(GROUP_PAGE_SIZE);
  const canRemove = isActionAllowed(task, 'fill');

  return (
    <Section title="Proof by step" detail={formatCount(groups.length, 'step')}>
      {groups.slice(0, visibleCount).map(({ stepId, step, captures }) => {
        const subject = step ? `Step ${step.order + 1}` : 'SOP step';
        return (
          <Card key={stepId}>
            <Column gap="xs">
              <AppText variant="title">
                {step?.sopTitle ? `${subject} of ${step.sopTitle}` : subject}
              </AppText>
              {step && (
                <AppText tone="secondary" numberOfLines={4}>
                  {step.text}
                </AppText>
              )}
            </Column>
            <CaptureList
              captures={captures}
              subject={subject}
              onRemove={canRemove ? ({ id }) => void removeAttachment(task, id) : undefined}
            />
          </Card>
        );
      })}
      {groups.length > visibleCount && (
        <Button
          variant="outline"
          size="small"
          label="Show more steps"
          onPress={() => setVisibleCount(visibleCount + GROUP_PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

function SopCaptureGroups({
  task,
  sopId,
}: TaskCapturesSectionProps & { sopId: string }): ReactElement {
  const { data: content, isPending } = useSopContent(sopId, task.sopVersion);
  return isPending ? (
    <Skeleton variant="inline" rowCount={1} />
  ) : (
    <CaptureGroups task={task} sopSteps={content?.steps} />
  );
}

export default function TaskCapturesSection({
  task,
}: TaskCapturesSectionProps): ReactElement | null {
  if (task.attachments.every(({ stepId }) => stepId === null)) return null;
  return task.sopId ? (
    <SopCaptureGroups task={task} sopId={task.sopId} />
  ) : (
    <CaptureGroups task={task} />
  );
}
