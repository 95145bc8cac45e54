/** The thumbnail of a photo that is still in the outbox. */
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMediaSource } from '../../hooks/useMediaSource';
import { RADIUS } from '../../styles/tokens';

interface QueuedPhotoProps {
  mediaKey: string;
}

export default function QueuedPhoto({ mediaKey }: QueuedPhotoProps): ReactElement {
  const source = useMediaSource(mediaKey, 'thumbnail');
  return (
    <Image
      source={source}
      accessible
      accessibilityRole="image"
      accessibilityLabel="Unsent photo"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56, borderRadius: RADIUS.sm },
});
