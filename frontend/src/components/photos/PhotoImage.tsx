/** A photo that fills its parent, with an icon in its place when it cannot be loaded. */

import { Image } from 'expo-image';
import type { ImageSource } from 'expo-image';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useConnection';
import { useMediaSource } from '../../hooks/useMediaSource';
import type { MediaVariant } from '../../services/mediaService';
import Icon from '../common/Icon';
import type { GalleryPhoto } from './galleryPhoto';

interface VariantProps {
  /** A thumbnail is cropped to its parent; the original is shown whole. */
  variant: MediaVariant;
}

function SourceImage({ source, variant }: VariantProps & { source: ImageSource }): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={styles.frame}>
      {hasFailed && <Icon name="cloud-offline-outline" size={28} />}
      <Image
        source={source}
        contentFit={variant === 'thumbnail' ? 'cover' : 'contain'}
        onLoad={() => setHasFailed(false)}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function MediaImage({ mediaKey, variant }: VariantProps & { mediaKey: string }): ReactElement {
  const source = useMediaSource(mediaKey, variant);
  // The key clears a recycled row's photo, and repeats a failed download when the connection returns.
  const key = `${mediaKey}:${String(useIsOnline())}`;
  return <SourceImage key={key} source={source} variant={variant} />;
}

export default function PhotoImage({
  photo,
  variant,
}: VariantProps & { photo: GalleryPhoto }): ReactElement {
  return 'mediaKey' in photo ? (
    <MediaImage mediaKey={photo.mediaKey} variant={variant} />
  ) : (
    <SourceImage source={{ uri: photo.uri }} variant={variant} />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
