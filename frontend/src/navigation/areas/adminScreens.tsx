/** Routes of the Admin area. They close when the member stops being an Admin. */

import type { ImportKind, StarterPackId } from '../../api';
import AccentColorScreen from '../../screens/admin/AccentColorScreen';
import AdminScreen from '../../screens/admin/AdminScreen';
import InviteEditorScreen from '../../screens/admin/InviteEditorScreen';
import InvitesScreen from '../../screens/admin/InvitesScreen';
import MemberEditorScreen from '../../screens/admin/MemberEditorScreen';
import MembersScreen from '../../screens/admin/MembersScreen';
import NotificationSettingsScreen from '../../screens/admin/NotificationSettingsScreen';
import WorkspaceDetailsScreen from '../../screens/admin/WorkspaceDetailsScreen';
import ImportScreen from '../../screens/setup/ImportScreen';
import StarterPackScreen from '../../screens/setup/StarterPackScreen';
import StarterPacksScreen from '../../screens/setup/StarterPacksScreen';
import { RootStack } from '../RootStack';

export type AdminParamList = {
  AccentColor: undefined;
  Admin: undefined;
  Import: { kind: ImportKind };
  InviteEditor: undefined;
  Invites: undefined;
  MemberEditor: { memberId: string };
  Members: undefined;
  NotificationSettings: undefined;
  StarterPack: { packId: StarterPackId };
  StarterPacks: undefined;
  WorkspaceDetails: undefined;
};

export const ADMIN_SCREENS = (
  <>
    <RootStack.Screen name="AccentColor" component={AccentColorScreen} />
    <RootStack.Screen name="Admin" component={AdminScreen} />
    <RootStack.Screen name="Import" component={ImportScreen} />
    <RootStack.Screen name="InviteEditor" component={InviteEditorScreen} />
    <RootStack.Screen name="Invites" component={InvitesScreen} />
    <RootStack.Screen name="MemberEditor" component={MemberEditorScreen} />
    <RootStack.Screen name="Members" component={MembersScreen} />
    <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <RootStack.Screen name="StarterPack" component={StarterPackScreen} />
    <RootStack.Screen name="StarterPacks" component={StarterPacksScreen} />
    <RootStack.Screen name="WorkspaceDetails" component={WorkspaceDetailsScreen} />
  </>
);
