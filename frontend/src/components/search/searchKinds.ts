/** The kinds of search result, in display order. */
import type { SearchKind } from '../../api';

export const SEARCH_KINDS: { value: SearchKind; label: string }[] = [
  { value: 'tasks', label: 'Tasks' },
  { value: 'sops', label: 'SOPs' },
  { value: 'assets', label: 'Assets' },
  { value: 'playbookPages', label: 'Playbook' },
  { value: 'comments', label: 'Comments' },
];
