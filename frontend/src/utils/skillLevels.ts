/** The five skill levels and their names on screen. */

export const SKILL_LEVEL_NAMES = ['Beginner', 'Basic', 'Competent', 'Advanced', 'Expert'];

/** "Competent, 3 of 5" */
export function describeSkillLevel(level: number): string {
  return `${SKILL_LEVEL_NAMES[level - 1] ?? 'Level'}, ${level} of ${SKILL_LEVEL_NAMES.length}`;
}
