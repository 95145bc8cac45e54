/** Routes of the Admin area. They close when the member stops being an Admin. */

import AccentColorScreen from '../../screens/admin/AccentColorScreen';
import AdminScreen from '../../screens/admin/AdminScreen';
import InviteEditorScreen from '../../screens/admin/InviteEditorScreen';
import InvitesScreen from '../../screens/admin/InvitesScreen';
import MemberEditorScreen from '../../screens/admin/MemberEditorScreen';
import MembersScreen from '../../screens/admin/MembersScreen';
import NotificationSettingsScreen from '../../screens/admin/NotificationSettingsScreen';
import WorkspaceDetailsScreen from '../../screens/admin/WorkspaceDetailsScreen';
import { RootStack } from '../RootStack';

export type AdminParamList = {
  AccentColor: undefined;
  Admin: undefined;
  InviteEditor: undefined;
  Invites: undefined;
  MemberEditor: { memberId: string };
  Members: undefined;
  NotificationSettings: undefined;
  WorkspaceDetails: undefined;
};

export const ADMIN_SCREENS = (
  <>
    <RootStack.Screen name="AccentColor" component={AccentColorScreen} />
    <RootStack.Screen name="Admin" component={AdminScreen} />
    <RootStack.Screen name="InviteEditor" component={InviteEditorScreen} />
    <RootStack.Screen name="Invites" component={InvitesScreen} />
    <RootStack.Screen name="MemberEditor" component={MemberEditorScreen} />
    <RootStack.Screen name="Members" component={MembersScreen} />
    <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <RootStack.Screen name="WorkspaceDetails" component={WorkspaceDetailsScreen} />
  </>
);
