/** The PDF of one task: its answers and photos, who did it and when, and who approved it. */

import type { ProofEvent, ProofItem, ProofPhoto, ProofRow, TaskProof, Workspace } from '../../api';
import { formatCount } from '../formatters';
import { html } from '../html';
import type { HtmlFragment } from '../html';
import { PHOTO_SOURCE_LABELS } from '../photoSources';
import { renderReportDocument } from '../reportDocument';
import { TASK_EVENT_TYPES } from '../taskEventTypes';
import { formatTaskFieldNames } from '../taskFieldNames';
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

const ACTION_COLUMN_WIDTHS = { By: 16, Performed: 18, Received: 18 };

// WebKit splits grid and flex items across pages, but not inline blocks.
const TASK_PROOF_CSS = `${PROOF_CSS}
  .fact { display: inline-block; width: 33%; padding: 3pt 6pt 3pt 0; vertical-align: top; }
  .fact .secondary { font-size: 8.5pt; }
  .photos { orphans: 1; widows: 1; }
  figure { display: inline-block; width: 50%; margin: 0; padding: 0 8pt 10pt 0; vertical-align: top; }
  figure img { display: block; max-width: 100%; max-height: 72mm; margin-bottom: 3pt; border-radius: 6pt; }`;

function renderSummary(row: ProofRow): HtmlFragment {
  const facts = {
    Result: renderOutcome(row),
    Due: formatLocalTime(row.dueAt),
    'Assigned to': row.assigneeName,
    'Submitted by': row.actorName,
    Performed: formatLocalTime(row.performedAt),
    Received: formatLocalTime(row.receivedAt),
    'Approved by': row.approverName ?? (row.isAwaitingReview ? 'Awaiting review' : 'Not approved'),
    Approved: formatLocalTime(row.approvedAt),
    'Flagged items':
      row.flaggedItemCount > 0 && html`<span class="badge error">${row.flaggedItemCount}</span>`,
    Asset: row.assetName,
    SOP: row.sopTitle && html`${row.sopTitle}, version ${row.sopVersion}`,
  };
  const cells = Object.entries(facts).map(
    ([label, value]) =>
      value &&
      html`<div class="fact">
        <p class="secondary">${label}</p>
        ${value}
      </div>`,
  );
  return html`<div class="card">${cells}${renderAmendments(row)}</div>`;
}

function getActionCells(action: ProofItem['lastAnswer']): (string | null)[] {
  if (action === null) return [null, null, null];
  return [
    action.actorName ?? 'Automatic',
    formatLocalTime(action.performedAt),
    formatLocalTime(action.receivedAt),
  ];
}

function renderChecklist(items: ProofItem[]): HtmlFragment {
  const rows = items.map((item) => [
    item.label,
    html`${renderAnswer(item)}${renderSecondaryLine(item.isCorrected && 'Changed after it was first entered')}`,
    ...getActionCells(item.lastAnswer),
  ]);
  return html`<h2>Checklist</h2>
    ${renderTable({ Item: 23, Answer: 25, ...ACTION_COLUMN_WIDTHS }, rows)}`;
}

function renderEvents(events: ProofEvent[]): HtmlFragment {
  const rows = events.map((event) => [
    TASK_EVENT_TYPES[event.type].title,
    renderSecondaryLine(
      event.type === 'edited' ? `Changed ${formatTaskFieldNames(event.changedFields)}` : event.note,
    ),
    ...getActionCells(event),
  ]);
  return html`<h2>History</h2>
    ${renderTable({ Event: 23, Note: 25, ...ACTION_COLUMN_WIDTHS }, rows)}`;
}

function renderPhoto({ caption, source, dataUri }: ProofPhoto): HtmlFragment {
  return html`<figure>
    <img src="${dataUri}" alt="${caption}" />
    <figcaption>
      <b>${caption}</b
      >${renderSecondaryLine(source ? PHOTO_SOURCE_LABELS[source].long : 'Source not recorded')}
    </figcaption>
  </figure>`;
}

export function renderTaskProof(proof: TaskProof, workspace: Workspace): string {
  const { summary, description, items, events, photos, voiceNoteCount } = proof;
  const sections = [
    renderSummary(summary),
    renderSecondaryLine(description),
    items.length > 0 && renderChecklist(items),
    renderEvents(events),
    photos.length > 0 &&
      html`<h2>Photos</h2>
        <div class="photos">${photos.map(renderPhoto)}</div>`,
    renderSecondaryLine(
      voiceNoteCount > 0 &&
        `${formatCount(voiceNoteCount, 'voice note')} can be played in the app.`,
    ),
    renderFooter(proof, `Task reference: ${summary.taskId ?? ''}`),
  ];
  return renderReportDocument({
    workspace,
    title: summary.title,
    subtitle: 'Task record',
    css: TASK_PROOF_CSS,
    body: html`${sections}`,
  });
}
