/** The member's name and sign-in details, and the ways out of the workspace. */
import { useState, type ReactElement } from 'react';

import Avatar from '../../components/common/Avatar';
import Icon from '../../components/common/Icon';
import ListCard from '../../components/common/ListCard';
import OfflineBanner from '../../components/common/OfflineBanner';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import SettingsGroup from '../../components/common/SettingsGroup';
import DeleteAccountRow from '../../components/profile/DeleteAccountRow';
import LeaveRow from '../../components/profile/LeaveRow';
import NameSheet from '../../components/profile/NameSheet';
import SignInDetails from '../../components/profile/SignInDetails';
import { useLeaveWorkspace } from '../../hooks/useAccount';
import { useCurrentMember, useCurrentWorkspace } from '../../hooks/useSession';
import { APP_ROLE_LABELS } from '../../utils/appRoles';

export default function ProfileScreen(): ReactElement {
  const member = useCurrentMember();
  const workspace = useCurrentWorkspace();
  const leaveMutation = useLeaveWorkspace();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader title="Profile" />
      <OfflineBanner message="Changes to your profile need a connection." />
      <ScrollContent>
        <ListCard
          leading={<Avatar name={member.displayName} size="large" />}
          title={member.displayName}
          subtitle={`${APP_ROLE_LABELS[member.appRole]} at ${workspace.name}`}
          trailing={<Icon name="create-outline" tone="accent" />}
          accessibilityLabel={`Change name, ${member.displayName}`}
          onPress={() => setIsNameSheetOpen(true)}
        />
        <SignInDetails />
        <SettingsGroup title="Account">
          <LeaveRow
            title="Leave workspace"
            icon="exit-outline"
            question={`Leave ${workspace.name}?`}
            consequences="Your unfinished tasks go to your manager or an Admin, and work that has not been sent from this phone is lost. You need a new invite to come back."
            mutation={leaveMutation}
          />
          <DeleteAccountRow />
        </SettingsGroup>
      </ScrollContent>
      <NameSheet isOpen={isNameSheetOpen} onClose={() => setIsNameSheetOpen(false)} />
    </Screen>
  );
}
