/** From a new phone number to a running depot, by following Getting started. */
import { screen, waitFor } from '@testing-library/react-native';

import type { TaskSummary } from '../../src/api';
import { openAdminRow, verifyNewPhone } from '../support/accountFlows';
import { fillField, pressButton, pressControl } from '../support/interactions';
import {
  renderApp,
  restartApp,
  signInAs,
  waitUntilOutboxEmpty,
  type TestApp,
} from '../support/renderApp';
import { createTestWorkspace, generatePhone, signInThroughApi } from '../support/workspace';

const VEHICLE_COUNT = 25;
const FLEET_CSV = [
  'North Depot fleet',
  'TYPE;NAME',
  ...Array.from({ length: VEHICLE_COUNT }, (_, index) => `Vehicle;Van ${index + 1}`),
  'Place;Workshop',
].join('\r\n');

async function createWorkspace(phone: string) {
  const app = await renderApp();
  await verifyNewPhone(phone);
  await pressButton('Create workspace');
  await fillField('Workspace name', 'North Depot');
  await fillField('Contact email', 'office@example.com');
  await pressButton('Create');
  await screen.findByText('No tasks yet');
  return app;
}

async function pickCsv({ device }: TestApp, content: string | Buffer) {
  device.documents.setPickedFile('list.csv', content);
  await pressButton('Choose a CSV file');
}

async function exportInviteCode({ device }: TestApp) {
  await pressButton('Export codes as CSV');
  await waitFor(() => expect(device.sharing.shareTextFile).toHaveBeenCalled());
  return /Nia Driver,([\w-]+),/.exec(device.sharing.shareTextFile.mock.lastCall![0].text)![1]!;
}

async function scheduleDailyChecks() {
  await pressButton('Schedule a check');
  await pressButton('Start from a template');
  await pressControl('radio', 'Van walk-around check');
  await pressButton('Assignee');
  await pressControl('radio', 'Nia Driver');
  await pressButton('Asset');
  await fillField('Search', 'vehicle');
  await pressButton('Select all');
  await pressButton('Done');
  await pressButton(`Save ${VEHICLE_COUNT} tasks`);
}

async function submitVanCheck() {
  await pressButton(/Van walk-around check/);
  await pressControl('checkbox', 'Mirrors and windscreen are clean');
  await pressControl('radio', 'Pass: Lights and indicators');
  await pressControl('radio', 'Pass: Tyres and wheels');
  await pressControl('radio', 'Pass: Brakes and steering');
  await fillField(/^Odometer/, '48215');
  await pressButton('Take photo: Photo of the van');
  await pressButton('Submit');
  await pressButton('Submit for review');
}

it('takes a new phone number to a depot with 25 daily checks and an approved task', async () => {
  const phone = generatePhone();
  const adminApp = await createWorkspace(phone);
  await pressButton('Set up your workspace');
  await screen.findByText('0 of 5 done');

  await pressButton('Set up job roles');
  await pressButton(/^Depot,/);
  await pressButton('Add this pack');

  await pressButton('Add your assets');
  await pressButton('Import from a CSV file');
  await pickCsv(adminApp, FLEET_CSV);
  await pressButton('Import 26 assets');
  await screen.findByRole('button', { name: 'Print labels' });
  await pressButton('Back');

  await pressButton('Invite your team');
  await pressButton('Import from a CSV file');
  await pickCsv(adminApp, 'Name,Job role\nNia Driver,Delivery driver');
  await pressButton('Import 1 invite');
  const code = await exportInviteCode(adminApp);
  await pressButton('Back');
  await screen.findByText('3 of 5 done');

  const employeeApp = await renderApp();
  await verifyNewPhone(generatePhone());
  await fillField('Invite code', code);
  await pressButton('Join');
  await screen.findByRole('button', { name: 'Open menu' });

  await restartApp(adminApp);
  await pressButton('Set up your workspace');
  await scheduleDailyChecks();
  await waitUntilOutboxEmpty(adminApp);
  await screen.findByText('4 of 5 done');

  await restartApp(employeeApp);
  await pressControl('tab', 'Recurring');
  await submitVanCheck();
  await waitUntilOutboxEmpty(employeeApp);

  await restartApp(adminApp);
  await openAdminRow('Approve the first task');
  await pressButton(/^Van walk-around check/);
  await screen.findByRole('button', { name: 'Return' });
  await pressButton('Approve');
  await screen.findByText('Nothing to review');
  await waitUntilOutboxEmpty(adminApp);
  await pressButton('Back');
  await screen.findByRole('button', { name: 'Starter packs' });
  await waitFor(() => expect(screen.queryByText('Getting started')).not.toBeOnTheScreen());

  const { api } = await signInThroughApi(phone);
  const tasks: TaskSummary[] = (await api.get('/tasks?limit=200')).data.items;
  const checks = tasks.filter(
    (task) => task.title === 'Van walk-around check' && task.recurrence === 'daily',
  );
  expect(new Set(checks.map((task) => task.assetId)).size).toBe(VEHICLE_COUNT);
  expect(new Set(checks.map((task) => task.seriesId)).size).toBe(VEHICLE_COUNT);
  expect(checks.filter((task) => task.status === 'approved')).toHaveLength(1);
}, 180_000);

it('explains each refused file, imports the corrected one, and makes a task for each asset', async () => {
  const { admin } = await createTestWorkspace();
  const app = await signInAs(admin);
  await openAdminRow('Assets');
  await pressButton('Import assets');

  await pickCsv(app, Buffer.alloc(5 * 1024 * 1024 + 1));
  await screen.findByText('This file is over 5 MB');
  await pickCsv(app, Buffer.from('Name,Type\nKühlraum,place', 'latin1'));
  await screen.findByText(/Save As, then “CSV UTF-8”/);
  await pickCsv(app, 'Name\nVan 1');
  await screen.findByText(/column names with Name and Type/);
  await pickCsv(app, 'Name,Type\nVan 1,van\nVan 2,boat');
  await screen.findByText('Line 3');
  expect(screen.getByText(/“boat” is not a type/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import 1 asset' })).toBeNull();
  await pickCsv(app, 'Name,Type\nVan 1,van\nVan 2,van');
  await pressButton('Import 2 assets');
  await screen.findByRole('button', { name: /^Van 2/ });

  await restartApp(app);
  await pressButton('New task');
  await fillField('Title', 'Fit winter tyres');
  await pressButton('Asset');
  await pressControl('checkbox', 'Van 1');
  await pressControl('checkbox', 'Van 2');
  await pressButton('Done');
  await pressButton('Save 2 tasks');
  await screen.findByText('2 tasks created');
  await waitUntilOutboxEmpty(app);

  const tasks: TaskSummary[] = (await admin.api.get('/tasks')).data.items;
  expect(tasks).toMatchObject([{ recurrence: 'none' }, { recurrence: 'none' }]);
  expect(new Set(tasks.map((task) => task.assetId)).size).toBe(2);
});
