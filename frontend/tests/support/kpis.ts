/** Sets up a KPI and its values through the API. */
import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton } from './interactions';
import { createTestWorkspace } from './workspace';

/** `employee` has the job role Picker, which has no KPI yet. */
export async function createWorkspaceWithJobRole() {
  const workspace = await createTestWorkspace();
  const { admin, employee } = workspace;
  const { data: jobRole } = await admin.api.post('/job-roles', { name: 'Picker' });
  await admin.api.patch(`/members/${employee.id}`, { jobRoleId: jobRole.id });
  return { ...workspace, jobRole };
}

/** `employee` has the daily KPI "Pallets moved", with target 50. */
export async function createWorkspaceWithKpi() {
  const workspace = await createWorkspaceWithJobRole();
  const { admin, manager, employee, jobRole } = workspace;
  await admin.api.post('/kpis', {
    jobRoleId: jobRole.id,
    name: 'Pallets moved',
    unit: 'pallets',
    target: 50,
    period: 'daily',
  });

  async function approveValue(numberValue: number) {
    const taskPath = `/tasks/${(await employee.api.get('/tasks')).data.items[0].id}`;
    const { data: task } = await employee.api.get(taskPath);
    await employee.api.patch(`${taskPath}/checklist-items/${task.checklistItems[0].id}`, {
      numberValue,
    });
    await employee.api.post(`${taskPath}/submit`, {});
    await manager.api.post(`${taskPath}/approve`, {});
  }
  return { ...workspace, approveValue };
}

/** Finds the tab by label, because its role is `button` on iOS and `tab` on Android. */
export async function openKpisTab() {
  await fireEventAsync.press(await screen.findByLabelText('KPIs'));
}

export async function openTeamPerformance() {
  await openKpisTab();
  await pressButton('Open team performance');
}
