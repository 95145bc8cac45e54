/** Creates an asset, or edits the one named by the route. */
import type { ReactElement } from 'react';

import AssetForm from '../../components/assets/AssetForm';
import NotFoundState from '../../components/common/NotFoundState';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import { useAllAssets } from '../../hooks/useAssets';
import type { ScreenProps } from '../../navigation/types';

function ExistingAssetForm({ assetId }: { assetId: string }): ReactElement {
  return (
    <QueryBoundary query={useAllAssets()} skeleton={<Skeleton shape="field" />}>
      {(assets) => {
        const asset = assets.find(({ id }) => id === assetId);
        return asset ? <AssetForm asset={asset} /> : <NotFoundState />;
      }}
    </QueryBoundary>
  );
}

export default function AssetEditorScreen({ route }: ScreenProps<'AssetEditor'>): ReactElement {
  const assetId = route.params?.assetId;
  return (
    <Screen>
      <ScreenHeader title={assetId ? 'Edit asset' : 'New asset'} />
      {assetId ? <ExistingAssetForm assetId={assetId} /> : <AssetForm />}
    </Screen>
  );
}
