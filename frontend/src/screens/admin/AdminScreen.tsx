/** The Admin home, which leads to everything that an Admin sets up. */
import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import OfflineBanner from '../../components/common/OfflineBanner';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import SettingsGroup from '../../components/common/SettingsGroup';
import SettingsRow from '../../components/common/SettingsRow';
import GettingStarted from '../../components/setup/GettingStarted';
import { useCurrentWorkspace } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { ADMIN_MENU } from './adminMenu';

export default function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactElement {
  const workspace = useCurrentWorkspace();
  return (
    <Screen>
      <ScreenHeader title="Admin area" subtitle={workspace.name} />
      <OfflineBanner message="Changes in the Admin area need a connection." />
      <ScrollContent>
        <GettingStarted />
        {ADMIN_MENU.map(({ title, tone, rows }) => (
          <SettingsGroup key={title} title={title}>
            {rows.map(({ route, ...row }) => (
              <SettingsRow
                key={route}
                {...row}
                tone={tone}
                onPress={() => navigation.dispatch(CommonActions.navigate(route))}
              />
            ))}
          </SettingsGroup>
        ))}
      </ScrollContent>
    </Screen>
  );
}
