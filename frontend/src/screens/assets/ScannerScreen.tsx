/** Scans an asset's QR code, or offers manual search when the camera is not allowed. */
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Asset } from '../../api';
import ScannerCamera from '../../components/assets/ScannerCamera';
import Button from '../../components/common/Button';
import Column from '../../components/common/Column';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ScreenFooter from '../../components/common/ScreenFooter';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useDevice } from '../../context/DeviceContext';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import type { ScreenProps } from '../../navigation/types';

export default function ScannerScreen({ navigation }: ScreenProps<'Scanner'>): ReactElement {
  const { openSystemSettings } = useDevice();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();

  function openAsset({ id }: Asset): void {
    // A slow lookup can finish after the member has left the scanner.
    if (navigation.isFocused()) navigation.replace('AssetDetail', { assetId: id });
  }

  return (
    <Screen>
      <ScreenHeader title="Scan an asset" />
      <Column flex={1} gap="none">
        {permission === 'granted' && isFocused && <ScannerCamera onAssetFound={openAsset} />}
        {permission && permission !== 'granted' && (
          <EmptyState
            icon="videocam-off-outline"
            title="Camera access is off"
            hint="Stepwell uses the camera to read the QR code on an asset. Allow it in Settings, or search for the asset by name."
            action={{ label: 'Open Settings', onPress: () => void openSystemSettings() }}
          />
        )}
      </Column>
      <ScreenFooter>
        <Button
          variant="secondary"
          icon="search"
          label="Search for an asset"
          onPress={() => navigation.replace('Assets')}
        />
      </ScreenFooter>
    </Screen>
  );
}
