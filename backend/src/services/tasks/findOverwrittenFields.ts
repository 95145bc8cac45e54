/** Finds the fields in which a write replaces another session's newer value. */
import { getOverwrittenFields } from '../../policies/fieldMerge.js';
import type { FieldChange } from '../../schemas/taskEvents.js';
import type { TaskWrite } from './writeTask.js';

interface FieldWrite {
  baseVersion: number | undefined;
  changes: FieldChange[];
  /** Set when the fields belong to a checklist item. */
  itemId?: string;
}

/** Call before the write's own event is recorded. */
export async function findOverwrittenFields(
  { db, session, task }: TaskWrite,
  { baseVersion, changes, itemId }: FieldWrite,
): Promise<string[]> {
  if (baseVersion === undefined || baseVersion >= task.version) return [];
  let query = db
    .selectFrom('taskEvents')
    .select(['sessionId', 'changes'])
    .where('workspaceId', '=', task.workspaceId)
    .where('taskId', '=', task.id)
    .where('version', '>', baseVersion);
  if (itemId) query = query.where('subjectId', '=', itemId);
  return getOverwrittenFields(changes, await query.orderBy('version').execute(), session.id);
}
