/** The bottom tabs, in their order on screen. */

import type { ComponentType } from 'react';

import type { IconName } from '../components/common/Icon';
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
];
