/** The due times that recurrence rules produce. */
import { describe, expect, it } from 'vitest';

import { createTestSeries, runSeriesJob } from '../support/series.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function listApprovedDueTimes(fields: object, approvalCount: number, timeZone?: string) {
  const series = await createTestSeries(server, fields, timeZone);
  for (let index = 0; index < approvalCount; index += 1) {
    await series.completeTask((await series.getNewestTask()).id);
  }
  return series.listDueTimes();
}

describe('recurrence rules', () => {
  it.each([
    ['06:45 in spring', ['2027-03-27T05:45', '2027-03-28T04:45', '2027-03-29T04:45']],
    ['06:45 in autumn', ['2027-10-30T04:45', '2027-10-31T05:45', '2027-11-01T05:45']],
    ['a skipped 02:30', ['2027-03-27T01:30', '2027-03-28T01:30', '2027-03-29T00:30']],
    ['a repeated 02:30', ['2027-10-30T00:30', '2027-10-31T01:30', '2027-11-01T01:30']],
  ])('keep %s across a clock change in Europe/Berlin', async (_caseName, expectedDueTimes) => {
    const fields = { dueAt: `${expectedDueTimes[0]}:00Z` };
    expect(await listApprovedDueTimes(fields, 2, 'Europe/Berlin')).toEqual(expectedDueTimes);
  });

  it.each([
    ['2027-01-31T17:00', '2027-02-28T17:00', '2027-03-31T17:00'],
    ['2028-01-31T17:00', '2028-02-29T17:00', '2028-03-31T17:00'],
  ])('follow %s with %s and %s for monthly on day 31', async (...expectedDueTimes) => {
    server.clock.setTime('2027-01-01T00:00:00Z');
    const fields = { recurrence: 'monthly', dueAt: `${expectedDueTimes[0]}:00Z` };
    expect(await listApprovedDueTimes(fields, 2)).toEqual(expectedDueTimes);
  });

  it.each([
    ['daily', { weekdays: [5, 1] }, ['2027-03-05T17:00', '2027-03-08T17:00']],
    ['weekly', { weekday: 7, interval: 2 }, ['2027-03-21T17:00', '2027-04-04T17:00']],
    ['monthly', { interval: 3 }, ['2027-06-01T17:00', '2027-09-01T17:00']],
  ])('apply %s with %j', async (recurrence, recurrenceRule, expectedDueTimes) => {
    const dueTimes = await listApprovedDueTimes({ recurrence, recurrenceRule }, 2);
    expect(dueTimes.slice(1)).toEqual(expectedDueTimes);
  });

  it("default weekday from dueAt in the workspace's time zone", async () => {
    const { task } = await createTestSeries(server, { recurrence: 'weekly' }, 'Australia/Sydney');
    expect(task.recurrenceRule).toEqual({ weekday: 2, interval: 1 });
  });

  it('create the next weekly task on Monday', async () => {
    const { listDueDates } = await createTestSeries(server, {
      recurrence: 'weekly',
      dueAt: '2027-03-03T17:00:00Z',
    });
    await runSeriesJob(server, '2027-03-07T23:59:00Z');
    expect(await listDueDates()).toEqual(['03-03']);
    await runSeriesJob(server, '2027-03-08T00:00:00Z');
    expect(await listDueDates()).toEqual(['03-03', '03-10']);
  });
});
