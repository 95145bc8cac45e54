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
  cellWidth: number;
  contentWidth: number;
}

export const CELL_GAP = SPACING.xs;

const NAME_WIDTH = 108;
const MIN_CELL_WIDTH = 74;
const MAX_CELL_WIDTH = 160;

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
  const nameWidth = Math.min(NAME_WIDTH * fontScale, width / 2.5);
  const availableWidth = width - nameWidth - SPACING.lg;
  const minColumnWidth = MIN_CELL_WIDTH * fontScale + CELL_GAP;
  const fittingCount = availableWidth / minColumnWidth;
  const visibleCount =
    columnCount <= fittingCount ? columnCount : Math.max(Math.round(fittingCount) - 0.5, 1);
  const cellWidth = Math.min(availableWidth / visibleCount - CELL_GAP, MAX_CELL_WIDTH * fontScale);
  const contentWidth = nameWidth + columnCount * (cellWidth + CELL_GAP) + SPACING.lg;
  return { nameWidth, cellWidth, contentWidth: Math.max(contentWidth, width) };
}
