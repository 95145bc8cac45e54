/** The bottom tabs, in their order on screen. */

import type { ComponentType } from 'react';

import type { IconName } from '../components/common/Icon';
import NotificationsScreen from '../screens/notifications/NotificationsScreen';
import MyKpisScreen from '../screens/kpis/MyKpisScreen';
import PlaybookScreen from '../screens/playbook/PlaybookScreen';
import MyRoleScreen from '../screens/roles/MyRoleScreen';
import TasksScreen from '../screens/tasks/TasksScreen';
import type { TabParamList } from './types';

interface TabDefinition {
  name: keyof TabParamList;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  component: ComponentType;
}

export const TABS: TabDefinition[] = [
  {
    name: 'Tasks',
    label: 'Tasks',
    icon: 'checkbox-outline',
    selectedIcon: 'checkbox',
    component: TasksScreen,
  },
  {
    name: 'MyRole',
    label: 'My role',
    icon: 'id-card-outline',
    selectedIcon: 'id-card',
    component: MyRoleScreen,
  },
  {
    name: 'Kpis',
    label: 'KPIs',
    icon: 'stats-chart-outline',
    selectedIcon: 'stats-chart',
    component: MyKpisScreen,
  },
  {
    name: 'Playbook',
    label: 'Playbook',
    icon: 'book-outline',
    selectedIcon: 'book',
    component: PlaybookScreen,
  },
  {
    name: 'Notifications',
    label: 'Notifications',
    icon: 'notifications-outline',
    selectedIcon: 'notifications',
    component: NotificationsScreen,
  },
];
