/** The KPI dashboard, team performance, the KPI editor, export, series and bulk approval. */
import type { Preview } from '../Preview';

async function captureDashboard(preview: Preview) {
  await preview.openApp('employee');
  await preview.pressControl('tab', /KPIs/);
  await preview.saveScreenshots('dashboard');
  await preview.pressControl('slider', /^Pallets moved chart/);
  await preview.saveScreenshots('dashboard-selected-period');
  await preview.pressControl('slider', /^Stock damaged chart/);
  await preview.saveScreenshots('dashboard-monthly');
  await preview.pressButton('Period: Latest');
  await preview.saveScreenshots('period-picker');
}

async function openTeamPerformance(preview: Preview) {
  await preview.openApp('admin');
  await preview.pressControl('tab', /KPIs/);
  await preview.pressButton('Open team performance');
}

async function captureTeam(preview: Preview) {
  await openTeamPerformance(preview);
  await preview.saveScreenshots('team');
  await preview.pressButton('Previous day');
  await preview.saveScreenshots('team-yesterday');
  await preview.pressButton('Previous day');
  await preview.pressButton(/Pallets moved, .*%/);
  await preview.saveScreenshots('member-dashboard');
  await preview.pressButton('Correct value: Pallets moved');
  await preview.saveScreenshots('correction');
  await preview.pressButton('Close');
  await preview.pressButton('Export report');
  await preview.saveScreenshots('export');
  await preview.pressButton('Last 90 days');
  await preview.savePdf('Export PDF', 'member-report');
  await preview.pressButton('Report for');
  await preview.pressControl('radio', 'My team');
  await preview.pressButton('This month');
  await preview.savePdf('Export PDF', 'team-report');
}

/** The added KPIs are archived afterwards, because the areas share one server. */
async function captureScrolledGrid(preview: Preview) {
  const { api } = await preview.server.getSession('admin');
  const { jobRoleId } = (await api.get('/kpis')).data.items[0];
  const responses = await Promise.all(
    ['Parcels returned', 'Stops per hour', 'Vehicle checks finished before departure'].map((name) =>
      api.post('/kpis', { jobRoleId, name, target: 5, period: 'weekly' }),
    ),
  );
  await openTeamPerformance(preview);
  await preview.page
    .getByRole('button', { name: /, Vehicle checks/ })
    .first()
    .scrollIntoViewIfNeeded();
  await preview.saveScreenshots('team-scrolled');
  for (const { data } of responses) await api.patch(`/kpis/${data.id}`, { isArchived: true });
}

async function captureEditor(preview: Preview) {
  await preview.openApp('admin');
  await preview.pressButton('Open menu');
  await preview.pressButton('Admin area');
  await preview.pressButton('KPIs');
  await preview.saveScreenshots('list');
  await preview.pressButton(/^Fuel use/);
  await preview.saveScreenshots('editor');
  await preview.page.getByRole('button', { name: 'Archive KPI' }).scrollIntoViewIfNeeded();
  await preview.saveScreenshots('editor-checklist');
}

async function captureSeries(preview: Preview) {
  await preview.openApp('manager');
  await preview.pressControl('tab', 'Recurring');
  await preview.saveScreenshots('recurring');
  await preview.pressButton(/^Weekly stock count/);
  await preview.pressButton(/Pause or stop repeating/);
  await preview.saveScreenshots('series-sheet');
  await preview.pressButton('Pause');
  await preview.saveScreenshots('recurring-paused');
  await preview.pressButton(/^Weekly stock count, Paused/);
  await preview.saveScreenshots('series-sheet-paused');
  await preview.pressButton('Edit future tasks');
  await preview.saveScreenshots('series-editor');
  await preview.pressButton('Back');
  await preview.pressButton(/^Weekly stock count, Paused/);
  await preview.pressButton('Resume now');
}

async function captureReview(preview: Preview) {
  await preview.openApp('manager');
  await preview.pressButton('Open menu');
  await preview.pressButton('Review');
  await preview.pressButton('Select all');
  await preview.saveScreenshots('review-selected');
}

export default async function captureKpis(preview: Preview) {
  await captureDashboard(preview);
  await captureTeam(preview);
  await captureSeries(preview);
  await captureReview(preview);
  await captureEditor(preview);
  await captureScrolledGrid(preview);
}
