/** A new workspace: Getting started, starter packs and CSV imports. */
import type { Preview } from '../Preview';

const VAN_ROWS = Array.from({ length: 24 }, (_, index) => `Van ${index + 1},Van,North yard,2021`);
const ASSETS_CSV = [
  'Name,Type,Location,Year',
  'Refrigerated long-wheelbase van with tail lift,Van,Overflow car park behind the workshop,2019',
  ...VAN_ROWS,
  VAN_ROWS[0],
].join('\n');

function pickCsv(preview: Preview, text: string, encoding: BufferEncoding = 'utf8') {
  return preview.pickFile('Choose a CSV file', {
    name: 'North Depot list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text, encoding),
  });
}

async function captureStarterPacks(preview: Preview) {
  await preview.pressButton('Set up job roles');
  await preview.pressButton(/^Café,/);
  await preview.pressButton('Barista');
  await preview.saveScreenshots('pack');
  await preview.pressButton('Food temperatures');
  await preview.pressButton('Dial in the espresso');
  await preview.saveScreenshots('pack-expanded');
  await preview.pressButton('Add this pack');
  await preview.pressButton('Starter packs');
  await preview.saveScreenshots('packs');
  await preview.pressButton('Back');
}

async function captureImports(preview: Preview) {
  await preview.pressButton('Add your assets');
  await preview.pressButton('Import from a CSV file');
  await preview.saveScreenshots('import');
  await pickCsv(preview, ASSETS_CSV);
  await preview.saveScreenshots('import-preview');
  await preview.pressButton('Import 25 assets');
  await preview.saveScreenshots('imported-assets');
  await preview.pressButton('Back');

  await preview.pressButton('Invite your team');
  await preview.saveScreenshots('invites');
  await preview.pressButton('Import from a CSV file');
  await pickCsv(preview, 'Name\nZoë Müller', 'latin1');
  await preview.saveScreenshots('import-refused');
  await pickCsv(preview, 'Name,Job role,Manager\nAnn Lee,Barista,\nBo Chen,Chef,\nKim Osei,,Sam');
  await preview.saveScreenshots('import-errors');
  await preview.pressButton('Back');
  await preview.pressButton('Back');
}

export default async function captureSetup(preview: Preview) {
  const session = await preview.server.createSession('+447700900456');
  await session.api.post('/workspaces', {
    name: 'North Depot',
    contactEmail: 'office@example.com',
    contactPhone: '+447700900456',
    timeZone: 'Europe/London',
  });
  await preview.openApp(session);
  await preview.page.getByText('Set up your workspace').waitFor();
  await preview.saveScreenshots('empty-tasks');
  await preview.pressButton('Set up your workspace');
  await captureStarterPacks(preview);
  await captureImports(preview);
  await preview.page.getByText('Getting started').scrollIntoViewIfNeeded();
  await preview.saveScreenshots('getting-started');
}
