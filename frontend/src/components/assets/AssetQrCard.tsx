/** An asset's QR code, with a button that prints its label. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Asset } from '../../api';
import { useShareLabels } from '../../hooks/useShareLabels';
import { BLACK, WHITE } from '../../styles/palette';
import { RADIUS, SPACING } from '../../styles/tokens';
import { QR_ERROR_CORRECTION_LEVEL } from '../../utils/labelSheet';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import { describeAsset } from './assetTypes';

interface AssetQrCardProps {
  asset: Asset;
}

const QR_CODE_SIZE = 185;

export default function AssetQrCard({ asset }: AssetQrCardProps): ReactElement {
  const shareMutation = useShareLabels();
  return (
    <Card>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={`QR code of ${asset.name}`}
        style={styles.quietZone}
      >
        <QRCode
          value={asset.qrCode}
          size={QR_CODE_SIZE}
          ecl={QR_ERROR_CORRECTION_LEVEL}
          color={BLACK}
          backgroundColor={WHITE}
        />
      </View>
      <AppText variant="title" align="center">
        {`${asset.name} · ${describeAsset(asset)}`}
      </AppText>
      <AppText variant="bodySmall" tone="secondary" align="center">
        Anyone in your workspace can scan this to see what is open.
      </AppText>
      <Button
        variant="secondary"
        icon="print-outline"
        label="Print label"
        isBusy={shareMutation.isPending}
        onPress={() => shareMutation.mutate([asset])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.md,
    backgroundColor: WHITE,
  },
});
