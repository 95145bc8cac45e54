/** The photo that illustrates an SOP step. It opens in the full-screen viewer. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS } from '../../styles/tokens';
import PressableScale from '../common/PressableScale';
import { getPhotoKey } from '../photos/galleryPhoto';
import type { GalleryPhoto } from '../photos/galleryPhoto';
import PhotoImage from '../photos/PhotoImage';
import PhotoViewer from '../photos/PhotoViewer';

interface StepPhotoProps {
  photo: GalleryPhoto;
  stepNumber: number;
}

export default function StepPhoto({ photo, stepNumber }: StepPhotoProps): ReactElement {
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <PressableScale
        accessibilityLabel={`Enlarge the picture of step ${stepNumber}`}
        onPress={() => setIsViewerOpen(true)}
        style={styles.frame}
      >
        <PhotoImage key={getPhotoKey(photo)} photo={photo} variant="original" />
      </PressableScale>
      {isViewerOpen && (
        <PhotoViewer
          photos={[photo]}
          title={`Step ${stepNumber}`}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: tones.neutral.tint,
  },
}));
