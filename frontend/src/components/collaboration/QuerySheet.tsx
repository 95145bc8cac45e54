/** Raises a query, with an optional photo, to the creator of a task. It works offline. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { Task } from '../../api';
import type { PickedPhoto } from '../../device/photos';
import { useMemberLookup } from '../../hooks/useMembers';
import { useTaskActions } from '../../hooks/useTaskActions';
import { showToast } from '../../utils/toast';
import Sheet from '../common/Sheet';
import AddPhotoButtons from '../photos/AddPhotoButtons';
import PhotoGallery from '../photos/PhotoGallery';
import NoteForm from '../taskDetail/NoteForm';

interface QuerySheetProps {
  task: Task;
  isOpen: boolean;
  onClose: () => void;
}

export default function QuerySheet({ task, isOpen, onClose }: QuerySheetProps): ReactElement {
  const { raiseQuery } = useTaskActions();
  const { getMemberName } = useMemberLookup();
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);

  async function handleSubmit(text: string): Promise<boolean> {
    if (!(await raiseQuery(task, text, photo))) return false;
    setPhoto(null);
    onClose();
    showToast('success', 'Query raised');
    return true;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Raise a query"
      subtitle={`To ${getMemberName(task.creatorId)}`}
    >
      <NoteForm
        draftKey={`query:${task.id}`}
        label="Question"
        placeholder="What do you need to know?"
        requiredMessage="Enter your question."
        submitLabel="Send query"
        onSubmit={handleSubmit}
      >
        {photo ? (
          <PhotoGallery photos={[photo]} subject="Query" onRemove={() => setPhoto(null)} />
        ) : (
          <AddPhotoButtons
            fieldKey={`query:${task.id}`}
            subject="Query"
            maxCount={1}
            onPick={setPhoto}
          />
        )}
      </NoteForm>
    </Sheet>
  );
}
