/** Routes of job roles, SOPs and the playbook. */

import PlaybookEditorScreen from '../../screens/playbook/PlaybookEditorScreen';
import PlaybookOutlineScreen from '../../screens/playbook/PlaybookOutlineScreen';
import PlaybookPageScreen from '../../screens/playbook/PlaybookPageScreen';
import PlaybookScreen from '../../screens/playbook/PlaybookScreen';
import JobRoleEditorScreen from '../../screens/roles/JobRoleEditorScreen';
import JobRolesScreen from '../../screens/roles/JobRolesScreen';
import SopAcknowledgementsScreen from '../../screens/sops/SopAcknowledgementsScreen';
import SopEditorScreen from '../../screens/sops/SopEditorScreen';
import SopLibraryScreen from '../../screens/sops/SopLibraryScreen';
import SopRunScreen from '../../screens/sops/SopRunScreen';
import SopVersionsScreen from '../../screens/sops/SopVersionsScreen';
import SopViewerScreen from '../../screens/sops/SopViewerScreen';
import { RootStack } from '../RootStack';

export type ContentParamList = {
  JobRoles: undefined;
  JobRoleEditor: { jobRoleId?: string } | undefined;
  SopLibrary: undefined;
  /** Shows the current version by default. Steps that differ from `baseVersion` are marked. */
  SopViewer: { sopId: string; version?: number | null; baseVersion?: number; taskId?: string };
  SopEditor: { sopId?: string } | undefined;
  SopRun: { sopId: string; taskId?: string };
  SopVersions: { sopId: string };
  SopAcknowledgements: { sopId: string };
  PlaybookPages: undefined;
  PlaybookPage: { pageId: string };
  PlaybookEditor: { pageId?: string } | undefined;
  PlaybookOutline: undefined;
};

export const CONTENT_SCREENS = (
  <>
    <RootStack.Screen name="JobRoles" component={JobRolesScreen} />
    <RootStack.Screen name="JobRoleEditor" component={JobRoleEditorScreen} />
    <RootStack.Screen name="SopLibrary" component={SopLibraryScreen} />
    <RootStack.Screen name="SopViewer" component={SopViewerScreen} />
    <RootStack.Screen name="SopEditor" component={SopEditorScreen} />
    <RootStack.Screen name="SopRun" component={SopRunScreen} />
    <RootStack.Screen name="SopVersions" component={SopVersionsScreen} />
    <RootStack.Screen name="SopAcknowledgements" component={SopAcknowledgementsScreen} />
    <RootStack.Screen name="PlaybookPages" component={PlaybookScreen} />
    <RootStack.Screen name="PlaybookPage" component={PlaybookPageScreen} />
    <RootStack.Screen name="PlaybookEditor" component={PlaybookEditorScreen} />
    <RootStack.Screen name="PlaybookOutline" component={PlaybookOutlineScreen} />
  </>
);
