/** The workspace's own content by name, so that a starter pack adds no second record of a name. */
import { indexByName } from '../../policies/names.js';
import type { MemberContext } from '../context.js';

type NameIndex = Map<string, { id: string; name: string }>;

export async function getExistingContent({
  db,
  caller,
}: MemberContext): Promise<Record<'jobRoles' | 'sops' | 'templates' | 'pages', NameIndex>> {
  const { workspaceId } = caller;
  const jobRoles = db
    .selectFrom('jobRoles')
    .select(['id', 'name'])
    .where('workspaceId', '=', workspaceId)
    .where('deletedAt', 'is', null);
  const sops = db
    .selectFrom('sops')
    .select(['id', 'title as name'])
    .where('workspaceId', '=', workspaceId)
    .where('deletedAt', 'is', null);
  const templates = db
    .selectFrom('checklistTemplates')
    .select(['id', 'name'])
    .where('workspaceId', '=', workspaceId);
  const pages = db
    .selectFrom('playbookPages')
    .select(['id', 'title as name'])
    .where('workspaceId', '=', workspaceId);
  return {
    jobRoles: indexByName(await jobRoles.execute()),
    sops: indexByName(await sops.execute()),
    templates: indexByName(await templates.execute()),
    pages: indexByName(await pages.execute()),
  };
}

export async function getExistingKpis(
  { db, caller }: MemberContext,
  jobRoleId: string,
): Promise<NameIndex> {
  return indexByName(
    await db
      .selectFrom('kpis')
      .select(['id', 'name'])
      .where('workspaceId', '=', caller.workspaceId)
      .where('jobRoleId', '=', jobRoleId)
      .execute(),
  );
}
