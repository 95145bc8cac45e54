/** Reduces a form's values to its edits, so that a save keeps what others changed meanwhile. */

export function pickChangedFields<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field in values) {
    if (JSON.stringify(values[field]) !== JSON.stringify(initialValues[field])) {
      changes[field] = values[field];
    }
  }
  return changes;
}
