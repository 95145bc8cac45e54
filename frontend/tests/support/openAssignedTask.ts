/** Opens the detail screen of a new task as its assignee, with values that its tests share. */
import { screen } from '@testing-library/react-native';

import type { CreateTaskInput } from '../../src/api';
import { assignTask, fetchTask } from './assignedTasks';
import { pressButton, pressControl } from './interactions';
import { signInAs, waitUntilOutboxEmpty } from './renderApp';
import { createTestWorkspace } from './workspace';

export const PRESSURE_ITEM = {
  label: 'Pressure',
  kind: 'number',
  required: true,
  unit: 'psi',
} as const;
export const TOO_LONG_TEXT = 'a'.repeat(10_001);
export const LENGTH_MESSAGE = 'Use 10,000 characters or fewer.';

export async function openAssignedTask(fields: Partial<CreateTaskInput> = {}) {
  const workspace = await createTestWorkspace();
  const task = await assignTask(workspace.manager, workspace.employee, fields);
  const app = await signInAs(workspace.employee);
  await pressControl('tab', /This week/);
  await pressButton(/Forklift check/);
  await screen.findByRole('button', { name: 'Start' });

  async function fetchSyncedTask() {
    await waitUntilOutboxEmpty(app);
    return fetchTask(workspace.manager, task.id);
  }
  return { ...workspace, app, task, fetchSyncedTask };
}
