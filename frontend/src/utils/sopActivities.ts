/** Names the job roles and activities to which SOPs belong. */
import type { JobRole } from '../api';

interface SopActivities {
  jobRoleNames: string[];
  activityNames: string[];
}

/** Keyed by SOP id. An SOP without an activity has no entry. */
export function indexSopActivities(jobRoles: JobRole[]): Map<string, SopActivities> {
  const activitiesBySopId = new Map<string, SopActivities>();
  for (const jobRole of jobRoles) {
    for (const { name, sopIds } of jobRole.activities) {
      for (const sopId of sopIds) {
        const activities = activitiesBySopId.get(sopId) ?? { jobRoleNames: [], activityNames: [] };
        if (!activities.jobRoleNames.includes(jobRole.name))
          activities.jobRoleNames.push(jobRole.name);
        activities.activityNames.push(name);
        activitiesBySopId.set(sopId, activities);
      }
    }
  }
  return activitiesBySopId;
}
