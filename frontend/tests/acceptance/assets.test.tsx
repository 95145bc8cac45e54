/** Assets, their labels and the QR scanner, through the whole app against the real server. */
import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { createFakeDevice } from '../support/device/fakeDevice';
import { fillField, openMenuItem, pressButton, pressControl } from '../support/interactions';
import { restartApp, setOnline, signInAs } from '../support/renderApp';
import { createTestWorkspace } from '../support/workspace';

async function createWorkspaceWithVan() {
  const workspace = await createTestWorkspace();
  const { data: van } = await workspace.admin.api.post('/assets', {
    name: 'Van 3',
    type: 'vehicle',
    location: 'North yard',
  });
  return { ...workspace, van };
}

it('opens a new asset with its open tasks when its generated QR code is scanned', async () => {
  const { admin, employee, colleague } = await createTestWorkspace();
  await signInAs(admin);
  await openMenuItem('Assets');
  await pressButton('New asset');
  await fillField('Name', 'Van 3');
  await pressButton('Save asset');
  await screen.findByLabelText('QR code of Van 3');
  const displayedCode: string = screen.UNSAFE_getByType(QRCode).props.value;
  const [van] = (await admin.api.get('/assets')).data.items;
  await colleague.api.post('/tasks', {
    title: 'Replace wiper',
    dueAt: new Date(),
    assetId: van.id,
  });

  const app = await signInAs(employee);
  await pressButton('Scan QR code');
  await app.device.scanner.scanCode(displayedCode);

  expect(await screen.findByRole('header', { name: 'Van 3' })).toBeOnTheScreen();
  expect(await screen.findByText('Replace wiper')).toBeOnTheScreen();
});

it('creates one asset, with the latest values, when the first response is lost', async () => {
  const { admin } = await createTestWorkspace();
  const { proxy } = await signInAs(admin);
  await openMenuItem('Assets');
  await pressButton('New asset');
  await fillField('Name', 'Van 3');
  const faults: 'dropResponse'[] = ['dropResponse'];
  proxy.injectFaults(({ method, path }) =>
    method === 'POST' && path === '/assets' ? faults.pop() : undefined,
  );
  await pressButton('Save asset');
  await screen.findByText(/No connection/);

  await fillField('Name', 'Van 4');
  await pressButton('Save asset');

  await screen.findByText('Asset saved');
  expect((await admin.api.get('/assets')).data.items).toMatchObject([{ name: 'Van 4' }]);
});

it('explains a denied camera permission and offers manual asset search', async () => {
  const { employee } = await createWorkspaceWithVan();
  const device = createFakeDevice();
  device.scanner.setPermission('denied');
  await signInAs(employee, device);

  await pressButton('Scan QR code');
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  await pressButton('Search for an asset');
  await fillField('Search assets', 'van');
  await pressButton(/Van 3/);

  expect(await screen.findByText('New task for this asset')).toBeOnTheScreen();
});

it('shows "Unknown asset" for the QR code of another workspace', async () => {
  const { van } = await createWorkspaceWithVan();
  const { employee } = await createTestWorkspace();
  const app = await signInAs(employee);

  await pressButton('Scan QR code');
  await app.device.scanner.scanCode(van.qrCode);

  expect(await screen.findByText('Unknown asset')).toBeOnTheScreen();
});

it('resolves a QR code from the cache after an offline restart', async () => {
  const { employee, van } = await createWorkspaceWithVan();
  const app = await signInAs(employee);
  await openMenuItem('Assets');
  await screen.findByText('Van 3');
  setOnline(app, false);
  await restartApp(app);

  await pressButton('Scan QR code');
  await app.device.scanner.scanCode(van.qrCode);

  expect(await screen.findByText('Vehicle · North yard')).toBeOnTheScreen();
});

it('shares a label sheet that holds only the chosen assets, with their names escaped', async () => {
  const { admin } = await createWorkspaceWithVan();
  await admin.api.post('/assets', { name: 'Bay <A>', type: 'place' });
  const { device } = await signInAs(admin);
  await openMenuItem('Assets');

  await pressButton('Print labels');
  await pressButton('Assets');
  await pressControl('checkbox', /Bay <A>/);
  await pressButton(/^Done/);
  await pressButton('Print 1 label');

  await waitFor(() => expect(device.sharing.sharePdf).toHaveBeenCalled());
  const html = device.sharing.sharePdf.mock.lastCall?.[0].html;
  expect(html).toContain('Bay &lt;A&gt;');
  expect(html).not.toContain('Van 3');
});

it('turns the torch of the scanner on', async () => {
  await signInAs((await createTestWorkspace()).employee);
  await pressButton('Scan QR code');

  await pressButton('Turn torch on');

  expect(screen.getByTestId('scanner-torch-on')).toBeOnTheScreen();
});

it('keeps the tasks of an archived asset, and offers no new task for it', async () => {
  const { admin, employee, van } = await createWorkspaceWithVan();
  await employee.api.post('/tasks', { title: 'Replace wiper', dueAt: new Date(), assetId: van.id });
  await signInAs(admin);
  await openMenuItem('Assets');
  await pressButton(/Van 3/);
  await pressButton('Edit asset');

  await pressButton('Archive asset');

  expect(await screen.findByText(/This asset is archived/)).toBeOnTheScreen();
  expect(screen.getByText('Replace wiper')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New task for this asset' })).not.toBeOnTheScreen();
});
