/** Compares occurrences and period boundaries with PostgreSQL's own date arithmetic. */
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import {
  getInstant,
  getLocalDate,
  getPeriodStart,
  listPeriodStarts,
} from '../../src/policies/calendar.js';
import { calculateKpiDueAt } from '../../src/policies/kpis.js';
import { createCursor, createSchedule, planOccurrences } from '../../src/policies/recurrence.js';
import { startTestServer } from '../support/testServer.js';

const { db } = await startTestServer();

const SEED = 20270301;
const SQL_UNITS = { daily: 'day', weekly: 'week', monthly: 'month' };

// Santiago, Havana and Cairo change their clocks at midnight, and Lord Howe by half an hour.
const TIME_ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'America/St_Johns',
  'America/Santiago',
  'America/Havana',
  'Africa/Cairo',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
];

const periodArbitrary = fc.constantFrom('daily', 'weekly', 'monthly');
const instantArbitrary = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});
const ruleArbitrary = fc.record({
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  weekday: fc.integer({ min: 1, max: 7 }),
  dayOfMonth: fc.integer({ min: 1, max: 31 }),
  interval: fc.integer({ min: 1, max: 6 }),
});

describe('calendar arithmetic', () => {
  it.each(TIME_ZONES)('converts local times on every day of a year in %s', async (timeZone) => {
    const dates = listPeriodStarts('2027-01-01', '2027-12-31', 'daily');
    for (const time of ['00:00', '00:30', '01:45', '02:15', '03:00', '23:30']) {
      const { rows } = await sql<{ instant: Date }>`
        select (date + ${time}::time) at time zone ${timeZone} as instant
        from unnest(${dates}::date[]) as date`.execute(db);
      expect(dates.map((date) => getInstant(date, time, timeZone))).toEqual(
        rows.map((row) => row.instant),
      );
    }
  });

  it('finds the start and end of the period that contains an instant', async () => {
    const property = fc.asyncProperty(
      instantArbitrary,
      fc.constantFrom(...TIME_ZONES),
      periodArbitrary,
      async (instant, timeZone, period) => {
        const unit = SQL_UNITS[period];
        const { rows } = await sql`
        select start::date as period_start,
          (start + ${`1 ${unit}`}::interval) at time zone ${timeZone} - interval '1 ms' as due_at
        from date_trunc(${unit}, ${instant}::timestamptz at time zone ${timeZone}) as start`.execute(
          db,
        );

        const periodStart = getPeriodStart(getLocalDate(instant, timeZone), period);
        const dueAt = calculateKpiDueAt({ period, graceHours: 0 }, periodStart, timeZone);
        expect({ periodStart, dueAt }).toEqual(rows[0]);
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: 300 });
  });

  it('plans exactly the dates that match a rule', async () => {
    // A Sunday and the last day of a month, so that it ends a period of every type.
    const lastDate = '2030-03-31';
    const property = fc.asyncProperty(
      instantArbitrary,
      periodArbitrary,
      ruleArbitrary,
      async (instant, recurrence, rule) => {
        const firstDate = instant.toISOString().slice(0, 10);
        const unit = SQL_UNITS[recurrence];
        const step = `${recurrence === 'daily' ? 1 : rule.interval} ${unit}`;
        const isDueDay = {
          daily: sql`extract(isodow from day) = any(${rule.weekdays})`,
          weekly: sql`extract(isodow from day) = ${rule.weekday}`,
          monthly: sql`extract(day from day)
          = least(${rule.dayOfMonth}, extract(day from start + interval '1 month -1 day'))`,
        }[recurrence];
        const { rows } = await sql<{ dueDate: string }>`
        select day::date as due_date
        from generate_series(
          date_trunc(${unit}, ${firstDate}::timestamp) + ${step}::interval, ${lastDate}, ${step}
        ) as start, generate_series(start, start + ${`1 ${unit} -1 second`}::interval, '1 day') as day
        where ${isDueDay} order by day`.execute(db);

        const schedule = createSchedule(recurrence, rule, firstDate);
        const cursor = createCursor(schedule, firstDate, firstDate);
        const series = { ...schedule, ...cursor, pausedFrom: null, pausedUntil: null };
        const dueDates = planOccurrences(series, lastDate).occurrences.map(
          ({ dueDate }) => dueDate,
        );
        expect(dueDates.filter((date) => date <= lastDate)).toEqual(rows.map((row) => row.dueDate));
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: 100 });
  });
});
