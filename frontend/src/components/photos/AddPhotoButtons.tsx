/** The camera and library buttons. Each opens its source with one tap. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoSource, PickedPhoto } from '../../device/photos';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import Button from '../common/Button';
import Row from '../common/Row';

interface AddPhotoButtonsProps {
  /** What the photo is for, as part of the accessibility labels. */
  subject: string;
  /** How many photos the library may return. */
  maxCount?: number;
  /** Called once for each photo. */
  onPick: (photo: PickedPhoto) => void;
}

export default function AddPhotoButtons({
  subject,
  maxCount,
  onPick,
}: AddPhotoButtonsProps): ReactElement {
  const pickPhotos = usePhotoPicker();

  async function addPhotos(source: PhotoSource): Promise<void> {
    for (const photo of await pickPhotos(source, maxCount)) onPick(photo);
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
