/** Finds a member's mentions in the text of a comment. */

/**
 * Replaces each `@oldName`. `otherNames` are the names of the comment's other mentioned members:
 * text that matches one of them at least as fully is theirs, and stays.
 */
export function renameMention(
  body: string,
  oldName: string,
  newName: string,
  otherNames: string[],
): string {
  const competingNames = otherNames.filter((name) => name.startsWith(oldName));
  return body.replaceAll(`@${oldName}`, (mention, index: number) =>
    competingNames.some((name) => body.startsWith(`@${name}`, index)) ? mention : `@${newName}`,
  );
}
