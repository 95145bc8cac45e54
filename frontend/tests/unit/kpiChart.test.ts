/** Chart geometry, the words for a KPI result, and the report's HTML. */
import type { KpiPoint, KpiResult, KpiSummary } from '../../src/api';
import { DEFAULT_ACCENT_COLOR } from '../../src/styles/palette';
import {
  calculateTicks,
  createAreaPath,
  createChartGeometry,
  createLinePath,
} from '../../src/utils/chartGeometry';
import {
  describeReportedPeriod,
  formatPointOutcome,
  summarizeTrend,
} from '../../src/utils/kpiDisplay';
import { renderKpiReport } from '../../src/utils/kpiReportHtml';

const KPI: KpiSummary = {
  id: 'kpi',
  jobRoleId: 'role',
  name: '<b>Temp</b>',
  unit: '<u>',
  target: 5,
  direction: 'lower',
  period: 'daily',
  isArchived: false,
};

function createPoint(result: Pick<KpiResult, 'value' | 'percent' | 'band'>): KpiPoint {
  return {
    kpiId: KPI.id,
    periodStart: '2027-03-01',
    status: 'approved',
    taskId: 'task',
    result: { target: 5, isCorrected: false, ...result },
  };
}

describe('calculateTicks', () => {
  it.each([
    [
      [33, 50, 58],
      [30, 40, 50, 60],
    ],
    [[50], [0, 20, 40, 60]],
    [[0], [0, 1]],
    [
      [-18, 4],
      [-20, -10, 0, 10],
    ],
    [
      [10.6, 11, 11.9],
      [10.5, 11, 11.5, 12],
    ],
  ])('encloses %j with %j', (values, expectedTicks) => {
    expect(calculateTicks(values)).toEqual(expectedTicks);
  });
});

describe('chart geometry', () => {
  const geometry = createChartGeometry({
    width: 320,
    height: 160,
    pointCount: 5,
    values: [0, 10],
    formatTick: String,
  });

  it('breaks the line at a missing value and not at 0', () => {
    expect(createLinePath(geometry, [0, 2, null, 4, 5]).replace(/[^ML]/g, '')).toBe('MLML');
  });

  it('leaves the area under a missing value unfilled', () => {
    expect(createAreaPath(geometry, [0, 2, null, 4, 5]).replace(/[^MZ]/g, '')).toBe('MZMZ');
  });

  it('maps a position to the nearest point, also outside the plot', () => {
    expect([0, geometry.getX(2) + 5, 320].map(geometry.getIndex)).toEqual([0, 2, 4]);
  });
});

describe('formatPointOutcome', () => {
  it.each([
    ['green', 'Target met'],
    ['red', '0%'],
  ] as const)('shows a %s value of 0 as %s', (band, expectedText) => {
    expect(formatPointOutcome(createPoint({ value: 0, percent: 0, band }))).toBe(expectedText);
  });
});

describe('summarizeTrend', () => {
  const missingPoint = { ...createPoint({ value: 0, percent: 0, band: 'red' }), result: null };

  it('ignores periods without a value, and takes the minimum as best for direction lower', () => {
    const points = [
      createPoint({ value: 4, percent: 125, band: 'green' }),
      missingPoint,
      createPoint({ value: 7, percent: 71, band: 'amber' }),
    ];
    expect(summarizeTrend({ kpi: KPI, points }, String)).toEqual([
      { label: 'Average', value: '5.5' },
      { label: 'Best', value: '4' },
      { label: 'On target', value: '1 of 2' },
    ]);
  });

  it('keeps the decimal places of the values in the average', () => {
    const points = [99.95, 99.97].map((value) => createPoint({ value, percent: 5, band: 'red' }));
    expect(summarizeTrend({ kpi: KPI, points }, String)[0]?.value).toBe('99.96');
  });

  it('is empty when no period has a value', () => {
    expect(summarizeTrend({ kpi: KPI, points: [missingPoint] }, String)).toEqual([]);
  });
});

describe('describeReportedPeriod', () => {
  it.each([
    ['daily', 'for 1 Mar 2021'],
    ['weekly', 'for the week of 1 Mar'],
    ['monthly', 'for March 2021'],
  ] as const)('describes a %s period as %s', (period, expectedText) => {
    expect(describeReportedPeriod(period, '2021-03-01')).toBe(expectedText);
  });
});

describe('renderKpiReport', () => {
  it('escapes the names of members and KPIs, and units', () => {
    const points = [createPoint({ value: 4, percent: 125, band: 'green' })];
    const members = [{ id: 'member', displayName: '<i>Zoë</i>', trends: [{ kpi: KPI, points }] }];
    const markup = renderKpiReport(
      { from: '2027-03-01', to: '2027-03-01', members },
      { name: 'Depot', accentColor: DEFAULT_ACCENT_COLOR },
      (value, unit) => `${value} ${unit}`,
    );

    expect(markup).toContain('&lt;i&gt;Zoë&lt;/i&gt;');
    expect(markup).not.toMatch(/<b>Temp|<u>/);
  });
});
