/** Seeds the demo's recurring tasks. */
import { getInstant, shiftDate } from '../../src/policies/calendar.js';
import { createTaskSchema } from '../../src/schemas/tasks.js';
import { getCalendar } from '../../src/services/generation/workspaceCalendar.js';
import { createTask } from '../../src/services/tasks/createTask.js';
import { DEMO_ASSETS } from './assets.js';
import { COLD_ROOM_CHECKLIST, STOCK_COUNT_CHECKLIST, VAN_CHECKLIST } from './demoChecklists.js';
import { DEMO_SOPS } from './demoSops.js';
import type { DemoWorkspace } from './workspace.js';

const SERIES_AGE_HOURS = 8;

const DEMO_SERIES = [
  {
    title: 'Evening cold room check',
    creator: 'marcus',
    assignee: 'tomas',
    dueInDays: 0,
    dueTime: '21:00',
    recurrence: 'daily',
    assetId: DEMO_ASSETS.coldRoom.id,
    checklistItems: COLD_ROOM_CHECKLIST,
  },
  {
    title: 'Weekly stock count',
    creator: 'marcus',
    assignee: 'tomas',
    dueInDays: 3,
    dueTime: '15:00',
    recurrence: 'weekly',
    checklistItems: STOCK_COUNT_CHECKLIST,
  },
  {
    title: 'Van 2 morning check',
    creator: 'priya',
    assignee: 'grace',
    dueInDays: 1,
    dueTime: '06:45',
    recurrence: 'daily',
    assetId: DEMO_ASSETS.van2.id,
    sopId: DEMO_SOPS.vanCheck.id,
    checklistItems: VAN_CHECKLIST,
  },
  {
    title: 'Run the fire drill',
    creator: 'dana',
    assignee: 'marcus',
    dueInDays: 12,
    dueTime: '11:00',
    recurrence: 'monthly',
    recurrenceRule: { interval: 3 },
  },
] as const;

export async function seedSeries(demo: DemoWorkspace): Promise<void> {
  for (const { creator, assignee, dueInDays, dueTime, ...fields } of DEMO_SERIES) {
    const context = demo.getContext(creator, SERIES_AGE_HOURS);
    const { today, timeZone } = await getCalendar(
      demo.getContext(creator),
      context.caller.workspaceId,
    );
    const dueAt = getInstant(shiftDate(today, dueInDays), dueTime, timeZone).toISOString();
    await createTask(
      context,
      createTaskSchema.parse({ ...fields, dueAt, assigneeId: demo.getMemberId(assignee) }),
    );
  }
}
