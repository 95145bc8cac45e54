/** The camera view that decodes QR codes, and its permission. */
import type { ComponentType } from 'react';

import type { PermissionAdapter } from './permissions';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onCodeScanned: (text: string) => void;
}

export interface ScannerAdapter extends PermissionAdapter {
  /** Fills its parent. Mount it only while the permission is granted and the screen is focused. */
  ScannerView: ComponentType<ScannerViewProps>;
}
