/** The full-screen photo viewer. It is a native modal, so that it also opens above a sheet. */

import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/WorkspaceThemeContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { SPACING } from '../../styles/tokens';
import { PHOTO_SOURCE_LABELS } from '../../utils/photoSources';
import AppText from '../common/AppText';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import { getPhotoKey } from './galleryPhoto';
import type { GalleryPhoto } from './galleryPhoto';
import PhotoImage from './PhotoImage';
import ZoomableView from './ZoomableView';

interface PhotoViewerProps {
  photos: readonly GalleryPhoto[];
  title: string;
  initialIndex?: number;
  onClose: () => void;
}

export default function PhotoViewer({
  photos,
  title,
  initialIndex = 0,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const { media } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  if (!photo) return null;

  function moveIndex(step: number): void {
    if (photos[index + step]) setIndex(index + step);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.root}
      >
        <StatusBar style="light" />
        <ZoomableView key={getPhotoKey(photo)} onSwipe={moveIndex}>
          <View accessible accessibilityRole="image" accessibilityLabel={title} style={styles.root}>
            <PhotoImage photo={photo} variant="original" />
          </View>
        </ZoomableView>
        <Row style={[styles.bar, { paddingTop: insets.top + SPACING.sm }]}>
          <IconButton variant="media" icon="close" label="Close photo" onPress={onClose} />
          <Column flex={1} gap="none">
            <AppText
              accessibilityRole="header"
              variant="title"
              color={media.foreground}
              numberOfLines={2}
            >
              {title}
            </AppText>
            {photo.source && (
              <AppText variant="bodySmall" color={media.foreground}>
                {PHOTO_SOURCE_LABELS[photo.source].long}
              </AppText>
            )}
          </Column>
        </Row>
        {photos.length > 1 && (
          <Row
            justify="space-between"
            style={[styles.bar, { paddingBottom: insets.bottom + SPACING.sm }]}
          >
            <IconButton
              variant="media"
              icon="chevron-back"
              label="Previous photo"
              isDisabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
            <AppText color={media.foreground}>{`${index + 1} of ${photos.length}`}</AppText>
            <IconButton
              variant="media"
              icon="chevron-forward"
              label="Next photo"
              isDisabled={index === photos.length - 1}
              onPress={() => moveIndex(1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ media }) => ({
  root: { flex: 1, justifyContent: 'space-between', backgroundColor: media.background },
  bar: { padding: SPACING.sm, backgroundColor: media.scrim },
}));
