/** The photo of a checklist item, or the buttons that add one. */

import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RootStackParamList } from '../../navigation/types';
import AddPhotoButtons from '../photos/AddPhotoButtons';
import PhotoGallery from '../photos/PhotoGallery';
import type { ItemInputProps } from './itemInputProps';

export default function PhotoInput({ item, answers }: ItemInputProps): ReactElement {
  // The tasks of a series share their item ids.
  const { taskId } = useRoute<RouteProp<RootStackParamList, 'TaskDetail'>>().params;
  if (item.photoKey === null) {
    return (
      <AddPhotoButtons
        fieldKey={`item:${taskId}:${item.id}`}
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
