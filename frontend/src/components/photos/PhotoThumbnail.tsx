/** A square photo with its origin, its upload state and an optional remove button. */

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/tokens';
import { PHOTO_SOURCE_LABELS } from '../../utils/photoSources';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import PressableScale from '../common/PressableScale';
import type { GalleryPhoto } from './galleryPhoto';
import PhotoImage from './PhotoImage';
import UploadStatus from './UploadStatus';

interface PhotoThumbnailProps {
  photo: GalleryPhoto;
  /** Names the photo for screen readers. */
  label: string;
  onPress: () => void;
  onRemove?: () => void;
}

const THUMBNAIL_SIZE = 100;

export default function PhotoThumbnail({
  photo,
  label,
  onPress,
  onRemove,
}: PhotoThumbnailProps): ReactElement {
  const { media } = useTheme();
  const styles = useStyles();
  const sourceLabel = photo.source ? PHOTO_SOURCE_LABELS[photo.source] : undefined;

  return (
    <View style={styles.column}>
      <PressableScale
        accessibilityLabel={`View ${label}`}
        accessibilityHint={sourceLabel?.long}
        onPress={onPress}
        style={styles.image}
      >
        <PhotoImage photo={photo} variant="thumbnail" />
        {sourceLabel && (
          <AppText variant="caption" align="center" color={media.foreground} style={styles.source}>
            {sourceLabel.short}
          </AppText>
        )}
      </PressableScale>
      {onRemove && (
        <PressableScale
          accessibilityLabel={`Remove ${label}`}
          onPress={onRemove}
          style={styles.removeTarget}
        >
          <View style={styles.removeCircle}>
            <Icon name="close" size={16} color={media.foreground} />
          </View>
        </PressableScale>
      )}
      {'mediaKey' in photo && <UploadStatus mediaKey={photo.mediaKey} label={label} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, media }) => ({
  column: { width: THUMBNAIL_SIZE, gap: SPACING.xs },
  image: {
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  source: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingVertical: 2,
    backgroundColor: media.scrim,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeCircle: { padding: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: media.scrim },
}));
