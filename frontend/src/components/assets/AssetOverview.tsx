/** The body of an asset's detail: its open tasks, then its QR code. */
import type { ReactElement } from 'react';

import type { Asset } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAssetTasks } from '../../hooks/useAssetTasks';
import { isConnectionError } from '../../services/ApiError';
import { SPACING } from '../../styles/tokens';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Column from '../common/Column';
import ErrorBanner from '../common/ErrorBanner';
import List from '../common/List';
import ListCard from '../common/ListCard';
import QueryBoundary from '../common/QueryBoundary';
import ScreenFooter from '../common/ScreenFooter';
import Section from '../common/Section';
import Skeleton from '../common/Skeleton';
import OpenFaults from '../faults/OpenFaults';
import TaskCard from '../tasks/TaskCard';
import AssetQrCard from './AssetQrCard';

interface AssetOverviewProps {
  asset: Asset;
}

export default function AssetOverview({ asset }: AssetOverviewProps): ReactElement {
  const navigation = useAppNavigation();
  const { tasks, tasksQuery } = useAssetTasks(asset.id);

  return (
    <>
      <List
        data={tasks}
        keyExtractor={(task) => task.id}
        renderItem={({ item }) => <TaskCard task={item} />}
        paging={tasksQuery}
        onRefresh={tasksQuery.refetch}
        ListHeaderComponent={
          <Column>
            <OpenFaults assetId={asset.id} />
            {asset.isArchived && (
              <Banner
                tone="info"
                icon="archive-outline"
                message="This asset is archived. Its history is kept."
              />
            )}
            {tasks.length > 0 && !isConnectionError(tasksQuery.error) && (
              <ErrorBanner error={tasksQuery.error} />
            )}
            <Section title="Open tasks" />
          </Column>
        }
        ListEmptyComponent={
          <QueryBoundary query={tasksQuery} skeleton={<Skeleton variant="inline" rowCount={1} />}>
            {() => (
              <ListCard
                icon="checkmark-done-outline"
                tone="success"
                title="No open tasks"
                subtitle="Nothing is waiting on this asset."
              />
            )}
          </QueryBoundary>
        }
        ListFooterComponentStyle={{ paddingTop: SPACING.md }}
        ListFooterComponent={
          <Section title="QR code">
            <AssetQrCard asset={asset} />
          </Section>
        }
      />
      {!asset.isArchived && (
        <ScreenFooter>
          <Button
            icon="add"
            label="New task for this asset"
            onPress={() => navigation.navigate('TaskEditor', { assetId: asset.id })}
          />
        </ScreenFooter>
      )}
    </>
  );
}
