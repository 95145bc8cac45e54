/** The history of the depot pack's KPIs in the demo. */
import type { CreateKpiInput } from '../../src/schemas/kpis.js';
import { DEPOT_JOB_ROLES, DEPOT_KPIS } from '../../src/services/starterPacks/packs/depot.js';

export interface DemoKpi extends Omit<CreateKpiInput, 'jobRoleId'> {
  jobRoleName: string;
  /** Each member's history cycles through these from a different offset. Null is a missed report. */
  values: (number | null)[];
}

export const DEMO_KPIS: DemoKpi[] = [
  {
    jobRoleName: DEPOT_JOB_ROLES.operator.name,
    ...DEPOT_KPIS.palletsMoved,
    graceHours: 7,
    values: [
      41,
      46,
      44,
      52,
      49,
      null,
      55,
      47,
      53,
      58,
      54,
      51,
      43,
      33,
      40,
      48,
      56,
      50,
      45,
      39,
      42,
      52,
      57,
    ],
  },
  {
    jobRoleName: DEPOT_JOB_ROLES.operator.name,
    ...DEPOT_KPIS.putAwayAccuracy,
    values: [96.2, 96.8, 97.5, 97.1, 98.2, 98.6, 97.9, 98.4, 99.1, 98.8, 97.6, 98.3, 97.4],
  },
  {
    jobRoleName: DEPOT_JOB_ROLES.operator.name,
    ...DEPOT_KPIS.stockDamaged,
    values: [9, 7, 8, 6, 5, 6, 4, 3, 7, 2, 0, 3, 5],
  },
  {
    jobRoleName: DEPOT_JOB_ROLES.driver.name,
    ...DEPOT_KPIS.deliveriesOnTime,
    values: [92, 96, 97, 88, 95, 100, 94, 98, 64, 91, 96, 99, 93],
  },
  {
    jobRoleName: DEPOT_JOB_ROLES.driver.name,
    ...DEPOT_KPIS.fuelUse,
    values: [12.4, 12.1, 11.6, 11.9, 11.2, 10.8, 11.4, 10.9, 10.6, 10.7, 11.3, 11.8, 12.2],
  },
  {
    jobRoleName: DEPOT_JOB_ROLES.supervisor.name,
    ...DEPOT_KPIS.safetyWalks,
    values: [3, 4, 5, 5, 4, 6, 5, 3, 5, 6, 5, 4, 4],
  },
];
