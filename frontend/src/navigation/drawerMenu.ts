/** The drawer's sections, and the app roles that see each. */

import type { AppRole } from '../api';
import type { IconName } from '../components/common/Icon';
import type { MenuRouteName } from './types';

interface DrawerSection {
  title: string;
  appRoles: AppRole[];
  items: { label: string; icon: IconName; route: MenuRouteName }[];
}

const DRAWER_SECTIONS: DrawerSection[] = [
  {
    title: 'Work',
    appRoles: ['employee', 'manager', 'admin'],
    items: [
      { label: 'All tasks', icon: 'albums-outline', route: 'AllTasks' },
      { label: 'SOPs', icon: 'footsteps-outline', route: 'SopLibrary' },
      { label: 'Assets', icon: 'cube-outline', route: 'Assets' },
      { label: 'Time away', icon: 'airplane-outline', route: 'Absences' },
    ],
  },
  {
    title: 'Team',
    appRoles: ['manager', 'admin'],
    items: [
      { label: 'Review', icon: 'checkmark-done-outline', route: 'Review' },
      { label: 'Team performance', icon: 'grid-outline', route: 'TeamPerformance' },
    ],
  },
  {
    title: 'Admin',
    appRoles: ['admin'],
    items: [{ label: 'Admin area', icon: 'shield-checkmark-outline', route: 'Admin' }],
  },
];

export function getDrawerSections(appRole: AppRole): DrawerSection[] {
  return DRAWER_SECTIONS.filter(({ appRoles }) => appRoles.includes(appRole));
}
