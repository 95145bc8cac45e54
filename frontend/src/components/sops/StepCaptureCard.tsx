/** Captures one photo and one voice note for a step in Run mode, as attachments of the task. */

import type { ReactElement } from 'react';

import type { SopStep, Task, TaskAttachment } from '../../api';
import type { RecordedAudio } from '../../device/audio';
import type { PickedPhoto } from '../../device/photos';
import { useEarlyStartConfirmation } from '../../hooks/useEarlyStartConfirmation';
import { useTaskActions } from '../../hooks/useTaskActions';
import { isActionAllowed } from '../../utils/taskRules';
import VoiceRecorder from '../audio/VoiceRecorder';
import Card from '../common/Card';
import Column from '../common/Column';
import Section from '../common/Section';
import AddPhotoButtons from '../photos/AddPhotoButtons';
import CaptureList from './CaptureList';

interface StepCaptureCardProps {
  task: Task;
  step: SopStep;
}

export default function StepCaptureCard({ task, step }: StepCaptureCardProps): ReactElement | null {
  const { addAttachment, removeAttachment, startTask } = useTaskActions();
  const confirmStart = useEarlyStartConfirmation(task);
  if (!isActionAllowed(task, 'fill')) return null;

  const subject = `Step ${step.order + 1}`;
  const captures = task.attachments.filter(({ stepId }) => stepId === step.id);
  const voiceNote = captures.find(({ type }) => type === 'audio');
  const hasPhoto = captures.some(({ type }) => type === 'image');

  async function saveCapture(
    file: PickedPhoto | RecordedAudio,
    replacedCapture?: TaskAttachment,
  ): Promise<void> {
    if (!(await confirmStart())) return;
    // Starting pins the task to the SOP version that this step belongs to.
    if (!task.startedAt) void startTask(task);
    if (replacedCapture) void removeAttachment(task, replacedCapture.id);
    void addAttachment(task, file, step.id);
  }

  return (
    <Section title="Your proof" detail="Optional">
      <Card>
        <CaptureList
          captures={captures}
          subject={subject}
          onRemove={({ id }) => void removeAttachment(task, id)}
        />
        <Column gap="sm">
          {!hasPhoto && (
            <AddPhotoButtons
              fieldKey={`step:${task.id}:${step.id}`}
              subject={subject}
              onPick={(photo) => void saveCapture(photo)}
            />
          )}
          <VoiceRecorder
            label={voiceNote ? 'Record again' : 'Record voice note'}
            onRecorded={(audio) => void saveCapture(audio, voiceNote)}
          />
        </Column>
      </Card>
    </Section>
  );
}
