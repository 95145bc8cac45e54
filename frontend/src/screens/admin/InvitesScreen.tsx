/** The invite codes that can still be used. */
import type { ReactElement } from 'react';

import InviteCard from '../../components/admin/InviteCard';
import EmptyState from '../../components/common/EmptyState';
import FloatingButton from '../../components/common/FloatingButton';
import IconButton from '../../components/common/IconButton';
import List from '../../components/common/List';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import {
  useExportInvites,
  useInvites,
  useManagerInvites,
  useRevokeInvite,
} from '../../hooks/useInvites';
import { usePositionFormatter } from '../../hooks/usePositionFormatter';
import type { ScreenProps } from '../../navigation/types';

export default function InvitesScreen({ navigation }: ScreenProps<'Invites'>): ReactElement {
  const invitesQuery = useInvites();
  const managerInvites = useManagerInvites();
  const { confirmDelete } = useRevokeInvite();
  const formatPosition = usePositionFormatter();
  const inviteExport = useExportInvites();
  const openImport = (): void => navigation.navigate('Import', { kind: 'invites' });
  const openEditor = (): void => navigation.navigate('InviteEditor');

  return (
    <Screen>
      <ScreenHeader
        title="Invites"
        actions={
          <>
            <IconButton
              variant="header"
              icon="cloud-upload-outline"
              label="Import invites"
              onPress={openImport}
            />
            {Boolean(invitesQuery.data?.length) && (
              <IconButton
                variant="header"
                icon="share-outline"
                label="Export codes as CSV"
                isDisabled={inviteExport.isPending}
                onPress={() => inviteExport.mutate()}
              />
            )}
          </>
        }
      />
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
                positionText={formatPosition(
                  item,
                  managerInvites.find(({ code }) => code === item.managerInviteCode),
                )}
                onRevoke={confirmDelete}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="person-add-outline"
                title="No open invites"
                hint="Each person joins with their own code. It works once, for 7 days."
                action={{ label: 'Invite someone', onPress: openEditor }}
                secondaryAction={{ label: 'Import from a CSV file', onPress: openImport }}
              />
            }
          />
        )}
      </QueryBoundary>
      <FloatingButton label="New invite" onPress={openEditor} />
    </Screen>
  );
}
