/** Creates an asset, or edits the cached one named by the route. */
import type { ReactElement } from 'react';

import AssetForm from '../../components/assets/AssetForm';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useAssetLookup } from '../../hooks/useAssets';
import type { ScreenProps } from '../../navigation/types';

export default function AssetEditorScreen({ route }: ScreenProps<'AssetEditor'>): ReactElement {
  const findAsset = useAssetLookup();
  const asset = findAsset(route.params?.assetId ?? null);
  return (
    <Screen>
      <ScreenHeader title={asset ? 'Edit asset' : 'New asset'} />
      <AssetForm asset={asset} />
    </Screen>
  );
}
