/** Presets and limits of an export's date range. */
import { listRangePresets, moveRangeEnd } from '../../src/utils/dateRanges';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

it('gives all of February as last month on 31 March', () => {
  expect(listRangePresets(new Date(2028, 2, 31))).toContainEqual({
    label: 'Last month',
    range: { from: '2028-02-01', to: '2028-02-29' },
  });
});

it.each([
  [
    'keeps the other end of a valid range',
    'from',
    new Date(2027, 2, 10, 15),
    { from: '2027-03-10', to: '2027-03-31' },
  ],
  [
    'moves to along when from passes it',
    'from',
    new Date(2027, 3, 5),
    { from: '2027-04-05', to: '2027-04-05' },
  ],
  [
    'moves from along when to passes it',
    'to',
    new Date(2027, 1, 5),
    { from: '2027-02-05', to: '2027-02-05' },
  ],
  [
    'limits the range to 366 days',
    'from',
    new Date(2025, 0, 1),
    { from: '2025-01-01', to: '2026-01-01' },
  ],
] as const)('%s', (_title, end, date, expectedRange) => {
  expect(moveRangeEnd(MARCH, end, date)).toEqual(expectedRange);
});
