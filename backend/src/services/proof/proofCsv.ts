/** Converts a proof report to CSV rows. */
import { formatReading, isItemFlagged } from '../../policies/checklist.js';
import type { ChecklistItem } from '../../schemas/checklists.js';
import type { ProofReport, ProofRow } from '../../schemas/proof.js';

type Cell = string | number | null;

function formatAnswer(item: ChecklistItem): string {
  const reading = formatReading(item);
  if (reading === null) return item.result === 'fail' ? 'Fail' : 'Could not check';
  return isItemFlagged(item) ? `${reading}, outside the expected range` : reading;
}

function formatValues({ values, valueCount }: ProofRow): string {
  const entries = values.map(
    (item) => `${item.label}: ${formatAnswer(item)}${item.note ? ` (${item.note})` : ''}`,
  );
  if (valueCount > values.length) entries.push(`${valueCount - values.length} more`);
  return entries.join('; ');
}

const COLUMNS: Record<string, (row: ProofRow, report: ProofReport) => Cell> = {
  Due: (row) => row.dueAt,
  Task: (row) => row.title,
  Asset: (row) => row.assetName,
  Result: (row) => row.outcomeLabel,
  'Assigned to': (row) => row.assigneeName,
  'Recorded by': (row) => row.actorName,
  Performed: (row) => row.performedAt,
  Received: (row) => row.receivedAt,
  'Approved by': (row) => row.approverName,
  Approved: (row) => (row.isAwaitingReview ? 'Awaiting review' : row.approvedAt),
  'Flagged items': (row) => row.flaggedItemCount,
  'Readings and faults': formatValues,
  Note: (row) => row.note,
  'Later changes': (row) => row.amendments.join('; '),
  'Camera photos': (row) => row.photoSources.filter((source) => source === 'camera').length,
  'Library photos': (row) => row.photoSources.filter((source) => source === 'library').length,
  SOP: (row) => row.sopTitle,
  'SOP version': (row) => row.sopVersion,
  'Time zone': (_row, report) => report.timeZone,
};

export function createProofCsvRows(report: ProofReport): Cell[][] {
  const cellGetters = Object.values(COLUMNS);
  return [
    Object.keys(COLUMNS),
    ...report.rows.map((row) => cellGetters.map((getCell) => getCell(row, report))),
  ];
}
