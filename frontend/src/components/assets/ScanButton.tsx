/** The header button that opens the QR scanner. */
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import IconButton from '../common/IconButton';

export default function ScanButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      variant="header"
      icon="qr-code-outline"
      label="Scan QR code"
      onPress={() => navigation.navigate('Scanner')}
    />
  );
}
