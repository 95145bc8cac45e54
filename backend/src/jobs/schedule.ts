/** The background jobs. Each is one idempotent service call. */
import { applyAllAbsences } from '../services/absences/applyAbsences.js';
import { deleteExpiredCredentials } from '../services/auth/deleteExpiredCredentials.js';
import type { Dependencies } from '../services/context.js';
import { generateKpiTasks } from '../services/kpis/kpiTasks.js';
import { deleteUnreferencedMedia } from '../services/media/deleteUnreferencedMedia.js';
import { generateSeriesTasks } from '../services/series/advanceSeries.js';
import { markOverdueTasks } from '../services/tasks/markOverdueTasks.js';

export interface JobDefinition {
  name: string;
  /** A cron expression in UTC. */
  cron: string;
  run(dependencies: Dependencies): Promise<void>;
}

export const JOBS: JobDefinition[] = [
  { name: 'generate_series_tasks', cron: '* * * * *', run: generateSeriesTasks },
  { name: 'generate_kpi_tasks', cron: '* * * * *', run: generateKpiTasks },
  { name: 'apply_absences', cron: '* * * * *', run: applyAllAbsences },
  { name: 'mark_overdue_tasks', cron: '* * * * *', run: markOverdueTasks },
  { name: 'delete_expired_credentials', cron: '17 * * * *', run: deleteExpiredCredentials },
  { name: 'delete_unreferenced_media', cron: '43 3 * * *', run: deleteUnreferencedMedia },
];
