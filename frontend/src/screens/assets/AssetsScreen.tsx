/** The searchable list of the workspace's machines, vehicles and places. */
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import type { Asset, AssetType } from '../../api';
import AssetCard from '../../components/assets/AssetCard';
import { ASSET_TYPES } from '../../components/assets/assetTypes';
import ScanButton from '../../components/assets/ScanButton';
import Chip from '../../components/common/Chip';
import ChipBar from '../../components/common/ChipBar';
import EmptyState from '../../components/common/EmptyState';
import FloatingButton from '../../components/common/FloatingButton';
import IconButton from '../../components/common/IconButton';
import List from '../../components/common/List';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SearchField from '../../components/common/SearchField';
import { useAllAssets } from '../../hooks/useAssets';
import { useIsAdmin } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { searchAssets } from '../../utils/searchAssets';

type AssetFilter = AssetType | 'all' | 'archived';

const FILTERS: { value: AssetFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...Object.values(ASSET_TYPES).map(({ value, label }) => ({ value, label: `${label}s` })),
  { value: 'archived', label: 'Archived' },
];

function matchesFilter(asset: Asset, filter: AssetFilter): boolean {
  if (filter === 'archived') return asset.isArchived;
  return !asset.isArchived && (filter === 'all' || asset.type === filter);
}

export default function AssetsScreen({ navigation }: ScreenProps<'Assets'>): ReactElement {
  const isAdmin = useIsAdmin();
  const assetsQuery = useAllAssets();
  const [filter, setFilter] = useState<AssetFilter>('all');
  const [searchText, setSearchText] = useState('');
  const deferredText = useDeferredValue(searchText);
  const matchingAssets = useMemo(
    () =>
      searchAssets(assetsQuery.data ?? [], deferredText).filter((asset) =>
        matchesFilter(asset, filter),
      ),
    [assetsQuery.data, deferredText, filter],
  );
  const hasAssets = Boolean(assetsQuery.data?.length);
  const openImport = (): void => navigation.navigate('Import', { kind: 'assets' });
  const openEditor = (): void => navigation.navigate('AssetEditor');

  const emptyState = hasAssets ? (
    <EmptyState
      icon="search-outline"
      title="No matching assets"
      hint="Try another name, location or type."
    />
  ) : (
    <EmptyState
      icon="cube-outline"
      title="No assets yet"
      hint={
        isAdmin
          ? 'Add your vehicles, machines and places. Each gets its own QR code.'
          : 'An Admin adds vehicles, machines and places here.'
      }
      action={isAdmin ? { label: 'Add an asset', onPress: openEditor } : undefined}
      secondaryAction={
        isAdmin ? { label: 'Import from a CSV file', onPress: openImport } : undefined
      }
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title="Assets"
        actions={
          <>
            {isAdmin && (
              <IconButton
                variant="header"
                icon="cloud-upload-outline"
                label="Import assets"
                onPress={openImport}
              />
            )}
            {isAdmin && hasAssets && (
              <IconButton
                variant="header"
                icon="print-outline"
                label="Print labels"
                onPress={() => navigation.navigate('AssetLabels')}
              />
            )}
            <ScanButton />
          </>
        }
      >
        <SearchField label="Search assets" value={searchText} onChangeText={setSearchText} />
      </ScreenHeader>
      <OfflineBanner />
      {hasAssets && (
        <ChipBar>
          {FILTERS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipBar>
      )}
      <QueryBoundary query={assetsQuery}>
        {() => (
          <List
            data={matchingAssets}
            keyExtractor={(asset) => asset.id}
            renderItem={({ item }) => <AssetCard asset={item} />}
            ListEmptyComponent={emptyState}
            onRefresh={assetsQuery.refetch}
            hasFloatingButton={isAdmin}
          />
        )}
      </QueryBoundary>
      {isAdmin && <FloatingButton label="New asset" onPress={openEditor} />}
    </Screen>
  );
}
