/** The values and rules of the playbook page editor. */
import * as v from 'valibot';

import type { PlaybookPage } from '../api';
import { createNameSchema } from './validation';

const MAX_PAGE_KILOBYTES = 500;

export const PLAYBOOK_PAGE_SCHEMA = v.object({
  /** Null for a new page. */
  baseVersion: v.nullable(v.number()),
  editId: v.string(),
  title: createNameSchema('Enter a title.'),
  section: createNameSchema('Enter or choose a section.'),
  bodyHtml: v.pipe(
    v.string(),
    v.maxBytes(
      MAX_PAGE_KILOBYTES * 1024,
      `A page holds up to ${MAX_PAGE_KILOBYTES} KB. Move some of it to another page.`,
    ),
  ),
});

export type PlaybookPageValues = v.InferInput<typeof PLAYBOOK_PAGE_SCHEMA>;

export function createPlaybookPageValues(
  page: PlaybookPage | undefined,
  editId: string,
): PlaybookPageValues {
  const { version = null, title = '', section = '', bodyHtml = '' } = page ?? {};
  return { baseVersion: version, editId, title, section, bodyHtml };
}
