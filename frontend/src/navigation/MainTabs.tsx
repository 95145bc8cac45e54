/** The bottom tab navigator. */

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/common/Icon';
import { useTheme } from '../context/WorkspaceThemeContext';
import { useUnreadCounts } from '../hooks/useNotifications';
import { SPACING, TYPOGRAPHY } from '../styles/tokens';
import { formatBadgeCount } from '../utils/formatters';
import { TABS } from './tabs';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 58;

export default function MainTabs(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCounts().total;
  const badgeOptions = unreadCount > 0 && {
    tabBarBadge: formatBadgeCount(unreadCount),
    tabBarAccessibilityLabel: `Notifications, ${formatBadgeCount(unreadCount)} unread`,
  };
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: styles.badge,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          borderTopWidth: 1,
          paddingHorizontal: SPACING.sm,
        },
      }}
    >
      {TABS.map(({ name, label, icon, selectedIcon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: label,
            tabBarAccessibilityLabel: label,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? selectedIcon : icon} size={24} color={color} />
            ),
            ...(name === 'Notifications' && badgeOptions),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // At its default offset, a count of two digits covers the icon.
  badge: { end: -11, fontSize: TYPOGRAPHY.caption.fontSize, fontWeight: '600' },
  // The negative margin cancels the item's padding, so that "Notifications" fits a 360 wide phone.
  label: {
    ...TYPOGRAPHY.caption,
    fontWeight: '500',
    letterSpacing: -0.2,
    marginHorizontal: -6,
    maxWidth: 96,
  },
});
