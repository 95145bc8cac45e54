/** The searchable list of the workspace's members. */
import { useState, type ReactElement } from 'react';

import AppRoleBadge from '../../components/admin/AppRoleBadge';
import Avatar from '../../components/common/Avatar';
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
import { useMembers } from '../../hooks/useMembers';
import { usePositionFormatter } from '../../hooks/usePositionFormatter';
import type { ScreenProps } from '../../navigation/types';
import { APP_ROLE_LABELS } from '../../utils/appRoles';
import { formatCount } from '../../utils/formatters';
import { searchMembers } from '../../utils/searchMembers';

export default function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const membersQuery = useMembers();
  const { data: jobRoles = [] } = useJobRoles();
  const formatPosition = usePositionFormatter();
  const [searchText, setSearchText] = useState('');

  return (
    <Screen>
      <ScreenHeader
        title="Members"
        subtitle={membersQuery.data && formatCount(membersQuery.data.length, 'person', 'people')}
      >
        <SearchField label="Search members" value={searchText} onChangeText={setSearchText} />
      </ScreenHeader>
      <OfflineBanner />
      <QueryBoundary query={membersQuery}>
        {(members) => (
          <List
            data={searchMembers(members, jobRoles, searchText)}
            keyExtractor={(member) => member.id}
            onRefresh={membersQuery.refetch}
            hasFloatingButton
            renderItem={({ item: member }) => (
              <ListCard
                leading={<Avatar name={member.displayName} />}
                title={member.displayName}
                subtitle={formatPosition(member)}
                trailing={
                  member.appRole === 'employee' ? undefined : (
                    <AppRoleBadge appRole={member.appRole} />
                  )
                }
                accessibilityLabel={`${member.displayName}, ${APP_ROLE_LABELS[member.appRole]}`}
                spokenDetail={formatPosition(member)}
                onPress={() => navigation.navigate('MemberEditor', { memberId: member.id })}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="search-outline"
                title="Nobody found"
                hint="Try a name, a role, a phone number or an email."
              />
            }
          />
        )}
      </QueryBoundary>
      <FloatingButton
        label="New invite"
        icon="person-add"
        onPress={() => navigation.navigate('InviteEditor')}
      />
    </Screen>
  );
}
