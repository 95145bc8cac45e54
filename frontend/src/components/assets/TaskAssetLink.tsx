/** The asset that a task is linked to. */
import type { ReactElement } from 'react';

import { useAssetLookup } from '../../hooks/useAssets';
import AssetCard from './AssetCard';

interface TaskAssetLinkProps {
  assetId: string | null;
}

export default function TaskAssetLink({ assetId }: TaskAssetLinkProps): ReactElement | null {
  const findAsset = useAssetLookup();
  const asset = findAsset(assetId);
  return asset ? <AssetCard asset={asset} /> : null;
}
