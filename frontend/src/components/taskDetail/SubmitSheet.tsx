/** The last step of a task: its values for a final check, a note and up to 10 photos. */

import type { ReactElement } from 'react';

import type { Task } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useIsOnline } from '../../hooks/useConnection';
import { useHasRefusedUpload } from '../../hooks/useOutbox';
import { useTaskActions } from '../../hooks/useTaskActions';
import { isItemBlockingSubmit, isNoteRequired } from '../../utils/checklistRules';
import { getSubmissionPhotos, MAX_SUBMISSION_PHOTO_COUNT } from '../../utils/submissions';
import { showToast } from '../../utils/toast';
import AnswerLine from '../checklistPanel/AnswerLine';
import Card from '../common/Card';
import Column from '../common/Column';
import FieldFrame from '../common/FieldFrame';
import Sheet from '../common/Sheet';
import AddPhotoButtons from '../photos/AddPhotoButtons';
import PhotoGallery from '../photos/PhotoGallery';
import NoteForm from './NoteForm';
import RefusedUploadBanner from './RefusedUploadBanner';

interface SubmitSheetProps {
  task: Task;
  isOpen: boolean;
  onClose: () => void;
}

export default function SubmitSheet({ task, isOpen, onClose }: SubmitSheetProps): ReactElement {
  const { haptics } = useDevice();
  const { addAttachment, removeAttachment, submitTask } = useTaskActions();
  const isOnline = useIsOnline();
  const hasRefusedUpload = useHasRefusedUpload(task.id);
  const valueItems = task.checklistItems.filter(
    (item) => item.kind === 'number' || isNoteRequired(item),
  );
  const photos = getSubmissionPhotos(task);
  const remainingPhotoCount = MAX_SUBMISSION_PHOTO_COUNT - photos.length;

  async function handleSubmit(note: string): Promise<boolean> {
    if (!(await submitTask(task, note))) return false;
    haptics.trigger('success');
    showToast(
      'success',
      'Task submitted',
      isOnline ? undefined : 'It will be sent once you are online.',
    );
    onClose();
    return true;
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Ready to submit?" subtitle={task.title}>
      {valueItems.length > 0 && (
        <FieldFrame label="Check your values">
          <Card>
            {valueItems.map((item) => (
              <AnswerLine key={item.id} item={item} />
            ))}
          </Card>
        </FieldFrame>
      )}
      <NoteForm
        draftKey={`submit:${task.id}`}
        label="Note"
        placeholder="Anything the reviewer should know (optional)"
        submitLabel="Submit for review"
        isDisabled={hasRefusedUpload || task.checklistItems.some(isItemBlockingSubmit)}
        onSubmit={handleSubmit}
      >
        <FieldFrame label={`Photos (${photos.length} of ${MAX_SUBMISSION_PHOTO_COUNT})`}>
          <Column gap="sm">
            <PhotoGallery
              photos={photos}
              subject="Submission"
              onRemove={(photo) => void removeAttachment(task, photo.id)}
            />
            {remainingPhotoCount > 0 && (
              <AddPhotoButtons
                fieldKey={`submit:${task.id}`}
                subject="Submission"
                maxCount={remainingPhotoCount}
                onPick={(photo) => void addAttachment(task, photo)}
              />
            )}
          </Column>
        </FieldFrame>
        {hasRefusedUpload && <RefusedUploadBanner />}
      </NoteForm>
    </Sheet>
  );
}
