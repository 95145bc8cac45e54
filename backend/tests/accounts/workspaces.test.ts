/** Creating a workspace and changing its settings. */
import { describe, expect, it } from 'vitest';

import { getBody, getOutcome } from '../support/requests.js';
import { signInByPhone } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();

const TYPED_DETAILS = {
  name: ' North Depot ',
  contactEmail: 'Office@Example.com',
  contactPhone: '020 7946 0000',
  region: 'GB',
  timeZone: 'Europe/London',
};
const STORED_DETAILS = {
  name: 'North Depot',
  contactEmail: 'office@example.com',
  contactPhone: '+442079460000',
  timeZone: 'Europe/London',
};

describe('POST /workspaces', () => {
  it('normalizes the details and makes the creator an Admin', async () => {
    const { api } = await signInByPhone(server);
    await api
      .post('/workspaces')
      .send({ ...TYPED_DETAILS, displayName: 'Dana' })
      .expect(201);

    expect((await api.get('/me')).body).toMatchObject({
      member: { displayName: 'Dana', appRole: 'admin' },
      workspace: STORED_DETAILS,
    });
  });

  it('creates one workspace from two concurrent requests', async () => {
    const { api } = await signInByPhone(server);
    const input = { ...TYPED_DETAILS, name: 'Twice' };
    const createWorkspace = () => getOutcome(api.post('/workspaces').send(input));

    const outcomes = await Promise.all([createWorkspace(), createWorkspace()]);

    const workspaces = server.db.selectFrom('workspaces').select('id').where('name', '=', 'Twice');
    expect(outcomes.sort()).toEqual(['201', '409 ALREADY_MEMBER']);
    expect(await workspaces.execute()).toHaveLength(1);
  });
});

describe('PATCH /workspace', () => {
  it("shows the normalized settings in another member's /me", async () => {
    const { admin, employee } = await createTestWorkspace(server);
    await admin.api
      .patch('/workspace')
      .send({ ...TYPED_DETAILS, accentColor: '#0a7f5a', workingDays: [5, 1, 1] })
      .expect(200);

    expect((await getBody(employee, '/me')).workspace).toMatchObject({
      ...STORED_DETAILS,
      accentColor: '#0A7F5A',
      workingDays: [1, 5],
    });
  });

  it('keeps both of two concurrent notifyPrefs changes, and every other field', async () => {
    const { admin } = await createTestWorkspace(server);
    const { workspace } = await getBody(admin, '/me');

    await Promise.all([
      admin.api.patch('/workspace').send({ notifyPrefs: { update: false } }),
      admin.api.patch('/workspace').send({ notifyPrefs: { mention: false } }),
    ]);

    expect((await getBody(admin, '/me')).workspace).toEqual({
      ...workspace,
      notifyPrefs: { ...workspace.notifyPrefs, update: false, mention: false },
    });
  });

  it.each([
    ['name', ' '],
    ['contactEmail', 'office'],
    ['contactPhone', '12'],
    ['accentColor', 'green'],
    ['timeZone', 'Mars/Olympus'],
    ['timeZone', '+02:00'],
    ['workingDays', []],
  ])('names the field when %s is %j', async (field, value) => {
    const { admin } = await createTestWorkspace(server);
    const { body } = await admin.api
      .patch('/workspace')
      .send({ [field]: value })
      .expect(422);

    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  it('returns 403 to a Manager', async () => {
    const { manager } = await createTestWorkspace(server);
    const request = manager.api.patch('/workspace').send({ name: 'Mine' });

    expect(await getOutcome(request)).toBe('403 FORBIDDEN');
  });
});

it('lists time zones by their current names', async () => {
  const { admin } = await createTestWorkspace(server);

  expect((await getBody(admin, '/time-zones')).items).toEqual(
    expect.arrayContaining(['UTC', 'Asia/Kolkata', 'Europe/London']),
  );
});
