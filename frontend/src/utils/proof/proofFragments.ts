/** The HTML fragments and styles that both proof PDFs use. */

import type { ChecklistItem, ProofReport, ProofRow, TaskProof } from '../../api';
import { formatAnswer, getAnswerTone, getNoteLabel } from '../checklistAnswers';
import { isItemFlagged } from '../checklistRules';
import { formatDecimal } from '../decimal';
import { formatDate } from '../formatters';
import { html } from '../html';
import type { HtmlFragment } from '../html';
import { OUTCOME_TONES } from './proofOutcomes';

export const PROOF_CSS = `
  table { table-layout: fixed; font-size: 9pt; }
  footer { margin-top: 14pt; font-size: 8pt; break-inside: avoid; }
  .amendment { margin-top: 3pt; padding-left: 5pt; border-left: 2pt solid; }
  .note { white-space: pre-wrap; }`;

/** Formats the server's `YYYY-MM-DD HH:mm` without passing it through the phone's time zone. */
export function formatLocalTime(localTime: string | null): string {
  return localTime ? `${formatDate(localTime.slice(0, 10))}, ${localTime.slice(11)}` : '';
}

/** A document leaves the phone, so its numbers follow no locale. */
function formatReading(value: number, unit?: string | null): string {
  return `${formatDecimal(value, '.')} ${unit ?? ''}`.trim();
}

export function renderSecondaryLine(text: string | false | null): HtmlFragment | null {
  return text ? html`<p class="secondary note">${text}</p>` : null;
}

export function renderOutcome({
  outcome,
  outcomeLabel,
}: Pick<ProofRow, 'outcome' | 'outcomeLabel'>): HtmlFragment {
  return html`<span class="badge ${OUTCOME_TONES[outcome]}">${outcomeLabel}</span>`;
}

export function renderAmendments({ amendments }: ProofRow): HtmlFragment {
  return html`${amendments.map((text) => html`<p class="amendment">${text}</p>`)}`;
}

export function renderAnswer(item: ChecklistItem): HtmlFragment {
  const answer = formatAnswer(item, formatReading);
  if (answer === null) return html`<span class="secondary">No answer</span>`;

  const tone = getAnswerTone(item);
  return html`<b class="${tone ? `badge ${tone}` : 'note'}">${answer}</b>
    ${renderSecondaryLine(item.kind === 'number' && isItemFlagged(item) && 'Outside the expected range')}
    ${renderSecondaryLine(item.note && `${getNoteLabel(item)}: ${item.note}`)}`;
}

/** `columnWidths` maps each heading to its share of the page width, in percent. */
export function renderTable(
  columnWidths: Record<string, number>,
  rows: (HtmlFragment | string | null)[][],
): HtmlFragment {
  const headings = Object.entries(columnWidths).map(
    ([heading, width]) => html`<th style="width: ${width}%">${heading}</th>`,
  );
  const bodyRows = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

export function renderFooter(
  { timeZone, exportedAt, exportedBy }: ProofReport | TaskProof,
  remark: string,
): HtmlFragment {
  return html`<footer class="secondary">
    <p>
      Times are in ${timeZone}. “Performed” is the time on the person’s phone; “Received” is when it
      reached the server.
    </p>
    <p>Exported from Stepwell by ${exportedBy} on ${formatLocalTime(exportedAt)}. ${remark}</p>
  </footer>`;
}
