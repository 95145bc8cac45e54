/** Copies a starter pack into the workspace, once. A record that has the same name is kept. */
import { getNameKey, indexByName } from '../../policies/names.js';
import type { StarterPackId } from '../../schemas/setup.js';
import { createChecklistTemplate } from '../checklists/checklistTemplates.js';
import type { MemberContext } from '../context.js';
import { getJobRole } from '../jobRoles/readJobRoles.js';
import { createJobRole, updateJobRole } from '../jobRoles/writeJobRoles.js';
import { createKpi } from '../kpis/writeKpis.js';
import { createPlaybookPage } from '../playbook/playbookPages.js';
import { createSop } from '../sops/writeSops.js';
import { runTransaction } from '../transaction.js';
import { lockWorkspaceAsAdmin } from '../workspaces/workspaces.js';
import { getExistingContent, getExistingKpis } from './existingContent.js';
import type { PackDefinition, PackJobRole, PackSop } from './packDefinition.js';
import { STARTER_PACKS } from './packs/index.js';

function renderTopics(topics: PackDefinition['playbookPage']['topics']): string {
  return topics
    .map(
      ({ heading, points }) => `<h2>${heading}</h2><ul><li>${points.join('</li><li>')}</li></ul>`,
    )
    .join('');
}

/** An existing job role gains the activities and KPIs that it lacks, and is otherwise unchanged. */
async function addJobRole(
  context: MemberContext,
  { activities, kpis, ...fields }: PackJobRole,
  existingId: string | undefined,
  sopIds: Map<PackSop, string>,
): Promise<void> {
  const jobRole = existingId
    ? await getJobRole(context, existingId)
    : await createJobRole(context, fields);
  const existingActivities = indexByName(jobRole.activities);
  const newActivities = activities
    .filter(({ name }) => !existingActivities.has(getNameKey(name)))
    .map(({ name, sops }) => ({ name, sopIds: sops.flatMap((sop) => sopIds.get(sop) ?? []) }));
  await updateJobRole(context, jobRole.id, {
    activities: [...jobRole.activities, ...newActivities],
  });

  const existingKpis = await getExistingKpis(context, jobRole.id);
  for (const kpi of kpis) {
    if (existingKpis.has(getNameKey(kpi.name))) continue;
    await createKpi(context, { ...kpi, jobRoleId: jobRole.id });
  }
}

async function addContent(context: MemberContext, pack: PackDefinition): Promise<void> {
  const existing = await getExistingContent(context);

  const sopIds = new Map<PackSop, string>();
  for (const sop of pack.sops) {
    const input = { title: sop.title, steps: sop.steps.map((text) => ({ text })) };
    const { id } = existing.sops.get(getNameKey(sop.title)) ?? (await createSop(context, input));
    sopIds.set(sop, id);
  }
  for (const jobRole of pack.jobRoles) {
    await addJobRole(context, jobRole, existing.jobRoles.get(getNameKey(jobRole.name))?.id, sopIds);
  }
  for (const template of pack.checklistTemplates) {
    if (existing.templates.has(getNameKey(template.name))) continue;
    await createChecklistTemplate(context, template);
  }
  const { section, title, topics } = pack.playbookPage;
  if (!existing.pages.has(getNameKey(title))) {
    await createPlaybookPage(context, { section, title, bodyHtml: renderTopics(topics) });
  }
}

export function addStarterPack(context: MemberContext, packId: StarterPackId): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockWorkspaceAsAdmin(transaction);
    const insertedRow = await transaction.db
      .insertInto('addedStarterPacks')
      .values({ workspaceId: context.caller.workspaceId, packId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('packId')
      .executeTakeFirst();
    if (insertedRow) await addContent(transaction, STARTER_PACKS[packId]);
  });
}
