/** The groups and rows of the Admin home. */
import type { IconName } from '../../components/common/Icon';
import type { MenuRouteName } from '../../navigation/types';
import type { Tone } from '../../styles/theme';

interface AdminMenuGroup {
  title: string;
  tone: Tone;
  rows: { title: string; subtitle: string; icon: IconName; route: MenuRouteName }[];
}

export const ADMIN_MENU: AdminMenuGroup[] = [
  {
    title: 'People',
    tone: 'accent',
    rows: [
      {
        title: 'Members',
        subtitle: 'App roles, job roles and managers',
        icon: 'people-outline',
        route: 'Members',
      },
      {
        title: 'Invites',
        subtitle: 'Codes that let people join',
        icon: 'person-add-outline',
        route: 'Invites',
      },
    ],
  },
  {
    title: 'Work',
    tone: 'success',
    rows: [
      {
        title: 'Job roles',
        subtitle: 'Responsibilities, activities and skills',
        icon: 'id-card-outline',
        route: 'JobRoles',
      },
      {
        title: 'KPIs',
        subtitle: 'Targets that each job role reports on',
        icon: 'stats-chart-outline',
        route: 'KpiList',
      },
      {
        title: 'Checklist templates',
        subtitle: 'Built once, reused on tasks',
        icon: 'list-outline',
        route: 'ChecklistTemplates',
      },
      {
        title: 'Assets',
        subtitle: 'Machines, vehicles and places',
        icon: 'cube-outline',
        route: 'Assets',
      },
      {
        title: 'Playbook pages',
        subtitle: 'Write and order the company playbook',
        icon: 'book-outline',
        route: 'PlaybookPages',
      },
      {
        title: 'Starter packs',
        subtitle: 'Ready-made roles, SOPs and checklists',
        icon: 'albums-outline',
        route: 'StarterPacks',
      },
    ],
  },
  {
    title: 'Workspace',
    tone: 'violet',
    rows: [
      {
        title: 'Workspace details',
        subtitle: 'Contact info, time zone, working days',
        icon: 'business-outline',
        route: 'WorkspaceDetails',
      },
      {
        title: 'Notification settings',
        subtitle: 'Which events notify members',
        icon: 'notifications-outline',
        route: 'NotificationSettings',
      },
      {
        title: 'Accent colour',
        subtitle: 'Buttons and headers on every phone',
        icon: 'color-palette-outline',
        route: 'AccentColor',
      },
    ],
  },
];
