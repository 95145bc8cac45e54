/** Detects a concurrent edit of an SOP or a playbook page. */

/** A newer version with the same `editId` is the editor's own save, whose reply was lost. */
export function hasVersionConflict(
  document: { version: number; editId: string | null },
  baseVersion: number | null,
  editId: string,
): boolean {
  return document.version !== baseVersion && document.editId !== editId;
}
