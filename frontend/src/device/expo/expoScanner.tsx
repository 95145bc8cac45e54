/** `ScannerAdapter` on expo-camera. */
import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ScannerAdapter, ScannerViewProps } from '../scanner';
import { createExpoPermission } from './expoPermission';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function ScannerView({ isTorchOn, onCodeScanned }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onCodeScanned(data)}
    />
  );
}

export const expoScanner: ScannerAdapter = {
  ...createExpoPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  ScannerView,
};
