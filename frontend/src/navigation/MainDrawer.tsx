/** The drawer around the bottom tabs. It is mounted for as long as a member is signed in. */

import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';

import SopPrefetcher from '../components/sops/SopPrefetcher';
import { useTheme } from '../context/WorkspaceThemeContext';
import { usePushNotifications } from '../hooks/usePush';
import DrawerContent from './DrawerContent';
import MainTabs from './MainTabs';
import type { DrawerParamList } from './types';

const Drawer = createDrawerNavigator<DrawerParamList>();

export default function MainDrawer(): ReactElement {
  const { colors, media } = useTheme();
  usePushNotifications();
  return (
    <>
      <SopPrefetcher />
      <Drawer.Navigator
        drawerContent={({ navigation }) => (
          <DrawerContent onClose={() => navigation.closeDrawer()} />
        )}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerStyle: { width: 280, backgroundColor: colors.page },
          overlayStyle: { backgroundColor: media.scrim },
          overlayAccessibilityLabel: 'Close menu',
        }}
      >
        <Drawer.Screen name="Tabs" component={MainTabs} />
      </Drawer.Navigator>
    </>
  );
}
