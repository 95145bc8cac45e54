/** Search: how words match, which records are found, and who may find them. */
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { RECENT_ROW_COUNT } from '../../src/services/search/matchingRows.js';
import { MAX_SORTED_TASK_COUNT } from '../../src/services/search/searchTasks.js';
import { createTestAsset } from '../support/assets.js';
import { createTestSop, saveTestSop } from '../support/content.js';
import { createTestKpi, listKpiTasks, runKpiJob } from '../support/kpis.js';
import { createTestSeries, runSeriesJob } from '../support/series.js';
import { createTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

const NO_MATCHES = { items: [], hasMore: false };

async function searchAs(member: TestMember, text: string, query: object = {}) {
  return (
    await member.api
      .get('/search')
      .query({ text, ...query })
      .expect(200)
  ).body;
}

function getIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}

async function findTaskIds(member: TestMember, text: string) {
  return getIds((await searchAs(member, text)).tasks.items);
}

async function listTaskIds(member: TestMember, text: string) {
  return getIds((await member.api.get('/tasks').query({ text }).expect(200)).body.items);
}

async function postComment(author: TestMember, taskId: string, body: string) {
  server.clock.advanceTime(1000);
  return (await author.api.post(`/tasks/${taskId}/comments`).send({ body }).expect(201)).body;
}

async function createPlaybookPage(admin: TestMember, title: string, bodyHtml: string) {
  const input = { section: 'Safety', title, bodyHtml };
  return (await admin.api.post('/playbook-pages').send(input).expect(201)).body;
}

describe('word matching', () => {
  it.each([
    ['Forklift brake check', 'CHE fork'],
    ['Nettoyer le café', 'cafe'],
    ['Nettoyer le cafe', 'CAFE\u0301'],
    ["Vérifier l'huile", 'l’huile'],
    ['Straße fegen', 'strasse'],
    ['Łódź depot', 'lodz'],
    ['İzmir kapı', 'izmir kapi'],
    ['Проверить ёмкость', 'ПРОВ емк'],
    ['Οδοσήμανση', 'ΟΔΟΣ'],
    ['فحص الرافعة', 'الراف'],
    ['गाड़ी की जाँच', 'जाँ'],
    ['지게차 점검', '점'],
    ['每日检查叉车', '叉车'],
    ['Van AB-123 (rear)', 'ab 12 "rear"'],
    ['Drill🔥today', '🔥'],
    ['Check the door', "the & !door:* | \\ '"],
    ['Donaudampfschifffahrtsgesellschaft', 'donaudampfschifffahrtsgesell'],
  ])('finds the title %j with the text %j on both routes', async (title, text) => {
    const { employee } = await createTestWorkspace(server);
    const task = await createTestTask(employee, { title });
    await createTestTask(employee, { title: 'Unrelated' });

    expect(await findTaskIds(employee, text)).toEqual([task.id]);
    expect(await listTaskIds(employee, text)).toEqual([task.id]);
  });

  it.each(['lift', 'forklift door', '%', "'\\:*&|!()<->"])('finds nothing for %j', async (text) => {
    const { employee } = await createTestWorkspace(server);
    await createTestTask(employee, { title: 'Forklift check' });

    expect(await findTaskIds(employee, text)).toEqual([]);
    expect(await listTaskIds(employee, text)).toEqual([]);
  });
});

describe('tasks and comments', () => {
  it('returns the part of a long description that contains the match', async () => {
    const { employee } = await createTestWorkspace(server);
    const filler = 'Walk around it. '.repeat(30);
    await createTestTask(employee, { description: `Start.\n${filler}Top up the Öl. ${filler}` });

    const [{ excerpt }] = (await searchAs(employee, 'ol forklift')).tasks.items;
    expect(excerpt).toMatch(/^….{0,30}Top up the Öl\..{100,150}…$/);
  });

  it('follows an edit and a deletion', async () => {
    const { employee } = await createTestWorkspace(server);
    const task = await createTestTask(employee, { title: 'Paint the fence' });

    await employee.api.patch(`/tasks/${task.id}`).send({ title: 'Paint the gate' }).expect(200);
    expect(await findTaskIds(employee, 'fence')).toEqual([]);
    expect(await findTaskIds(employee, 'gate')).toEqual([task.id]);

    await employee.api.delete(`/tasks/${task.id}`).expect(204);
    expect(await findTaskIds(employee, 'gate')).toEqual([]);
  });

  it('lists the newest comments up to limit, for the requested kind only', async () => {
    const { employee } = await createTestWorkspace(server);
    const task = await createTestTask(employee, { title: 'Brake test' });
    for (const body of ['Brake 1', 'Brake 2', 'Brake 3'])
      await postComment(employee, task.id, body);

    expect(await searchAs(employee, 'brake', { kind: 'comments', limit: 2 })).toMatchObject({
      tasks: NO_MATCHES,
      comments: {
        items: [
          { excerpt: 'Brake 3', taskId: task.id, taskTitle: 'Brake test' },
          { excerpt: 'Brake 2' },
        ],
        hasMore: true,
      },
    });
  });

  it('finds a rare word that is older than the recent rows, and a common word', async () => {
    const { workspaceId, employee } = await createTestWorkspace(server);
    const task = await createTestTask(employee, { title: 'Replace the gasket' });
    const comment = await postComment(employee, task.id, 'Gasket ordered');
    await sql`
      with new_tasks as (
        insert into tasks (workspace_id, title, creator_id, assignee_id, due_at, created_at, updated_at)
        select ${workspaceId}, 'Sweep', ${employee.id}, ${employee.id}, day, day, day
        from generate_series(0, ${Math.max(RECENT_ROW_COUNT, MAX_SORTED_TASK_COUNT)}),
          cast('2028-01-01' as timestamptz) as day
        returning *
      )
      insert into comments (workspace_id, task_id, id, task_version, author_id, body, created_at)
      select workspace_id, id, id, 1, creator_id, 'Swept', created_at from new_tasks
    `.execute(server.db);

    expect(await searchAs(employee, 'gasket')).toMatchObject({
      tasks: { items: [{ id: task.id }] },
      comments: { items: [{ id: comment.id }] },
    });
    expect(await findTaskIds(employee, 'sweep gasket')).toEqual([]);
    expect((await searchAs(employee, 'sweep')).tasks.hasMore).toBe(true);
    const listedIds = await listTaskIds(employee, 'sweep');
    expect(listedIds).toHaveLength(50);
    expect(listedIds).not.toContain(task.id);
  });

  it('shows a private task and its comments only to those who may open it', async () => {
    const { admin, manager, otherManager, employee, colleague } = await createTestWorkspace(server);
    const task = await createTestTask(employee, { title: 'Appraisal', isPrivate: true });
    await postComment(employee, task.id, 'Appraisal notes');

    for (const member of [admin, manager, employee]) {
      expect(await searchAs(member, 'apprais')).toMatchObject({
        tasks: { items: [{ id: task.id }] },
        comments: { items: [{ taskId: task.id }] },
      });
    }
    for (const member of [otherManager, colleague]) {
      const expectedResults = { tasks: NO_MATCHES, comments: NO_MATCHES };
      expect(await searchAs(member, 'apprais')).toMatchObject(expectedResults);
    }
  });

  it('shows a private task to its follower after an edit, and not after unfollowing', async () => {
    const { employee, colleague } = await createTestWorkspace(server);
    const task = await createTestTask(employee, { isPrivate: true, followerIds: [colleague.id] });
    expect(await findTaskIds(colleague, 'forklift')).toEqual([task.id]);

    await employee.api.patch(`/tasks/${task.id}`).send({ title: 'Forklift repair' }).expect(200);
    expect(await findTaskIds(colleague, 'forklift')).toEqual([task.id]);

    await employee.api.delete(`/tasks/${task.id}/followers/${colleague.id}`).expect(200);
    expect(await findTaskIds(colleague, 'forklift')).toEqual([]);
  });
});

describe('SOPs, playbook pages and assets', () => {
  it('finds an SOP by the title and steps of its current version, until it is deleted', async () => {
    const { admin, employee } = await createTestWorkspace(server);
    const sop = await createTestSop(admin);
    expect((await searchAs(employee, 'van light')).sops.items).toEqual([
      { id: sop.id, title: 'Van check', excerpt: 'Lights' },
    ]);

    await saveTestSop(admin, sop, { steps: [{ text: 'Mirrors' }] }).expect(200);
    expect((await searchAs(employee, 'light')).sops).toEqual(NO_MATCHES);
    expect((await searchAs(employee, 'mirror')).sops.items).toHaveLength(1);

    await admin.api.delete(`/sops/${sop.id}`).expect(204);
    expect((await searchAs(employee, 'mirror')).sops).toEqual(NO_MATCHES);
  });

  it('searches the text of playbook pages without markup, title matches first', async () => {
    const { admin, employee } = await createTestWorkspace(server);
    await createPlaybookPage(admin, 'Work gloves', '<p>Sizes</p>');
    const bodyHtml = '<h2>Kit</h2><p><strong>Glo</strong>ves&nbsp;&amp; boots</p>';
    await createPlaybookPage(admin, 'Clothing', bodyHtml);

    expect((await searchAs(employee, 'gloves')).playbookPages.items).toMatchObject([
      { title: 'Work gloves', section: 'Safety', excerpt: null },
      { title: 'Clothing', excerpt: 'Gloves & boots' },
    ]);
    expect((await searchAs(employee, 'strong')).playbookPages).toEqual(NO_MATCHES);
  });

  it('saves and finds a page with more distinct words than a tsvector holds', async () => {
    const { admin } = await createTestWorkspace(server);
    const words = Array.from({ length: 100_000 }, (_, index) => index.toString(36));
    await createPlaybookPage(admin, 'Catalogue', words.join(' '));

    expect((await searchAs(admin, 'catalogue')).playbookPages.items).toHaveLength(1);
  });

  it('finds an asset by its name typed without separators', async () => {
    const { admin, employee } = await createTestWorkspace(server);
    const asset = await createTestAsset(admin, { name: 'AB-12 CDE' });

    expect(getIds((await searchAs(employee, 'ab12c')).assets.items)).toEqual([asset.id]);
  });

  it('finds an asset by name and location, until it is archived', async () => {
    const { admin, employee } = await createTestWorkspace(server);
    const asset = await createTestAsset(admin, { location: 'North yard' });
    expect(getIds((await searchAs(employee, 'yard van')).assets.items)).toEqual([asset.id]);

    await admin.api.patch(`/assets/${asset.id}`).send({ isArchived: true }).expect(200);
    expect((await searchAs(employee, 'yard van')).assets).toEqual(NO_MATCHES);
  });
});

it('finds no record of another workspace', async () => {
  const { admin } = await createTestWorkspace(server);
  await postComment(admin, (await createTestTask(admin, { title: 'Van wash' })).id, 'Van is wet');
  await createTestSop(admin);
  await createTestAsset(admin);
  await createPlaybookPage(admin, 'Van rules', '');

  const results = await searchAs((await createTestWorkspace(server)).admin, 'van');
  expect(Object.values(results)).toEqual(Array(5).fill(NO_MATCHES));
});

describe('recurring tasks', () => {
  it('returns the latest task of a series, while the task list returns each', async () => {
    const { employee, listTasks } = await createTestSeries(server);
    await runSeriesJob(server, '2027-03-03T09:00:00Z');
    const taskIds = getIds(await listTasks());

    expect(taskIds).toHaveLength(3);
    expect(await findTaskIds(employee, 'forklift')).toEqual(taskIds.slice(-1));
    expect(await listTaskIds(employee, 'forklift')).toEqual(taskIds);
  });

  it('returns the latest KPI task per member that the caller may see', async () => {
    const { admin, manager, otherManager, employee } = await createTestKpi(server);
    const [followedTask] = await listKpiTasks(employee);
    await admin.api.put(`/tasks/${followedTask.id}/followers/${otherManager.id}`).expect(200);
    await runKpiJob(server, '2027-03-02T09:00:00Z');
    const [latestTask] = await listKpiTasks(employee);

    expect(await findTaskIds(employee, 'pallets')).toEqual([latestTask.id]);
    expect(await findTaskIds(manager, 'pallets')).toHaveLength(2);
    expect(await findTaskIds(otherManager, 'pallets')).toEqual([followedTask.id]);
  });
});
