/** The SOP editor and Run mode. */
import { screen } from '@testing-library/react-native';
import { endOfDay } from 'date-fns/endOfDay';

import { createDriverRole, createTestSop, openSopLibrary } from '../support/content';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { signInAs, waitUntilOutboxEmpty } from '../support/renderApp';
import { createTestWorkspace } from '../support/workspace';

async function openViewer(sopFields?: object) {
  const { admin, manager } = await createTestWorkspace();
  const sop = await createTestSop(manager, sopFields);
  const app = await signInAs(manager);
  await openSopLibrary();
  await pressButton(/Van inspection/);
  return { admin, manager, sop, app };
}

describe('SOP editor', () => {
  it('saves one SOP from a pasted list, with its media, when the first response is lost', async () => {
    const { manager } = await createTestWorkspace();
    const { proxy } = await signInAs(manager);
    await openSopLibrary();
    await pressButton('Write an SOP');
    await fillField('Title', 'Lock up');
    await pressButton('Add step');
    await fillField('What to do', '1. Alarm\n2. Windows\n3. Lights');
    await pressButton('Move step 1 down');
    await pressButton('Delete step 3');
    await pressButton(/Edit step 1/);
    await pressButton('Take photo: step 1');
    await pressButton('Done');
    await pressButton(/Edit step 2/);
    await pressButton('Record voice clip');
    await pressButton('Stop recording');
    await pressButton('Done');

    const faults: 'dropResponse'[] = ['dropResponse'];
    proxy.injectFaults(({ method, path }) =>
      method === 'POST' && path === '/sops' ? faults.pop() : undefined,
    );
    await pressButton('Save SOP');
    await screen.findByText(/connection/);
    await pressButton('Save SOP');
    await screen.findByText('SOP saved');

    const { items } = (await manager.api.get('/sops')).data;
    expect(items).toMatchObject([{ title: 'Lock up', version: 1 }]);
    expect((await manager.api.get(`/sops/${items[0].id}`)).data.steps).toMatchObject([
      { text: 'Windows', mediaType: 'image' },
      { text: 'Alarm', mediaType: 'audio' },
    ]);
  });

  it('saves a further change after a save whose response was lost', async () => {
    const { manager, sop, app } = await openViewer();
    await pressButton('Edit SOP');
    await fillField('Title', 'First title');
    const faults: 'dropResponse'[] = ['dropResponse'];
    app.proxy.injectFaults(({ method }) => (method === 'PATCH' ? faults.pop() : undefined));
    await pressButton('Save SOP');
    await screen.findByText(/connection/);

    await fillField('Title', 'Second title');
    await pressButton('Save SOP');

    await screen.findByText('SOP saved');
    expect((await manager.api.get(`/sops/${sop.id}`)).data).toMatchObject({
      title: 'Second title',
      version: 3,
    });
  });

  it("keeps an edit that is refused because of someone else's newer version", async () => {
    const { admin, sop } = await openViewer();
    await pressButton('Edit SOP');
    await fillField('Title', 'My title');
    await admin.api.patch(`/sops/${sop.id}`, { baseVersion: 1, title: 'Their title' });

    await pressButton('Save SOP');

    expect(await screen.findByText('Someone saved a newer version')).toBeOnTheScreen();
    expect((await admin.api.get(`/sops/${sop.id}`)).data.title).toBe('Their title');
    await pressButton('Keep my edit');
    await pressButton('Save SOP');
    await screen.findByText('SOP saved');
    expect((await admin.api.get(`/sops/${sop.id}`)).data).toMatchObject({
      title: 'My title',
      version: 3,
    });
  });

  it('keeps the recording of a step without text when its sheet is closed while recording', async () => {
    await openViewer();
    await pressButton('Edit SOP');
    await pressButton('Add step');
    await pressButton('Record voice clip');
    await screen.findByRole('button', { name: 'Stop recording' });

    await pressButton('Done');

    expect(await screen.findByText('Voice')).toBeOnTheScreen();
  });

  it('asks before discarding a reordered step', async () => {
    const { app } = await openViewer();
    await pressButton('Edit SOP');
    await pressButton('Move step 1 down');
    app.device.dialogs.confirm.mockResolvedValueOnce(false);

    await pressButton('Back');

    expect(app.device.dialogs.confirm.mock.lastCall).toMatchObject([{ title: 'Discard changes?' }]);
    expect(screen.getByRole('button', { name: 'Edit step 1: Start the engine' })).toBeOnTheScreen();
  });

  it('mounts only the visible steps of a 200-step SOP', async () => {
    await openViewer({ steps: Array.from({ length: 200 }, () => ({ text: 'Tighten a bolt' })) });
    expect((await screen.findAllByText('Tighten a bolt')).length).toBeLessThan(40);

    await pressButton('Edit SOP');

    expect((await screen.findAllByRole('button', { name: /Edit step/ })).length).toBeLessThan(40);
  });

  it('says what uses an SOP before deleting it', async () => {
    const { admin, sop, app } = await openViewer();
    await createDriverRole(admin, sop, []);
    await admin.api.post('/tasks', { title: 'Morning check', dueAt: new Date(), sopId: sop.id });

    await pressButton('More SOP actions');
    await pressButton('Delete SOP');

    expect(await screen.findByText('No SOPs yet')).toBeOnTheScreen();
    expect(app.device.dialogs.confirm.mock.lastCall).toMatchObject([
      { message: 'It will be removed from Driver.\n1 unfinished task will keep its steps.' },
    ]);
  });
});

describe('Run mode without a task', () => {
  async function runForChosenTask() {
    const { manager, employee } = await createTestWorkspace();
    const sop = await createTestSop(manager);
    const { data: task } = await employee.api.post('/tasks', {
      title: 'Tidy the yard',
      dueAt: endOfDay(new Date()),
    });
    const app = await signInAs(employee);
    await openSopLibrary();
    await pressButton(/Van inspection/);
    await pressButton('Run step by step');
    await pressButton('Next step');
    await pressButton('Add a photo or voice note');
    await pressControl('radio', /Tidy the yard/);

    async function fetchAttachments() {
      await waitUntilOutboxEmpty(app);
      return (await manager.api.get(`/tasks/${task.id}`)).data.attachments;
    }
    return { sop, device: app.device, fetchAttachments };
  }

  it('attaches a recording to its own step when the member moves on while recording', async () => {
    const { sop, fetchAttachments } = await runForChosenTask();
    await pressButton('Record voice note');
    await screen.findByRole('button', { name: 'Stop recording' });

    await pressButton('Next step');
    await pressButton('Finish');

    expect(await screen.findByText('Step 2 of Van inspection')).toBeOnTheScreen();
    expect(await fetchAttachments()).toMatchObject([{ type: 'audio', stepId: sop.steps[1]!.id }]);
  });

  it('replaces the voice note that is recorded again', async () => {
    const { fetchAttachments } = await runForChosenTask();
    await pressButton('Record voice note');
    await pressButton('Stop recording');
    await pressButton('Record again');
    const [firstNote] = await fetchAttachments();

    await pressButton('Stop recording');

    expect(await fetchAttachments()).toEqual([expect.not.objectContaining({ id: firstNote.id })]);
  });

  it('explains a denied microphone and opens the settings', async () => {
    const { device } = await runForChosenTask();
    device.audio.startRecording.mockResolvedValueOnce({ status: 'denied' });

    await pressButton('Record voice note');

    expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(device.openSystemSettings).toHaveBeenCalled();
  });

  it('creates a task for the capture on request', async () => {
    const { manager, sop, app } = await openViewer();
    await pressButton('Run step by step');
    await pressButton('Add a photo or voice note');
    await pressControl('radio', /A new task/);

    await pressButton('Take photo: Step 1');

    await screen.findByRole('button', { name: /View photo: Step 1/ });
    await waitUntilOutboxEmpty(app);
    expect((await manager.api.get('/tasks?scope=assigned')).data.items).toMatchObject([
      { title: 'Van inspection', sopId: sop.id, status: 'in_progress' },
    ]);
  });
});
