/** Writes src/db/tables.generated.ts from a temporary database with every migration applied. */
import { Cli } from 'kysely-codegen';

import { createMigratedDatabase, dropDatabase } from '../dev/databases.js';

/** The TypeScript type of each jsonb column, as `<file in src/schemas>.<exported type>`. */
const JSON_COLUMN_TYPES: Record<string, string> = {
  'checklist_templates.items': 'checklists.ChecklistItemDefinition[]',
  'kpis.checklist_items': 'checklists.ChecklistItemDefinition[]',
  'job_roles.skills': 'jobRoles.Skill[]',
  'task_events.changes': 'taskEvents.FieldChange[]',
  'task_series.checklist_items': 'checklists.ChecklistItemInput[]',
  'task_series.recurrence_rule': 'recurrence.RecurrenceRule',
  'tasks.recurrence_rule': 'recurrence.RecurrenceRule | null',
  'workspaces.notify_prefs': 'Generated<workspaces.NotifyPrefs>',
};

const columns = Object.fromEntries(
  Object.entries(JSON_COLUMN_TYPES).map(([column, type]) => [
    column,
    type.replace(/(\w+)\./, "import('../schemas/$1.js')."),
  ]),
);

const url = await createMigratedDatabase();
try {
  await new Cli().generate({
    url,
    dialect: 'postgres',
    outFile: 'src/db/tables.generated.ts',
    includePattern: 'public.*',
    camelCase: true,
    dateParser: 'string',
    numericParser: 'number',
    typeMapping: { int8: 'number', numeric: 'number', timestamptz: 'Date' },
    overrides: { columns },
  });
} finally {
  await dropDatabase(url);
}
