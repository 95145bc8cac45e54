/** An asset as a row that opens its detail. */
import type { ReactElement } from 'react';

import type { Asset } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import Badge from '../common/Badge';
import ListCard from '../common/ListCard';
import { ASSET_TYPES, describeAsset } from './assetTypes';

interface AssetCardProps {
  asset: Asset;
}

export default function AssetCard({ asset }: AssetCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { icon, tone } = ASSET_TYPES[asset.type];
  return (
    <ListCard
      icon={icon}
      tone={tone}
      title={asset.name}
      subtitle={describeAsset(asset)}
      trailing={asset.isArchived ? <Badge label="Archived" tone="neutral" /> : undefined}
      spokenDetail={asset.isArchived ? 'Archived' : undefined}
      onPress={() => navigation.navigate('AssetDetail', { assetId: asset.id })}
    />
  );
}
