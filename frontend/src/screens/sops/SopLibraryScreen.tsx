/** Every SOP of the workspace, searchable by title, job role and activity. */

import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';

import type { SopSummary } from '../../api';
import EmptyState from '../../components/common/EmptyState';
import FloatingButton from '../../components/common/FloatingButton';
import List from '../../components/common/List';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SearchField from '../../components/common/SearchField';
import SopCard from '../../components/sops/SopCard';
import { useJobRoles } from '../../hooks/useJobRoles';
import { useCanEditSops, useSops } from '../../hooks/useSops';
import type { ScreenProps } from '../../navigation/types';
import { filterBySearchText } from '../../utils/search';
import { indexSopActivities } from '../../utils/sopActivities';

export default function SopLibraryScreen({ navigation }: ScreenProps<'SopLibrary'>): ReactElement {
  const sopsQuery = useSops();
  const canEdit = useCanEditSops();
  const { data: jobRoles } = useJobRoles();
  const [searchText, setSearchText] = useState('');
  const activitiesBySopId = useMemo(() => indexSopActivities(jobRoles ?? []), [jobRoles]);
  const openEditor = (): void => navigation.navigate('SopEditor');

  function getSearchableText({ id, title }: SopSummary): string {
    const { jobRoleNames = [], activityNames = [] } = activitiesBySopId.get(id) ?? {};
    return [title, ...jobRoleNames, ...activityNames].join(' ');
  }

  const emptyState = searchText ? (
    <EmptyState icon="search-outline" title="No matching SOPs" hint="Try other words." />
  ) : (
    <EmptyState
      icon="footsteps-outline"
      title="No SOPs yet"
      hint={
        canEdit
          ? 'Write down how a job is done, step by step.'
          : 'Step-by-step guides show here once a manager writes them.'
      }
      action={canEdit ? { label: 'Write an SOP', onPress: openEditor } : undefined}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="SOPs">
        <SearchField label="Search SOPs" value={searchText} onChangeText={setSearchText} />
      </ScreenHeader>
      <OfflineBanner />
      <QueryBoundary query={sopsQuery}>
        {(sops) => (
          <List
            data={filterBySearchText(sops, searchText, getSearchableText)}
            keyExtractor={(sop) => sop.id}
            renderItem={({ item: sop }) => (
              <SopCard sop={sop} detail={activitiesBySopId.get(sop.id)?.jobRoleNames.join(', ')} />
            )}
            ListEmptyComponent={emptyState}
            onRefresh={sopsQuery.refetch}
            hasFloatingButton={canEdit}
          />
        )}
      </QueryBoundary>
      {canEdit && <FloatingButton label="New SOP" onPress={openEditor} />}
    </Screen>
  );
}
