import { describe, expect, it } from 'vitest';

import { uploadCsv } from '../support/imports.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();
const { admin: previewAdmin, manager } = await createTestWorkspace(server);

const CLEAN_CSV = 'Name,Type,Location\nVan 1,vehicle,"Yard, north"\nKühlraum,place,\n';
const EXPECTED_ROWS = [
  { name: 'Van 1', details: ['Vehicle', 'Yard, north'] },
  { name: 'Kühlraum', details: ['Place'] },
];

function previewCsv(content: string | Buffer) {
  return uploadCsv(previewAdmin, 'assets/preview', content);
}

function listAssets({ workspaceId }: TestMember) {
  return server.db
    .selectFrom('assets')
    .select(['name', 'type', 'location'])
    .where('workspaceId', '=', workspaceId)
    .orderBy('name')
    .execute();
}

function createVanCsv(rowCount: number): string {
  return ['Name,Type', ...Array.from({ length: rowCount }, (_, index) => `Van ${index},van`)].join(
    '\n',
  );
}

describe('asset import preview', () => {
  it.each([
    ['a clean file', CLEAN_CSV],
    ['semicolons', 'Name;Type;Location\nVan 1;vehicle;Yard, north\nKühlraum;place;'],
    ['tabs', 'Name\tType\tLocation\nVan 1\tvehicle\tYard, north\nKühlraum\tplace'],
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
    [
      'other header case, order and synonyms',
      'SITE,category, Asset_Name \n"Yard, north",Vans,Van 1\n,ROOM,Kühlraum',
    ],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,\n')],
    ['a title above the header', `Asset\nFleet, by site; March\n\n${CLEAN_CSV}`],
    ['a space before a quoted value', CLEAN_CSV.replace('vehicle', ' "vehicle"')],
    ['a ruled line', `${CLEAN_CSV}-----,-----`],
    ['a period after a value', CLEAN_CSV.replace('vehicle', 'Vehicle.')],
    ['a repeated header', `${CLEAN_CSV}Name,Type,Location\n`],
    [
      'pasted spacing and decomposed accents',
      CLEAN_CSV.replace('Van 1', ' Van\u00A0 1\u200B').normalize('NFD'),
    ],
  ])('reads the same rows from %s', async (_, content) => {
    expect((await previewCsv(content)).body).toMatchObject({ newRows: EXPECTED_ROWS, errors: [] });
  });

  it.each([
    ['Bus', 'Vehicle'],
    ['Forklifts', 'Machine'],
  ])('reads the type %s as %s', async (type, expectedLabel) => {
    const { body } = await previewCsv(`Name,Type\nUnit 1,${type}`);
    expect(body.newRows).toMatchObject([{ details: [expectedLabel] }]);
  });

  it('inserts nothing', async () => {
    await previewCsv(CLEAN_CSV).expect(200);
    expect(await listAssets(previewAdmin)).toEqual([]);
  });

  it('reports each invalid row with its line, counting title and empty lines', async () => {
    const lines = [
      'Fleet',
      'Name,Type',
      '',
      ',van',
      'A,',
      'B,boat',
      'C, D,van',
      `${'x'.repeat(121)},van`,
      'E,van',
      '"F,van',
    ];
    expect((await previewCsv(lines.join('\n'))).body.errors).toMatchObject([
      { line: 4, code: 'NAME_MISSING' },
      { line: 5, code: 'TYPE_MISSING' },
      { line: 6, code: 'UNKNOWN_TYPE', value: 'boat' },
      { line: 7, code: 'TOO_MANY_CELLS' },
      { line: 8, code: 'TEXT_TOO_LONG' },
      { line: 10, code: 'INVALID_QUOTES' },
    ]);
  });

  it('reports rows that differ only in an ignored column', async () => {
    expect((await previewCsv('Name,Type,VIN\nTransit,van,1\nTransit,van,2')).body).toMatchObject({
      errors: [{ line: 3, code: 'NAME_CONFLICT' }],
      ignoredColumns: ['VIN'],
    });
  });

  it('reports a column that occurs twice', async () => {
    expect((await previewCsv('Name,Type,name\nA,van,B')).body.errors).toMatchObject([
      { line: 1, code: 'DUPLICATE_COLUMN' },
    ]);
  });

  it.each([
    ['Windows-1252', 'CSV_NOT_UTF8', Buffer.from(CLEAN_CSV, 'latin1')],
    ['UTF-16', 'CSV_NOT_UTF8', Buffer.from('Name,Type\nA,van', 'utf16le')],
    ['a file without a header', 'CSV_HEADER_MISSING', 'Van 1,vehicle'],
    ['an empty file', 'CSV_HEADER_MISSING', ''],
    ['10,001 rows', 'CSV_TOO_MANY_ROWS', createVanCsv(10_001)],
    [
      'a row after 100,000 empty lines',
      'CSV_TOO_MANY_ROWS',
      `Name,Type${'\n'.repeat(100_005)}A,van`,
    ],
    ['more than 5 MB', 'PAYLOAD_TOO_LARGE', Buffer.alloc(5 * 1024 * 1024 + 1, 'a')],
  ])('refuses %s with %s', async (_, expectedCode, content) => {
    expect((await previewCsv(content)).body.error.code).toBe(expectedCode);
  });
});

describe('asset import', () => {
  it('inserts each row once when a file is imported twice concurrently', async () => {
    const { admin } = await createTestWorkspace(server);
    await Promise.all([1, 2].map(() => uploadCsv(admin, 'assets', CLEAN_CSV).expect(200)));
    expect(await listAssets(admin)).toEqual([
      { name: 'Kühlraum', type: 'place', location: '' },
      { name: 'Van 1', type: 'vehicle', location: 'Yard, north' },
    ]);
  });

  it('inserts nothing when one row is invalid', async () => {
    const { admin } = await createTestWorkspace(server);
    const response = await uploadCsv(admin, 'assets', `${CLEAN_CSV}Dinghy,boat,`).expect(422);
    expect(response.body.error.fields).toEqual({ 'file.4': 'line 4: UNKNOWN_TYPE "boat"' });
    expect(await listAssets(admin)).toEqual([]);
  });

  it('skips an asset whose location has changed, and a repeated row', async () => {
    const { admin } = await createTestWorkspace(server);
    await uploadCsv(admin, 'assets', CLEAN_CSV);
    const response = await uploadCsv(
      admin,
      'assets',
      'Name,Type,Location\nVAN 1,van,Dock\nVan 2,van,\nvan 2,van',
    );
    expect(response.body).toMatchObject({
      newRows: [{ line: 3 }],
      duplicateRows: [{ line: 2 }, { line: 4 }],
    });
  });

  it('keeps assets that share a name at different locations', async () => {
    const { admin } = await createTestWorkspace(server);
    await uploadCsv(admin, 'assets', 'Name,Type,Location\nKitchen,place,A\nKitchen,place,B');
    await uploadCsv(admin, 'assets', 'Name,Type,Location\nKitchen,place,C');
    await uploadCsv(admin, 'assets', 'Name,Type,Location\nKitchen,place,B');
    expect(await listAssets(admin)).toHaveLength(3);
  });

  it('imports 10,000 rows', async () => {
    const { admin } = await createTestWorkspace(server);
    await uploadCsv(admin, 'assets', createVanCsv(10_000)).expect(200);
    expect(await listAssets(admin)).toHaveLength(10_000);
  });

  it('returns 403 to a Manager', async () => {
    expect((await uploadCsv(manager, 'assets', CLEAN_CSV)).status).toBe(403);
  });
});
