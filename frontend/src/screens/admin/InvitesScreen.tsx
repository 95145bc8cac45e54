/** The invite codes that can still be used. */
import type { ReactElement } from 'react';

import InviteCard from '../../components/admin/InviteCard';
import EmptyState from '../../components/common/EmptyState';
import FloatingButton from '../../components/common/FloatingButton';
import List from '../../components/common/List';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useInvites, useRevokeInvite } from '../../hooks/useInvites';
import { usePositionFormatter } from '../../hooks/usePositionFormatter';
import type { ScreenProps } from '../../navigation/types';

export default function InvitesScreen({ navigation }: ScreenProps<'Invites'>): ReactElement {
  const invitesQuery = useInvites();
  const { confirmDelete } = useRevokeInvite();
  const formatPosition = usePositionFormatter();
  const openEditor = (): void => navigation.navigate('InviteEditor');

  return (
    <Screen>
      <ScreenHeader title="Invites" />
      <OfflineBanner />
      <QueryBoundary query={invitesQuery}>
        {(invites) => (
          <List
            data={invites}
            keyExtractor={(invite) => invite.code}
            onRefresh={invitesQuery.refetch}
            paging={invitesQuery}
            hasFloatingButton
            renderItem={({ item }) => (
              <InviteCard
                invite={item}
                positionText={formatPosition(item)}
                onRevoke={confirmDelete}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="person-add-outline"
                title="No open invites"
                hint="Each person joins with their own code. It works once, for 7 days."
                action={{ label: 'Invite someone', onPress: openEditor }}
              />
            }
          />
        )}
      </QueryBoundary>
      <FloatingButton label="New invite" onPress={openEditor} />
    </Screen>
  );
}
