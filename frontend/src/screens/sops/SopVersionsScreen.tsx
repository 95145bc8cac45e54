/** Every saved version of an SOP. Each opens with its changes marked. */

import type { ReactElement } from 'react';

import Badge from '../../components/common/Badge';
import List from '../../components/common/List';
import ListCard from '../../components/common/ListCard';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberLookup } from '../../hooks/useMembers';
import { useSopVersions } from '../../hooks/useSops';
import type { ScreenProps } from '../../navigation/types';

export default function SopVersionsScreen({
  navigation,
  route,
}: ScreenProps<'SopVersions'>): ReactElement {
  const { sopId } = route.params;
  const versionsQuery = useSopVersions(sopId);
  const { getMemberName } = useMemberLookup();
  const { formatDateTime } = useFormatters();

  function openVersion(version: number): void {
    navigation.push('SopViewer', { sopId, version, baseVersion: Math.max(version - 1, 1) });
  }

  return (
    <Screen>
      <ScreenHeader title="Versions" subtitle={versionsQuery.data?.[0]?.title} />
      <OfflineBanner />
      <QueryBoundary query={versionsQuery} notFoundTitle="This SOP was deleted">
        {(versions) => (
          <List
            data={versions}
            keyExtractor={({ version }) => String(version)}
            renderItem={({ item: { version, createdBy, createdAt }, index }) => (
              <ListCard
                icon="time-outline"
                tone={index === 0 ? 'success' : 'neutral'}
                title={`Version ${version}`}
                subtitle={`${formatDateTime(createdAt)} · ${getMemberName(createdBy)}`}
                trailing={index === 0 ? <Badge tone="success" label="Current" /> : undefined}
                spokenDetail={index === 0 ? 'Current' : undefined}
                onPress={() => openVersion(version)}
              />
            )}
            paging={versionsQuery}
            onRefresh={versionsQuery.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
