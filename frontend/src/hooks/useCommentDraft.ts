/** The unsent text and mentions of a comment or reply. They survive a restart. */
import { useMemo } from 'react';

import { EMPTY_COMMENT_DRAFT, type CommentDraft } from '../utils/mentions';
import { useDraft } from './useDraft';

export function useCommentDraft(
  taskId: string,
  parentId: string | null,
): [draft: CommentDraft, setDraft: (draft: CommentDraft) => void] {
  const [json, setJson] = useDraft(`comment:${parentId ?? taskId}`);
  const draft = useMemo(
    () => (json ? (JSON.parse(json) as CommentDraft) : EMPTY_COMMENT_DRAFT),
    [json],
  );
  return [draft, (nextDraft) => setJson(nextDraft.text ? JSON.stringify(nextDraft) : '')];
}
