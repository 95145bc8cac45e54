/** The camera and library buttons. Each opens its source with one tap. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoSource, PickedPhoto } from '../../device/photos';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { usePhotoRecovery } from '../../hooks/usePhotoRecovery';
import Button from '../common/Button';
import Row from '../common/Row';

interface AddPhotoButtonsProps {
  /** What the photo is for, as part of the accessibility labels. */
  subject: string;
  /** Identifies the field across a restart, so that it can recover a photo from the camera. */
  fieldKey?: string;
  /** How many photos the library may return. */
  maxCount?: number;
  /** Called once for each photo. */
  onPick: (photo: PickedPhoto) => void;
}

export default function AddPhotoButtons({
  subject,
  fieldKey,
  maxCount,
  onPick,
}: AddPhotoButtonsProps): ReactElement {
  const pickPhotos = usePhotoPicker();
  const setCameraOpen = usePhotoRecovery(fieldKey, onPick);

  async function addPhotos(source: PhotoSource): Promise<void> {
    setCameraOpen(source === 'camera');
    const photos = await pickPhotos(source, maxCount);
    setCameraOpen(false);
    for (const photo of photos) onPick(photo);
  }

  return (
    <Row wrap>
      <Button
        variant="secondary"
        size="small"
        icon="camera-outline"
        label="Take photo"
        accessibilityLabel={`Take photo: ${subject}`}
        onPress={() => void addPhotos('camera')}
        style={styles.button}
      />
      <Button
        variant="outline"
        size="small"
        icon="images-outline"
        label="Library"
        accessibilityLabel={`Choose from library: ${subject}`}
        onPress={() => void addPhotos('library')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
