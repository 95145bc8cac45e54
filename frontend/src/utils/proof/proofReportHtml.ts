/** The PDF of an asset or a series over a date range: one row per expected check. */

import type { ProofReport, ProofRow, Workspace } from '../../api';
import { formatCount, formatDate } from '../formatters';
import { html } from '../html';
import type { HtmlFragment } from '../html';
import { renderReportDocument } from '../reportDocument';
import {
  formatLocalTime,
  PROOF_CSS,
  renderAmendments,
  renderAnswer,
  renderFooter,
  renderOutcome,
  renderSecondaryLine,
  renderTable,
} from './proofFragments';
import { countOutcome } from './proofOutcomes';

const COLUMN_WIDTHS = { Due: 13, Result: 12, Check: 33, Who: 24, Approved: 18 };

const REPORT_CSS = `${PROOF_CSS}
  .totals { display: flex; flex-wrap: wrap; align-items: center; gap: 6pt; }
  .flag { margin-top: 4pt; }`;

/** Omits the date when it is the row's own. */
function formatRowTime(localTime: string, { dueAt }: ProofRow): string {
  return localTime.startsWith(dueAt.slice(0, 10))
    ? localTime.slice(11)
    : formatLocalTime(localTime);
}

function describePhotos({ photoSources }: ProofRow): string {
  return [...new Set(photoSources)]
    .map((source) => {
      const photoCount = photoSources.filter((candidate) => candidate === source).length;
      return formatCount(photoCount, source ? `${source} photo` : 'photo');
    })
    .join(', ');
}

function renderResultCell(row: ProofRow): HtmlFragment {
  const flagBadge = html`<p class="flag">
    <span class="badge error">${row.flaggedItemCount} flagged</span>
  </p>`;
  return html`${renderOutcome(row)}${row.flaggedItemCount > 0 && flagBadge}`;
}

function renderCheckCell(row: ProofRow): HtmlFragment {
  const hiddenValueCount = row.valueCount - row.values.length;
  return html`<p>${row.title}</p>
    ${row.values.map((item) => html`<div><span class="secondary">${item.label}:</span> ${renderAnswer(item)}</div>`)}
    ${renderSecondaryLine(hiddenValueCount > 0 && formatCount(hiddenValueCount, 'more value'))}
    ${renderSecondaryLine(row.note && `“${row.note}”`)} ${renderSecondaryLine(describePhotos(row))}
    ${renderAmendments(row)}`;
}

function renderActorCell(row: ProofRow): HtmlFragment {
  const { actorName, assigneeName, performedAt, receivedAt } = row;
  return html`${actorName && html`<p>${row.taskId === null && `${row.outcomeLabel} by `}${actorName}</p>`}
  ${renderSecondaryLine(actorName !== assigneeName && `Assigned to ${assigneeName}`)}
  ${renderSecondaryLine(performedAt && `Performed ${formatRowTime(performedAt, row)}`)}
  ${renderSecondaryLine(receivedAt && `Received ${formatRowTime(receivedAt, row)}`)}`;
}

function renderApprovalCell(row: ProofRow): HtmlFragment | null {
  if (row.approvedAt === null)
    return renderSecondaryLine(row.isAwaitingReview && 'Awaiting review');
  return html`<p>${row.approverName}</p>
    ${renderSecondaryLine(formatRowTime(row.approvedAt, row))}`;
}

function renderTotals(rows: ProofRow[]): HtmlFragment {
  const labelsByOutcome = new Map(rows.map((row) => [row.outcome, row.outcomeLabel]));
  const badges = [...labelsByOutcome].map(([outcome, label]) =>
    renderOutcome({ outcome, outcomeLabel: `${label}: ${countOutcome(rows, outcome)}` }),
  );
  const flaggedCount = rows.filter((row) => row.flaggedItemCount > 0).length;
  if (flaggedCount > 0)
    badges.push(
      html`<span class="secondary">${flaggedCount} with a failure or a flagged reading</span>`,
    );
  return html`<p class="card totals">
    <b>${formatCount(rows.length, 'expected check')}</b>${badges}
  </p>`;
}

export function renderProofReport(report: ProofReport, workspace: Workspace): string {
  const tableRows = report.rows.map((row) => [
    html`<b>${formatDate(row.dueAt.slice(0, 10))}</b
      >${renderSecondaryLine(formatRowTime(row.dueAt, row))}`,
    renderResultCell(row),
    renderCheckCell(row),
    renderActorCell(row),
    renderApprovalCell(row),
  ]);
  const assetNames = new Set(report.rows.flatMap((row) => row.assetName ?? []));
  assetNames.delete(report.subjectName);

  return renderReportDocument({
    workspace,
    title: `Record of checks: ${report.subjectName}`,
    subtitle: [`${formatDate(report.from)} to ${formatDate(report.to)}`, ...assetNames].join(' · '),
    css: REPORT_CSS,
    body: html`${renderTotals(report.rows)} ${renderTable(COLUMN_WIDTHS, tableRows)}
    ${renderFooter(report, 'Private tasks hidden from this person are left out.')}`,
  });
}
