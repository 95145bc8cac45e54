/** Recurring tasks, the KPI editor, dashboards, team performance and the PDF report. */
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { formatIsoDate } from '../../src/utils/formatters';
import { assignTask, fetchTask } from '../support/assignedTasks';
import { fillField, openMenuItem, pressButton, pressControl } from '../support/interactions';
import {
  createWorkspaceWithJobRole,
  createWorkspaceWithKpi,
  openKpisTab,
  openTeamPerformance,
} from '../support/kpis';
import { restartApp, setOnline, signInAs, waitUntilOutboxEmpty } from '../support/renderApp';
import { createTestWorkspace, type TestMember } from '../support/workspace';

describe('a recurring task', () => {
  async function openDailyTask(fields: { dueAt?: string } = {}) {
    const { employee } = await createTestWorkspace();
    const task = await assignTask(employee, employee, { recurrence: 'daily', ...fields });
    const app = await signInAs(employee);
    await pressControl('tab', 'Recurring');
    await pressButton(/^Forklift check/);
    const fetchSeries = async () => (await employee.api.get(`/task-series/${task.seriesId!}`)).data;
    return { app, employee, task, fetchSeries };
  }

  it('is listed on the Recurring tab with its rule once it is created', async () => {
    const app = await signInAs((await createTestWorkspace()).employee);
    await pressButton('New task');
    await fillField('Title', 'Fridge check');
    await pressControl('radio', 'Daily');
    await pressControl('checkbox', 'Saturday');
    await pressControl('checkbox', 'Sunday');
    await pressButton('Save task');
    await waitUntilOutboxEmpty(app);

    await pressButton('Back');
    await pressControl('tab', 'Recurring');

    expect(
      await screen.findByRole('button', { name: /^Fridge check, .*Monday to Friday/ }),
    ).toBeOnTheScreen();
  });

  it('is edited from the Recurring tab after "This task" is deleted', async () => {
    const { app, employee } = await openDailyTask();
    app.device.dialogs.chooseOption.mockResolvedValueOnce('this');
    await pressButton('More actions');
    await pressButton('Delete');

    await pressButton(/^Forklift check, Next due/);
    expect(screen.queryByText('No tasks yet')).not.toBeOnTheScreen();
    await pressButton('Edit future tasks');
    await fillField('Title', 'Reach truck check');
    await pressButton('Save');

    await screen.findByRole('button', { name: /^Reach truck check, Next due/ });
    expect((await employee.api.get('/tasks')).data.items).toEqual([]);
  });

  it('is paused for a week by default, and resumed from the Recurring tab', async () => {
    const { fetchSeries } = await openDailyTask();

    await pressButton(/Pause or stop repeating/);
    await pressButton('Pause');
    await pressButton(/^Forklift check, Paused/);
    expect((await fetchSeries()).pause).toEqual({
      from: formatIsoDate(addDays(new Date(), 1)),
      until: formatIsoDate(addDays(new Date(), 7)),
    });

    await pressButton('Resume now');
    await screen.findByText('Resumed');
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /Paused/ })).not.toBeOnTheScreen(),
    );
    expect((await fetchSeries()).pause).toBeNull();
  });

  it('leaves the Recurring tab and stays in Today after it stops repeating', async () => {
    const { fetchSeries } = await openDailyTask();

    await pressButton(/Pause or stop repeating/);
    await pressButton('Stop repeating');
    await screen.findByText('Stopped repeating');
    await pressButton('Back');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /^Forklift check/ })).not.toBeOnTheScreen(),
    );
    await pressControl('tab', 'Today');
    await screen.findByRole('button', { name: /^Forklift check/ });
    expect((await fetchSeries()).stoppedAt).toEqual(expect.any(String));
  });

  it('starts before its day once the member confirms', async () => {
    const { app, employee, task } = await openDailyTask({
      dueAt: addDays(new Date(), 1).toISOString(),
    });

    await pressButton('Start');
    await waitUntilOutboxEmpty(app);

    expect(app.device.dialogs.confirm.mock.calls).toMatchObject([
      [{ title: 'This one is for tomorrow. Start anyway?' }],
    ]);
    expect((await fetchTask(employee, task.id)).status).toBe('in_progress');
  });
});

describe('the KPI editor', () => {
  async function openKpiList(admin: TestMember) {
    await signInAs(admin);
    await openMenuItem('Admin area');
    await pressButton('KPIs');
  }

  it('refuses a target of 0 until lower is better, then creates the KPI and its task', async () => {
    const { admin, employee } = await createWorkspaceWithJobRole();
    await openKpiList(admin);
    await pressButton('Create a KPI');
    await fillField('Name', 'Accidents');
    await pressButton('Job role');
    await pressControl('radio', /^Picker/);
    await fillField('Target', '0');
    await pressControl('radio', 'Weekly');

    await pressButton('Save KPI');
    await screen.findByText(/above 0/);
    await pressControl('radio', 'Lower is better');
    await pressButton('Save KPI');

    await screen.findByRole('button', { name: 'Accidents, Weekly · Target 0' });
    expect((await employee.api.get('/tasks')).data.items).toMatchObject([
      { title: 'Accidents', recurrence: 'weekly' },
    ]);
  });

  it('changes the target without changing an approved value', async () => {
    const { admin, employee, approveValue } = await createWorkspaceWithKpi();
    await approveValue(40);
    await openKpiList(admin);

    await pressButton(/^Pallets moved/);
    await fillField('Target', '62,5');
    await pressButton('Save KPI');

    await screen.findByText('Daily · Target 62.5 pallets');
    const { cards } = (await employee.api.get('/kpi-dashboard')).data;
    expect(cards[0].current.result).toMatchObject({ target: 50, percent: 80 });
  });

  it('lists an archived KPI apart and keeps its values in reports', async () => {
    const { admin, employee, approveValue } = await createWorkspaceWithKpi();
    await approveValue(40);
    await openKpiList(admin);

    await pressButton(/^Pallets moved/);
    await pressButton('Archive KPI');

    await screen.findByRole('header', { name: 'Archived' });
    expect((await employee.api.get('/kpi-report')).data).toContain(',40,pallets,50,80');
  });
});

describe('the dashboard', () => {
  async function openDashboard() {
    const { employee, approveValue } = await createWorkspaceWithKpi();
    await approveValue(40);
    const app = await signInAs(employee);
    await openKpisTab();
    await screen.findByText('80%');
    return app;
  }

  it('shows the period that the picker selects, and no 0 for a missing value', async () => {
    await openDashboard();

    await pressButton('Period: Latest');
    await pressControl('radio', 'Yesterday');
    await screen.findByText('No report');
    expect(screen.queryByText(/^\d+%$/)).toBeNull();

    await pressButton('Next day');
    await screen.findByText('80%');
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  it('lets a screen reader step through the periods of a chart', async () => {
    await openDashboard();
    const chart = screen.getByRole('adjustable', { name: 'Pallets moved chart, 12 periods' });
    expect(chart).toHaveAccessibilityValue({ text: 'Today: 40 pallets, 80%, Near target' });

    await fireEventAsync(chart, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(chart).toHaveAccessibilityValue({ text: 'Yesterday: No report' });
  });

  it('opens from the cache after a restart without a connection', async () => {
    const app = await openDashboard();
    setOnline(app, false);

    await restartApp(app);
    await openKpisTab();

    expect(await screen.findByText('80%')).toBeOnTheScreen();
  });

  it("does not show another period's value for a period that is not cached", async () => {
    setOnline(await openDashboard(), false);

    await pressButton('Previous day');

    await screen.findByText('This needs a connection');
    expect(screen.queryByText('80%')).toBeNull();
  });
});

describe('team performance', () => {
  async function openTeamGrid() {
    const workspace = await createWorkspaceWithKpi();
    await workspace.approveValue(40);
    const app = await signInAs(workspace.manager);
    await openTeamPerformance();
    return { ...workspace, app };
  }

  it("opens a member's dashboard from their cell", async () => {
    const { employee } = await openTeamGrid();

    await pressButton(/^Eve Employee, Pallets moved/);

    await screen.findByRole('header', { name: employee.displayName });
    expect(await screen.findByText('40 pallets')).toBeOnTheScreen();
  });

  it('shows a correction, which needs a reason, on the dashboard and in the grid', async () => {
    await openTeamGrid();
    await pressButton(/^Eve Employee, Pallets moved/);
    await pressButton('Correct value: Pallets moved');

    await fillField(/^New value/, '55');
    await pressButton('Save correction');
    await screen.findByText('Say why the value is changing.');
    await fillField('Reason', 'Bay 4 was not counted');
    await pressButton('Save correction');

    await screen.findByText('Today · Corrected');
    await pressButton('Back');
    expect(
      await screen.findByRole('button', { name: /55 pallets, 110%, On target/ }),
    ).toBeOnTheScreen();
  });

  it("shares a PDF with the team's charts", async () => {
    const { app, employee } = await openTeamGrid();

    await pressButton('Export report');
    await pressButton('Export PDF');

    await waitFor(() => expect(app.device.sharing.sharePdf).toHaveBeenCalled());
    const [{ fileName, html }] = app.device.sharing.sharePdf.mock.lastCall!;
    expect(fileName).toMatch(/^KPI report .*\.pdf$/);
    for (const expectedText of [employee.displayName, 'Pallets moved', '<svg', '80%']) {
      expect(html).toContain(expectedText);
    }
  });
});

it('names the period of a report whose KPI is archived', async () => {
  const { admin, employee } = await createWorkspaceWithKpi();
  const [task] = (await employee.api.get('/tasks')).data.items;
  await employee.api.post(`/tasks/${task.id}/start`, {});
  await admin.api.patch(`/kpis/${task.kpiId}`, { isArchived: true });

  await signInAs(employee);

  expect(await screen.findByText('Report for today')).toBeOnTheScreen();
});
