/** Groups playbook pages into their sections. */
import type { PlaybookPageSummary } from '../api';

export interface PlaybookSection {
  name: string;
  pages: PlaybookPageSummary[];
}

/** Sections are ordered by their first page. Names that differ only in case are one section. */
export function groupPagesBySection(pages: readonly PlaybookPageSummary[]): PlaybookSection[] {
  const sections = new Map<string, PlaybookSection>();
  for (const page of pages) {
    const key = page.section.toLowerCase();
    const section = sections.get(key) ?? { name: page.section, pages: [] };
    section.pages.push(page);
    sections.set(key, section);
  }
  return [...sections.values()];
}
