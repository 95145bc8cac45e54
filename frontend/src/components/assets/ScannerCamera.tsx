/** The camera view with its viewfinder, the torch switch and the result of the last scan. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Asset } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/WorkspaceThemeContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useAssetScan } from '../../hooks/useAssetScan';
import { RADIUS, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import IconButton from '../common/IconButton';

interface ScannerCameraProps {
  onAssetFound: (asset: Asset) => void;
}

const VIEWFINDER_SIZE = 220;

const FAILURE_MESSAGES = {
  unknown: 'This code belongs to no asset in your workspace.',
  unverified:
    'This code is not saved on this phone. If the asset is new, scan it again when you are online.',
};

export default function ScannerCamera({ onAssetFound }: ScannerCameraProps): ReactElement {
  const styles = useStyles();
  const { media } = useTheme();
  const { ScannerView } = useDevice().scanner;
  const { status, handleCodeScanned, resetScan } = useAssetScan(onAssetFound);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <>
      {(status === 'unknown' || status === 'unverified') && (
        <Banner
          variant="bar"
          tone="warning"
          title="Unknown asset"
          message={FAILURE_MESSAGES[status]}
          action={{ label: 'Scan again', onPress: resetScan }}
        />
      )}
      <View style={styles.camera}>
        <ScannerView isTorchOn={isTorchOn} onCodeScanned={handleCodeScanned} />
        <View style={styles.overlay}>
          <View style={styles.hint}>
            <AppText color={media.foreground} align="center">
              {status === 'searching'
                ? 'Looking up this code…'
                : 'Point at the QR code on the asset'}
            </AppText>
          </View>
          <View style={styles.viewfinder} />
          <IconButton
            variant="media"
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ media }) => ({
  camera: { flex: 1, backgroundColor: media.background },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  hint: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.xl,
    backgroundColor: media.scrim,
  },
  viewfinder: {
    width: VIEWFINDER_SIZE,
    height: VIEWFINDER_SIZE,
    flexShrink: 1,
    borderWidth: 3,
    borderRadius: RADIUS.xl,
    borderColor: media.foreground,
    pointerEvents: 'none',
  },
}));
