/** Every route of the API. */
import type { Route } from '../http/defineRoute.js';
import { checklistTemplateRoutes } from './checklistTemplates.js';
import { absenceRoutes } from './absences.js';
import { accountRoutes } from './account.js';
import { assetRoutes } from './assets.js';
import { authRoutes } from './auth.js';
import { collaborationRoutes } from './collaboration.js';
import { faultRoutes } from './faults.js';
import { healthRoutes } from './health.js';
import { jobRoleRoutes } from './jobRoles.js';
import { kpiResultRoutes } from './kpiResults.js';
import { kpiRoutes } from './kpis.js';
import { mediaRoutes } from './media.js';
import { memberRoutes } from './members.js';
import { playbookRoutes } from './playbook.js';
import { sopAcknowledgementRoutes } from './sopAcknowledgements.js';
import { sopRoutes } from './sops.js';
import { notificationRoutes } from './notifications.js';
import { proofRoutes } from './proof.js';
import { reviewRoutes } from './review.js';
import { searchRoutes } from './search.js';
import { setupRoutes } from './setup.js';
import { taskActionRoutes } from './taskActions.js';
import { taskAnswerRoutes } from './taskAnswers.js';
import { taskRoutes } from './tasks.js';
import { taskSeriesRoutes } from './taskSeries.js';
import { workspaceRoutes } from './workspaces.js';

// Express matches in order, so the most frequent requests come first.
export const routes: Route[] = [
  ...taskAnswerRoutes,
  ...taskRoutes,
  ...collaborationRoutes,
  ...taskActionRoutes,
  ...reviewRoutes,
  ...searchRoutes,
  ...proofRoutes,
  ...notificationRoutes,
  ...faultRoutes,
  ...absenceRoutes,
  ...mediaRoutes,
  ...kpiResultRoutes,
  ...kpiRoutes,
  ...taskSeriesRoutes,
  ...assetRoutes,
  ...sopRoutes,
  ...sopAcknowledgementRoutes,
  ...jobRoleRoutes,
  ...playbookRoutes,
  ...checklistTemplateRoutes,
  ...accountRoutes,
  ...memberRoutes,
  ...workspaceRoutes,
  ...setupRoutes,
  ...authRoutes,
  ...healthRoutes,
];
