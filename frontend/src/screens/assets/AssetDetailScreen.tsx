/** One asset: its name, type and location, what is open on it, and its QR code. */
import type { ReactElement } from 'react';

import AssetOverview from '../../components/assets/AssetOverview';
import { describeAsset } from '../../components/assets/assetTypes';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useAllAssets } from '../../hooks/useAssets';
import { useIsAdmin } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';

export default function AssetDetailScreen({
  navigation,
  route,
}: ScreenProps<'AssetDetail'>): ReactElement {
  const { assetId } = route.params;
  const isAdmin = useIsAdmin();
  const { data: assets, error, isFetching, refetch } = useAllAssets();
  const asset = assets?.find(({ id }) => id === assetId);
  // An asset that is missing from the cache is unknown only once the server has confirmed it.
  const isUnknown = assets && !asset && !isFetching && !error;

  return (
    <Screen>
      <ScreenHeader
        title={asset?.name ?? 'Asset'}
        subtitle={asset && describeAsset(asset)}
        actions={
          asset && (
            <>
              <IconButton
                variant="header"
                icon="document-text-outline"
                label="Proof of checks"
                onPress={() =>
                  navigation.navigate('ProofExport', { subject: { assetId }, title: asset.name })
                }
              />
              {isAdmin && (
                <IconButton
                  variant="header"
                  icon="create-outline"
                  label="Edit asset"
                  onPress={() => navigation.navigate('AssetEditor', { assetId })}
                />
              )}
            </>
          )
        }
      />
      <OfflineBanner message="You are offline. Newer faults and tasks may be missing." />
      {isUnknown ? (
        <EmptyState
          icon="help-circle-outline"
          title="Unknown asset"
          hint="This code belongs to no asset in your workspace."
          action={{ label: 'Search for an asset', onPress: () => navigation.replace('Assets') }}
        />
      ) : (
        <QueryBoundary query={{ data: asset, error, refetch }}>
          {(loadedAsset) => <AssetOverview asset={loadedAsset} />}
        </QueryBoundary>
      )}
    </Screen>
  );
}
