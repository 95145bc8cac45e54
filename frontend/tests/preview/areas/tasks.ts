/** The task lists, the task editor and checklist templates. */
import type { Preview } from '../Preview';

async function captureTabs(preview: Preview) {
  await preview.openApp('employee');
  await preview.pressControl('tab', 'Today');
  await preview.saveScreenshots('today');
  await preview.pressButton('Status: Any status');
  await preview.saveScreenshots('status-filter');
  await preview.pressControl('radio', 'Any status');
  await preview.pressControl('tab', 'This week');
  await preview.saveScreenshots('this-week');
  await preview.pressControl('tab', 'Recurring');
  await preview.saveScreenshots('recurring');
  await preview.setOnline(false);
  await preview.pressControl('tab', 'Delegated by me');
  await preview.saveScreenshots('delegated-offline');
  await preview.pressButton('Open menu');
  await preview.pressButton('All tasks');
  await preview.saveScreenshots('all-tasks-offline');
  await preview.setOnline(true);
  await preview.saveScreenshots('all-tasks');
}

async function captureEditor(preview: Preview) {
  await preview.openApp('manager');
  await preview.pressButton('New task');
  await preview.pressButton('Save task');
  await preview.saveScreenshots('editor-invalid');
  await preview.page.getByText('Check the highlighted fields').click();
  await preview.fillField('Title', 'Cold store temperature round');
  await preview.pressButton('Assignee');
  await preview.saveScreenshots('editor-assignee');
  await preview.pressButton('Close');
  await preview.pressControl('radio', 'Daily');
  await preview.pressButton('Add item');
  await preview.fillField('What to check', 'Cold store temperature');
  await preview.pressControl('radio', 'Number');
  await preview.fillField('Unit', '°C');
  await preview.fillField('Expected from', '0');
  await preview.fillField('Expected to', '5');
  await preview.saveScreenshots('editor-item');
  await preview.pressButton('Save item');
  await preview.saveScreenshots('editor-daily');
  await preview.pressControl('radio', 'Weekly');
  await preview.saveScreenshots('editor-weekly');
  await preview.pressButton('Asset');
  await preview.pressControl('checkbox', 'Van 1');
  await preview.pressControl('checkbox', 'Van 2');
  await preview.saveScreenshots('editor-assets');
  await preview.pressButton('Done');
  await preview.pressControl('switch', 'Private');
  await preview.saveScreenshots('editor-private');
}

async function captureTemplates(preview: Preview) {
  await preview.openApp('admin');
  await preview.pressButton('Open menu');
  await preview.pressButton('Admin area');
  await preview.pressButton('Checklist templates');
  await preview.saveScreenshots('templates');
  await preview.pressButton(/\d+ items$/);
  await preview.saveScreenshots('template-editor');
  await preview.pressButton('Reorder');
  await preview.saveScreenshots('template-reorder');
}

export default async function captureTasks(preview: Preview) {
  await captureTabs(preview);
  await captureEditor(preview);
  await captureTemplates(preview);
}
