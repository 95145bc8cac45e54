/** Seeds two upcoming absences. */
import { getLocalDate, shiftDate } from '../../src/policies/calendar.js';
import { createAbsence } from '../../src/services/absences/absences.js';
import type { DemoWorkspace } from './workspace.js';

const DEMO_ABSENCES = [
  { member: 'aisha', cover: 'ben', startDayOffset: 7, endDayOffset: 13 },
  { member: 'grace', cover: 'omar', startDayOffset: 10, endDayOffset: 11 },
] as const;

export async function seedAbsences(demo: DemoWorkspace): Promise<void> {
  const today = getLocalDate(demo.now, 'UTC');
  for (const { member, cover, startDayOffset, endDayOffset } of DEMO_ABSENCES) {
    await createAbsence(demo.getContext(member), {
      coverId: demo.getMemberId(cover),
      startDate: shiftDate(today, startDayOffset),
      endDate: shiftDate(today, endDayOffset),
    });
  }
}
