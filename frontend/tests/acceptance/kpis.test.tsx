/** From a KPI task to the dashboard, the team grid and an exported report. */
import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_ACCENT_COLOR } from '../../src/styles/palette';
import { createTheme } from '../../src/styles/theme';
import { fillField, pressButton } from '../support/interactions';
import { createWorkspaceWithKpi, openKpisTab, openTeamPerformance } from '../support/kpis';
import { restartApp, signInAs, waitUntilOutboxEmpty } from '../support/renderApp';

it('shows an approved 40 of 50 as 80% on the dashboard and amber in the team grid', async () => {
  const { manager, employee } = await createWorkspaceWithKpi();
  const employeeApp = await signInAs(employee);
  await pressButton(/^Pallets moved, .*Report for today/);
  await pressButton('Start');
  await fillField(/^Pallets moved/, '40');
  await pressButton('Submit');
  await pressButton('Submit for review');
  await waitUntilOutboxEmpty(employeeApp);

  const managerApp = await signInAs(manager);
  await openTeamPerformance();
  await pressButton(/Pallets moved, Today: Awaiting review/);
  await pressButton('Open report: Pallets moved');
  await pressButton('Approve');
  await waitUntilOutboxEmpty(managerApp);

  await restartApp(managerApp);
  await openTeamPerformance();
  const cell = await screen.findByRole('button', { name: /Pallets moved, Today: 40 pallets, 80%/ });
  const { tones } = createTheme(DEFAULT_ACCENT_COLOR, 'dark');
  expect(cell).toHaveStyle({ backgroundColor: tones.warning.tint });

  await restartApp(employeeApp);
  await openKpisTab();
  expect(await screen.findByText('80%')).toBeOnTheScreen();
});

it('shares a CSV file with member, KPI, period and value columns', async () => {
  const { employee, approveValue } = await createWorkspaceWithKpi();
  await approveValue(40);
  const { today } = (await employee.api.get('/kpi-dashboard')).data;
  const { device } = await signInAs(employee);

  await openKpisTab();
  await pressButton('Export report');
  await pressButton('Export CSV');

  await waitFor(() => expect(device.sharing.shareTextFile).toHaveBeenCalled());
  expect(device.sharing.shareTextFile).toHaveBeenCalledWith({
    fileName: expect.stringMatching(/^KPI report .*\.csv$/),
    mimeType: 'text/csv',
    text:
      '\uFEFFMember,KPI,Period,Value,Unit,Target,Percent\r\n' +
      `${employee.displayName},Pallets moved,${today},40,pallets,50,80\r\n`,
  });
});
