/** The Admin's list of job roles. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import EmptyState from '../../components/common/EmptyState';
import FloatingButton from '../../components/common/FloatingButton';
import List from '../../components/common/List';
import ListCard from '../../components/common/ListCard';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SearchField from '../../components/common/SearchField';
import { useJobRoles } from '../../hooks/useJobRoles';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/formatters';
import { filterBySearchText } from '../../utils/search';

export default function JobRolesScreen({ navigation }: ScreenProps<'JobRoles'>): ReactElement {
  const jobRolesQuery = useJobRoles();
  const [searchText, setSearchText] = useState('');
  const openEditor = (jobRoleId?: string): void =>
    navigation.navigate('JobRoleEditor', { jobRoleId });

  const emptyState = searchText ? (
    <EmptyState icon="search-outline" title="No matching job roles" hint="Try other words." />
  ) : (
    <EmptyState
      icon="id-card-outline"
      title="No job roles yet"
      hint="A job role tells each person what they answer for, and how the work is done."
      action={{ label: 'Create job role', onPress: openEditor }}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="Job roles">
        <SearchField label="Search job roles" value={searchText} onChangeText={setSearchText} />
      </ScreenHeader>
      <OfflineBanner />
      <QueryBoundary query={jobRolesQuery}>
        {(jobRoles) => (
          <List
            data={filterBySearchText(jobRoles, searchText, (jobRole) => jobRole.name)}
            keyExtractor={(jobRole) => jobRole.id}
            renderItem={({ item: { id, name, memberCount, activities } }) => (
              <ListCard
                icon="id-card-outline"
                tone="violet"
                title={name}
                subtitle={`${formatCount(memberCount, 'member')} · ${formatCount(activities.length, 'activity', 'activities')}`}
                onPress={() => openEditor(id)}
              />
            )}
            ListEmptyComponent={emptyState}
            onRefresh={jobRolesQuery.refetch}
            hasFloatingButton
          />
        )}
      </QueryBoundary>
      <FloatingButton label="New job role" onPress={openEditor} />
    </Screen>
  );
}
