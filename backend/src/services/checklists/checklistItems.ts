/** Reads and writes the rows of a task's checklist. */
import { randomUUID } from 'node:crypto';

import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../db/database.js';
import { toJsonb } from '../../db/expressions.js';
import { EMPTY_ANSWER } from '../../policies/checklist.js';
import type { ChecklistItem, ChecklistItemInput } from '../../schemas/checklists.js';
import type { TaskKey } from '../tasks/writeTask.js';

/** The columns of a checklist item inside a JSON aggregate, where names are not converted. */
export const CHECKLIST_ITEM_COLUMNS = sql`
  id, "order", label, kind, required, min, max, unit, options, checked, result, note,
  expected_min as "expectedMin", expected_max as "expectedMax", is_kpi_source as "isKpiSource",
  number_value as "numberValue", text_value as "textValue", photo_key as "photoKey",
  photo_source as "photoSource"`;

export function createUnansweredItem(input: ChecklistItemInput, order: number): ChecklistItem {
  return {
    ...input,
    ...EMPTY_ANSWER,
    id: input.id ?? randomUUID(),
    order,
    isKpiSource: false,
    photoSource: null,
  };
}

export function listChecklistItems(db: Database, task: TaskKey): Promise<ChecklistItem[]> {
  return db
    .selectFrom('checklistItems')
    .selectAll()
    .where('workspaceId', '=', task.workspaceId)
    .where('taskId', '=', task.id)
    .orderBy('order')
    .execute();
}

export function buildItemInsert(task: TaskKey, items: ChecklistItem[]): RawBuilder<unknown> {
  return sql`
    insert into checklist_items (
      workspace_id, task_id, id, "order", label, kind, required, min, max, expected_min,
      expected_max, unit, options, is_kpi_source, checked, number_value, text_value, result, note,
      photo_key, photo_source
    )
    select ${task.workspaceId}, ${task.id}, item.*
    from jsonb_to_recordset(${toJsonb(items)}) as item (
      id uuid, "order" integer, label text, kind checklist_item_kind, required boolean, min numeric,
      max numeric, "expectedMin" numeric, "expectedMax" numeric, unit text, options text[],
      "isKpiSource" boolean, checked boolean, "numberValue" numeric, "textValue" text,
      result check_result, note text, "photoKey" uuid, "photoSource" photo_source
    )`;
}
