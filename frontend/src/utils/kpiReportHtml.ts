/** The KPI report as a document to print: a team summary, then a chart and tables per member and KPI. */

import type { KpiPoint, KpiReport, KpiSummary, KpiTrend } from '../api';
import { createTheme } from '../styles/theme';
import type { Theme } from '../styles/theme';
import { formatDate, type NumberFormatter } from './formatters';
import { html } from './html';
import type { HtmlFragment } from './html';
import { renderKpiChart } from './kpiChart';
import {
  describeKpi,
  formatPeriod,
  formatPointOutcome,
  getPointTone,
  summarizeTrend,
} from './kpiDisplay';
import { renderReportDocument } from './reportDocument';

const CHART_SIZE = { width: 660, height: 150 };
const BLOCK_POINT_COUNT = 32;
const NO_VALUES_TEXT = 'No approved values';

const KPI_REPORT_CSS = `
  section + section { break-before: page; }
  section > h2 { font-size: 15pt; }
  .trend, .tables, .summary tbody { break-inside: avoid; }
  .trend { margin-top: 10pt; }
  .card { margin-bottom: 4pt; }
  .heading, .tables { display: flex; gap: 16pt; align-items: flex-start; }
  .heading > div { flex: 1; min-width: 0; }
  .tables { margin-bottom: 8pt; }
  .tables table { width: calc(50% - 8pt); }
  .tables td { padding: 2.5pt 4pt; font-size: 8.5pt; }
  .tables th { padding: 4pt; }
  .tables th:first-child { width: 40%; }
  .tables th:last-child { width: 32%; }
  .summary td { font-size: 9pt; }
  .number { white-space: nowrap; }
  svg { display: block; width: 100%; margin-top: 4pt; }
  svg text { font-family: inherit; }`;

function renderTable(
  kpi: KpiSummary,
  points: KpiPoint[],
  formatNumber: NumberFormatter,
): HtmlFragment {
  const rows = points.map(
    (point) =>
      html`<tr>
        <td>${formatPeriod(kpi.period, point.periodStart)}</td>
        <td class="number">
          ${point.result && formatNumber(point.result.value)}${point.result?.isCorrected && '*'}
        </td>
        <td class="number">${point.result && formatNumber(point.result.target)}</td>
        <td class="number">
          <span class="badge ${getPointTone(point)}">${formatPointOutcome(point)}</span>
        </td>
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>Period</th>
        <th class="number">Value</th>
        <th class="number">Target</th>
        <th class="number">Result</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

/** Each block of two tables stays on one page, so that periods read in order across a page break. */
function renderTableBlocks(
  { kpi, points }: KpiTrend,
  formatNumber: NumberFormatter,
): HtmlFragment[] {
  const blockCount = Math.ceil(points.length / BLOCK_POINT_COUNT);
  return Array.from({ length: blockCount }, (_value, index) => {
    const blockPoints = points.slice(index * BLOCK_POINT_COUNT, (index + 1) * BLOCK_POINT_COUNT);
    const middleIndex = Math.ceil(blockPoints.length / 2);
    const tables = [blockPoints.slice(0, middleIndex), blockPoints.slice(middleIndex)].map(
      (tablePoints) => tablePoints.length > 0 && renderTable(kpi, tablePoints, formatNumber),
    );
    return html`<div class="tables">${tables}</div>`;
  });
}

function renderTrend(
  memberName: string,
  trend: KpiTrend,
  theme: Theme,
  formatNumber: NumberFormatter,
): HtmlFragment {
  const { kpi, points } = trend;
  const stats = summarizeTrend(trend, formatNumber);
  const [firstBlock, ...laterBlocks] = renderTableBlocks(trend, formatNumber);
  const hasCorrection = points.some(({ result }) => result?.isCorrected);

  return html`<div class="trend">
      <div class="card">
        <div class="heading">
          <div>
            <h3>${kpi.name}</h3>
            <p class="secondary">${memberName} · ${describeKpi(kpi, formatNumber)}</p>
          </div>
          ${stats.map(({ label, value }) => html`<p class="number"><b>${value}</b><br /><span class="secondary">${label}</span></p>`)}
          ${stats.length === 0 && html`<p class="secondary">${NO_VALUES_TEXT}</p>`}
        </div>
        ${stats.length > 0 && renderKpiChart(trend, { ...CHART_SIZE, theme, formatNumber })}
      </div>
      ${firstBlock}
    </div>
    ${laterBlocks} ${hasCorrection && html`<p class="secondary">* Corrected by a manager.</p>`}`;
}

function renderTeamSummary(
  members: KpiReport['members'],
  formatNumber: NumberFormatter,
): HtmlFragment {
  const rowGroups = members.map(({ displayName, trends }) => {
    const rows = trends.map((trend, index) => {
      const stats = summarizeTrend(trend, formatNumber);
      return html`<tr>
        <td><b>${index === 0 && displayName}</b></td>
        <td>${trend.kpi.name}</td>
        <td class="secondary">${describeKpi(trend.kpi, formatNumber)}</td>
        ${stats.map(({ value }) => html`<td class="number">${value}</td>`)}
        ${stats.length === 0 && html`<td class="number secondary" colspan="3">${NO_VALUES_TEXT}</td>`}
      </tr>`;
    });
    return html`<tbody>
      ${rows}
    </tbody>`;
  });
  return html`<section>
    <h2>Team summary</h2>
    <table class="summary">
      <thead>
        <tr>
          <th>Member</th>
          <th colspan="2">KPI</th>
          <th class="number">Average</th>
          <th class="number">Best</th>
          <th class="number">On target</th>
        </tr>
      </thead>
      ${rowGroups}
    </table>
  </section>`;
}

export function renderKpiReport(
  { from, to, members }: KpiReport,
  workspace: { name: string; accentColor: string },
  formatNumber: NumberFormatter,
): string {
  const theme = createTheme(workspace.accentColor, 'light');
  const sections = members.map(
    ({ displayName, trends }) =>
      html`<section>
        <h2>${displayName}</h2>
        ${trends.map((trend) => renderTrend(displayName, trend, theme, formatNumber))}
      </section>`,
  );
  return renderReportDocument({
    workspace,
    title: 'KPI report',
    subtitle: `${formatDate(from)} to ${formatDate(to)}`,
    body:
      sections.length > 0
        ? html`${members.length > 1 && renderTeamSummary(members, formatNumber)}${sections}`
        : html`<p>There are no KPIs to report for these dates.</p>`,
    css: KPI_REPORT_CSS,
  });
}
