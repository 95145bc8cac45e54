/** Per-field merging: the write that arrives later wins, and reports what it replaced. */
import { isDeepStrictEqual } from 'node:util';

import type { FieldChange } from '../schemas/taskEvents.js';

export interface FieldDiff<Values> {
  values: Partial<Values>;
  changes: FieldChange[];
}

/** Returns the `fields` that `requested` sets to something other than their `current` value. */
export function diffFields<Values, Field extends keyof Values & string>(
  current: Values,
  requested: NoInfer<Partial<Pick<Values, Field>>>,
  fields: readonly Field[],
): FieldDiff<Pick<Values, Field>> {
  const diff: FieldDiff<Pick<Values, Field>> = { values: {}, changes: [] };
  for (const field of fields) {
    const newValue = requested[field];
    if (newValue === undefined || isDeepStrictEqual(newValue, current[field])) continue;
    diff.values[field] = newValue;
    diff.changes.push({ field, oldValue: current[field], newValue });
  }
  return diff;
}

/**
 * Returns the fields of `changes` whose latest write came from a session other than `sessionId`.
 * `unseenEvents` are the events after the writer's baseVersion, oldest first.
 */
export function getOverwrittenFields(
  changes: FieldChange[],
  unseenEvents: { sessionId: string | null; changes: FieldChange[] }[],
  sessionId: string,
): string[] {
  return changes
    .map(({ field }) => field)
    .filter((field) => {
      const latestEvent = unseenEvents.findLast((event) =>
        event.changes.some((change) => change.field === field),
      );
      return latestEvent !== undefined && latestEvent.sessionId !== sessionId;
    });
}
