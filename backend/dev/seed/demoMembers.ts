/** The people of the demo depot. The numbers 555-0100 to 555-0199 are reserved for fiction. */
import type { AppRole } from '../../src/policies/members.js';

export type DemoMemberKey =
  'dana' | 'marcus' | 'priya' | 'tomas' | 'aisha' | 'ben' | 'lena' | 'omar' | 'grace';

export interface DemoMember {
  key: DemoMemberKey;
  displayName: string;
  appRole: AppRole;
  phone: string;
  manager?: DemoMemberKey;
}

export const DEMO_ADMIN: DemoMember = {
  key: 'dana',
  displayName: 'Dana Whitfield',
  appRole: 'admin',
  phone: '+12025550101',
};

export const DEMO_ADMIN_EMAIL = 'dana@riverside-depot.example';
export const DEMO_ADMIN_PASSWORD = 'riverside-demo';

/** Marcus runs the warehouse and Priya the deliveries. A manager precedes their reports. */
export const INVITED_DEMO_MEMBERS: DemoMember[] = [
  {
    key: 'marcus',
    displayName: 'Marcus Okafor',
    appRole: 'manager',
    phone: '+12025550102',
    manager: 'dana',
  },
  {
    key: 'priya',
    displayName: 'Priya Raman',
    appRole: 'manager',
    phone: '+12025550103',
    manager: 'dana',
  },
  {
    key: 'tomas',
    displayName: 'Tomás Rivera',
    appRole: 'employee',
    phone: '+12025550104',
    manager: 'marcus',
  },
  {
    key: 'aisha',
    displayName: 'Aisha Bello',
    appRole: 'employee',
    phone: '+12025550105',
    manager: 'marcus',
  },
  {
    key: 'ben',
    displayName: 'Ben Kowalski',
    appRole: 'employee',
    phone: '+12025550106',
    manager: 'marcus',
  },
  {
    key: 'lena',
    displayName: 'Lena Fischer',
    appRole: 'employee',
    phone: '+12025550107',
    manager: 'priya',
  },
  {
    key: 'omar',
    displayName: 'Omar Haddad',
    appRole: 'employee',
    phone: '+12025550108',
    manager: 'priya',
  },
  {
    key: 'grace',
    displayName: 'Grace Lin',
    appRole: 'employee',
    phone: '+12025550109',
    manager: 'priya',
  },
];
