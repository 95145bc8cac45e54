/** Reusable checklists. A task holds a copy of the items, so no change here affects a task. */
import { toJsonb } from '../../db/expressions.js';
import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { createNotFoundError } from '../../errors.js';
import type {
  ChecklistTemplate,
  ChecklistTemplateInput,
  CreateChecklistTemplateInput,
} from '../../schemas/checklistTemplates.js';
import { nameCursorSchema, type PageQuery } from '../../schemas/common.js';
import type { MemberContext } from '../context.js';

const TEMPLATE_COLUMNS = ['id', 'name', 'items'] as const;

export async function listChecklistTemplates(
  { db, caller }: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<ChecklistTemplate>> {
  let query = db
    .selectFrom('checklistTemplates')
    .select(TEMPLATE_COLUMNS)
    .where('workspaceId', '=', caller.workspaceId);
  if (cursor) {
    const [name, id] = decodeCursor(cursor, nameCursorSchema);
    query = query.where((eb) => eb(eb.refTuple('name', 'id'), '>', eb.tuple(name, id)));
  }
  const rows = await query
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (template) => [template.name, template.id]);
}

export function createChecklistTemplate(
  { db, caller }: MemberContext,
  { id, name, items }: CreateChecklistTemplateInput,
): Promise<ChecklistTemplate> {
  return db
    .insertInto('checklistTemplates')
    .values({ workspaceId: caller.workspaceId, id, name, items: toJsonb(items) })
    .returning(TEMPLATE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function replaceChecklistTemplate(
  { db, caller }: MemberContext,
  id: string,
  { name, items }: ChecklistTemplateInput,
): Promise<ChecklistTemplate> {
  return db
    .updateTable('checklistTemplates')
    .set({ name, items: toJsonb(items) })
    .where('workspaceId', '=', caller.workspaceId)
    .where('id', '=', id)
    .returning(TEMPLATE_COLUMNS)
    .executeTakeFirstOrThrow(() => createNotFoundError('checklist template', id));
}

export async function deleteChecklistTemplate(
  { db, caller }: MemberContext,
  id: string,
): Promise<void> {
  await db
    .deleteFrom('checklistTemplates')
    .where('workspaceId', '=', caller.workspaceId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('checklist template', id));
}
