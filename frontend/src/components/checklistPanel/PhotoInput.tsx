/** The photo of a checklist item, or the buttons that add one. */

import type { ReactElement } from 'react';

import AddPhotoButtons from '../photos/AddPhotoButtons';
import PhotoGallery from '../photos/PhotoGallery';
import type { ItemInputProps } from './itemInputProps';

export default function PhotoInput({ item, answers }: ItemInputProps): ReactElement {
  if (item.photoKey === null) {
    return (
      <AddPhotoButtons
        subject={item.label}
        onPick={(photo) => void answers.saveAnswer(item.id, { photo })}
      />
    );
  }
  return (
    <PhotoGallery
      photos={[{ mediaKey: item.photoKey, source: item.photoSource }]}
      subject={item.label}
      onRemove={() => void answers.saveAnswer(item.id, { photo: null })}
    />
  );
}
