/** Names the activities to which SOPs belong. */
import type { JobRole } from '../api';

/** Maps each SOP id to labels such as "Forklift operator · Start of shift". */
export function indexActivityLabels(jobRoles: JobRole[]): Map<string, string[]> {
  const labelsBySopId = new Map<string, string[]>();
  for (const jobRole of jobRoles) {
    for (const { name, sopIds } of jobRole.activities) {
      for (const sopId of sopIds) {
        labelsBySopId.set(sopId, [
          ...(labelsBySopId.get(sopId) ?? []),
          `${jobRole.name} · ${name}`,
        ]);
      }
    }
  }
  return labelsBySopId;
}
