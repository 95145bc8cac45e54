/** The KPI report as a document to print: for each member, a chart and a table per KPI. */

import type { KpiPoint, KpiReport, KpiSummary, KpiTrend } from '../api';
import { createTheme } from '../styles/theme';
import type { Theme } from '../styles/theme';
import { formatDate } from './formatters';
import { html } from './html';
import type { HtmlFragment } from './html';
import { renderKpiChart } from './kpiChart';
import { describeKpi, formatPeriod, formatPointOutcome, getPointTone } from './kpiDisplay';
import type { NumberFormatter } from './kpiDisplay';
import { renderReportDocument } from './reportDocument';

const CHART_SIZE = { width: 660, height: 150 };
const MAX_SINGLE_TABLE_ROW_COUNT = 3;

const KPI_REPORT_CSS = `
  .member + .member { break-before: page; }
  .member > h2 { font-size: 15pt; }
  .card { margin: 12pt 0 4pt; break-after: avoid; }
  .heading, .tables { display: flex; gap: 14pt; align-items: flex-start; justify-content: space-between; }
  .heading > p { flex: none; }
  .tables td { padding: 2.5pt 6pt; font-size: 8.5pt; }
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

/** Splits a long list of points into two tables that stand side by side. */
function splitPoints(points: KpiPoint[]): KpiPoint[][] {
  if (points.length <= MAX_SINGLE_TABLE_ROW_COUNT) return [points];
  const middleIndex = Math.ceil(points.length / 2);
  return [points.slice(0, middleIndex), points.slice(middleIndex)];
}

function renderTrend(trend: KpiTrend, theme: Theme, formatNumber: NumberFormatter): HtmlFragment {
  const { kpi, points } = trend;
  const results = points.flatMap(({ result }) => result ?? []);
  const onTargetCount = results.filter(({ band }) => band === 'green').length;
  const summary =
    results.length > 0 ? `${onTargetCount} of ${results.length} on target` : 'No approved values';

  return html`<div class="card">
      <div class="heading">
        <div>
          <h3>${kpi.name}</h3>
          <p class="secondary">${describeKpi(kpi, formatNumber)}</p>
        </div>
        <p><b>${summary}</b></p>
      </div>
      ${results.length > 0 && renderKpiChart(trend, { ...CHART_SIZE, theme, formatNumber })}
    </div>
    <div class="tables">
      ${splitPoints(points).map((tablePoints) => renderTable(kpi, tablePoints, formatNumber))}
    </div>
    ${results.some(({ isCorrected }) => isCorrected) && html`<p class="secondary">* Corrected by a manager.</p>`}`;
}

export function renderKpiReport(
  { from, to, members }: KpiReport,
  workspace: { name: string; accentColor: string },
  formatNumber: NumberFormatter,
): string {
  const theme = createTheme(workspace.accentColor, 'light');
  const sections = members.map(
    ({ displayName, trends }) =>
      html`<section class="member">
        <h2>${displayName}</h2>
        ${trends.map((trend) => renderTrend(trend, theme, formatNumber))}
      </section>`,
  );
  return renderReportDocument({
    workspace,
    title: 'KPI report',
    subtitle: `${formatDate(from)} to ${formatDate(to)}`,
    body:
      sections.length > 0
        ? html`${sections}`
        : html`<p>There are no KPIs to report for these dates.</p>`,
    css: KPI_REPORT_CSS,
  });
}
