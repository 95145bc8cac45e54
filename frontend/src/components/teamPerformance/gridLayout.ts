/** The rows and column widths of the team grid. Each job role is a section with its own KPI columns. */

import type { JobRole, KpiSummary, TeamPerformance, TeamPerformanceMember } from '../../api';
import { SPACING } from '../../styles/tokens';

export interface GridRow {
  key: string;
  /** The member's name, or in a header row the job role's. */
  title: string;
  kpis: KpiSummary[];
  /** Null in a header row. */
  member: TeamPerformanceMember | null;
}

export interface GridWidths {
  nameWidth: number;
  /** The width of a cell in the section with the most columns. */
  cellWidth: number;
  /** The width between the names and the right gutter. */
  availableWidth: number;
  contentWidth: number;
}

export const CELL_GAP = SPACING.xs;

const MIN_NAME_WIDTH = 108;
const MIN_CELL_WIDTH = 74;
const MAX_CELL_WIDTH = 280;

export function createGridRows({ kpis, members }: TeamPerformance, jobRoles: JobRole[]): GridRow[] {
  const sections = [...new Set(kpis.map((kpi) => kpi.jobRoleId))]
    .map((id) => ({ id, name: jobRoles.find((role) => role.id === id)?.name ?? 'Job role' }))
    .sort((a, b) => a.name.localeCompare(b.name));

  return sections.flatMap(({ id, name }) => {
    const roleKpis = kpis.filter((kpi) => kpi.jobRoleId === id);
    const memberRows = members
      .filter((member) => member.jobRoleId === id)
      .map((member) => ({ key: member.id, title: member.displayName, kpis: roleKpis, member }));
    return [{ key: id, title: name, kpis: roleKpis, member: null }, ...memberRows];
  });
}

/** When the columns do not fit, the last visible one is cut in half to show that the grid scrolls. */
export function calculateGridWidths(
  rows: GridRow[],
  { width, fontScale }: { width: number; fontScale: number },
): GridWidths {
  const columnCount = rows.reduce((maxCount, row) => Math.max(maxCount, row.kpis.length), 1);
  const nameWidth = Math.min(Math.max(MIN_NAME_WIDTH * fontScale, width * 0.3), width * 0.4);
  const availableWidth = width - nameWidth - SPACING.lg;
  const minColumnWidth = MIN_CELL_WIDTH * fontScale + CELL_GAP;
  const fittingCount = availableWidth / minColumnWidth;
  const visibleCount =
    columnCount <= fittingCount ? columnCount : Math.max(Math.round(fittingCount) - 0.5, 1);
  const cellWidth = Math.min(availableWidth / visibleCount - CELL_GAP, MAX_CELL_WIDTH * fontScale);
  const contentWidth = nameWidth + columnCount * (cellWidth + CELL_GAP) + SPACING.lg;
  return { nameWidth, cellWidth, availableWidth, contentWidth: Math.max(contentWidth, width) };
}

/** A section with few columns widens its cells to reach the right gutter. */
export function calculateSectionCellWidth(
  { cellWidth, availableWidth }: GridWidths,
  columnCount: number,
): number {
  return Math.max(cellWidth, Math.min(availableWidth / columnCount - CELL_GAP, MAX_CELL_WIDTH));
}
