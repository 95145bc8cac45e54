/** Random work on two phones, with dropped requests, dropped responses and kills, on the real server. */
import { setTimeout as delay } from 'node:timers/promises';

import fc from 'fast-check';

import type { Task, WorkingSetTask } from '../../src/api';
import type { OutboxOperation } from '../../src/sync/outbox/operation';
import { assignTask, fetchTask } from '../support/assignedTasks';
import { closeHeadlessApps, startHeadlessApp, type HeadlessApp } from '../support/HeadlessApp';
import { fetchEvents } from '../support/syncScenario';
import { createTestWorkspace, type TestMember } from '../support/workspace';
import { performWrite, TASK_FIELDS, WRITE_NAMES } from './randomWrites';

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  writeName: fc.constantFrom(...WRITE_NAMES),
  taskIndex: fc.nat(7),
  /** Applied to the device's next requests, in order. */
  faults: fc.array(fc.constantFrom(undefined, 'dropRequest', 'dropResponse'), { maxLength: 3 }),
  nextEvent: fc.constantFrom('none', 'synchronize', 'synchronize', 'goOffline', 'kill'),
  writeCountBeforeKill: fc.nat(4),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const KILL_DELAY_MS = 40;

/** Collects every operation that `app` stores as refused, including those later corrected. */
function recordRefusals({ device: { files } }: HeadlessApp, refusals: OutboxOperation[]) {
  const { writeText } = files;
  files.writeText = (name, text) => {
    if (name.includes('/outbox/') && JSON.parse(text).failure) refusals.push(JSON.parse(text));
    return writeText(name, text);
  };
}

async function triggerEvent(app: HeadlessApp, { nextEvent, writeCountBeforeKill }: Step) {
  if (nextEvent === 'none') return;
  app.setOnline(nextEvent !== 'goOffline');
  if (nextEvent === 'synchronize') await app.runtime.synchronize();
  if (nextEvent === 'kill') {
    app.haltAfterWrites(writeCountBeforeKill);
    await delay(KILL_DELAY_MS);
    await app.restart();
  }
}

async function expectServerState(app: HeadlessApp, member: TestMember) {
  const { data } = await member.api.get<{ items: WorkingSetTask[] }>('/tasks/working-set');
  const rows = app.listTasks();
  expect(rows).toHaveLength(data.items.length);
  for (const summary of data.items) {
    const { updatedAt, ...expectedTask } = await fetchTask(member, summary.id);
    expect(rows.find(({ id }) => id === summary.id)).toMatchObject(summary);
    expect(await app.readTask(summary.id)).toMatchObject(expectedTask);
  }
}

async function runSteps(steps: Step[]) {
  const { admin, colleague, employee, manager } = await createTestWorkspace();
  await Promise.all([0, 1].map(() => assignTask(manager, employee, TASK_FIELDS)));
  const members = [employee, manager];
  const apps = [await startHeadlessApp(employee), await startHeadlessApp(manager)];
  const refusals: OutboxOperation[] = [];
  for (const app of apps) recordRefusals(app, refusals);

  const writes = [];
  for (const [index, step] of steps.entries()) {
    const app = apps[step.deviceIndex]!;
    const faults = [...step.faults];
    app.proxy.injectFaults(() => faults.shift());
    writes.push(
      await performWrite(app, { ...step, marker: `[${index}]`, delegateId: colleague.id }),
    );
    await triggerEvent(app, step);
  }
  for (const app of apps) app.setOnline(false);
  for (const app of [...apps, ...apps]) await app.reconnect();

  const unsentOperations = apps.flatMap((app) => app.listOperations());
  const failedText = JSON.stringify([...refusals, ...unsentOperations].map(({ change }) => change));
  const { data } = await admin.api.get<{ items: Task[] }>('/tasks?limit=200');
  for (const { taskId, marker, writeName } of writes) {
    if (!data.items.some(({ id }) => id === taskId)) {
      // The history of a deleted task is gone, so only the deletion itself can be verified.
      expect(writes).toContainEqual(expect.objectContaining({ taskId, writeName: 'delete' }));
    } else if (writeName === 'delete') {
      expect(unsentOperations).toContainEqual(
        expect.objectContaining({ taskId, change: { type: 'delete', scope: 'this' } }),
      );
    } else {
      const { comments, queries } = await fetchTask(admin, taskId);
      const events = await fetchEvents(admin, taskId);
      const storedValues = [
        ...data.items.map(({ title }) => title),
        ...comments.map(({ body }) => body),
        ...queries.map(({ text }) => text),
        ...events
          .filter(({ type }) => type !== 'commented' && type !== 'query_raised')
          .flatMap(({ note, changes }) => [note, ...changes.map(({ newValue }) => newValue)]),
      ];
      const appliedCount = storedValues.filter((value) => value === marker).length;
      expect({ writeName, marker, appliedCount }).toEqual({
        writeName,
        marker,
        appliedCount: failedText.includes(marker) ? 0 : 1,
      });
    }
  }

  for (const [index, app] of apps.entries()) {
    for (const [taskId, operations] of app.runtime.outbox.getSnapshot()) {
      expect(operations[0]!.failure).not.toBeNull();
      await app.runtime.writer.discardOperations(taskId, operations);
    }
    await expectServerState(app, members[index]!);
  }
}

it('applies every operation exactly once or lists it as failed, and both phones converge', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 40 });
  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), {
    plugins: [fc.afterEach(closeHeadlessApps)],
    seed: Number(process.env.PROPERTY_SEED ?? 20270108),
    numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 6),
    endOnFailure: true,
  });
}, 600_000);
