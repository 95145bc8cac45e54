/** The Search screen, against the real server. */
import { screen } from '@testing-library/react-native';
import { endOfDay } from 'date-fns/endOfDay';

import { createTestSop } from '../support/content';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { setOnline, signInAs } from '../support/renderApp';
import { createTestWorkspace } from '../support/workspace';

function enterSearchText(text: string) {
  return fillField('Search your workspace', text);
}

/** Opens Search as the Admin of a workspace in which one record of each kind contains "tyres". */
async function openSearch() {
  const { admin } = await createTestWorkspace();
  const { api } = admin;
  const { data: task } = await api.post('/tasks', {
    title: 'Order tyres',
    description: 'Call the supplier',
    dueAt: endOfDay(new Date()),
  });
  await api.post(`/tasks/${task.id}/comments`, { body: 'Tyres for the Citroën too' });
  await createTestSop(admin);
  await api.post('/assets', { name: 'Tyres store', type: 'place' });
  await api.post('/playbook-pages', { section: 'Fleet', title: 'Winter', bodyHtml: 'Fit tyres' });
  const app = await signInAs(admin);
  await screen.findByText('Order tyres');
  await pressButton('Search');
  return { app, api, task };
}

it.each([
  ['task', /^Order tyres, Open/, 'Call the supplier'],
  ['comment', /Citroën/, 'Call the supplier'],
  ['SOP', /^Van inspection, Check the tyres/, 'Start the engine'],
  ['asset', /^Tyres store/, 'Print label'],
  ['playbook page', /^Winter, Fit tyres/, 'Fleet'],
])('opens the record of a matching %s', async (_kind, resultName, expectedText) => {
  await openSearch();
  await enterSearchText('tyre');
  await pressButton(resultName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'All' })).toBeNull();
});

it('highlights the word that matches, ignoring case and accents', async () => {
  await openSearch();
  await enterSearchText('CITROE');

  expect(await screen.findByText('Citroën')).toHaveStyle({ fontWeight: '700' });
});

it('searches for the first 120 characters of a longer text, and keeps all of it', async () => {
  const text = 'tyres '.repeat(30);
  await openSearch();
  await enterSearchText(text);

  expect(await screen.findByText('Searching for the first 120 characters')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Tyres store/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Search your workspace')).toHaveDisplayValue(text);
});

it('shows more results of one kind, and offers every kind when it has none', async () => {
  const { api } = await openSearch();
  for (const name of ['Tyre A', 'Tyre B', 'Tyre C'])
    await api.post('/assets', { name, type: 'place' });
  await enterSearchText('tyre');
  await pressButton('Show more in Assets');
  expect(await screen.findByText('Tyres store')).toBeOnTheScreen();
  expect(screen.queryByText('Van inspection')).toBeNull();

  await enterSearchText('inspect');
  await pressButton('Search everything');
  expect(await screen.findByText('Van inspection')).toBeOnTheScreen();
});

it('refetches the results after returning from a record', async () => {
  const { api, task } = await openSearch();
  await pressControl('tab', 'Tasks');
  await enterSearchText('tyre');
  await pressButton(/^Order tyres/);
  await api.patch(`/tasks/${task.id}`, { title: 'Order wheels' });
  await pressButton('Back');

  expect(await screen.findByText('Nothing found for “tyre”')).toBeOnTheScreen();
});

it('retries after a server error', async () => {
  const { app } = await openSearch();
  const errorBody = JSON.stringify({ error: { code: 'INTERNAL_ERROR', message: 'Injected' } });
  app.proxy.injectFaults(({ path }) =>
    path.includes('/search') ? { status: 500, html: errorBody } : undefined,
  );
  await enterSearchText('inspect');
  await screen.findByText('Could not load this');

  app.proxy.injectFaults(null);
  await pressButton('Try again');
  expect(await screen.findByText('Van inspection')).toBeOnTheScreen();
});

it('searches cached titles while offline, and the server after reconnecting', async () => {
  const { app } = await openSearch();
  await enterSearchText('inspect');
  await screen.findByText('Van inspection');

  setOnline(app, false);
  await enterSearchText('tyre');
  expect(await screen.findByText('Tyres store')).toBeOnTheScreen();
  expect(screen.getByText('Order tyres')).toBeOnTheScreen();
  expect(screen.getByText(/Searching saved titles only/)).toBeOnTheScreen();

  setOnline(app, true);
  expect(await screen.findByRole('header', { name: 'Comments' })).toBeOnTheScreen();
});
