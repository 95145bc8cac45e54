/** Tracks the mentions in a comment while it is typed, and finds them in a posted one. */
import type { Member, Task } from '../api';

/** `text.slice(start, end)` is "@" and the member's name. */
interface Mention {
  memberId: string;
  start: number;
  end: number;
}

export interface CommentDraft {
  text: string;
  mentions: Mention[];
  /** The index after the latest edit. */
  caretIndex: number;
}

export const EMPTY_COMMENT_DRAFT: CommentDraft = { text: '', mentions: [], caretIndex: 0 };

// The "@" starts a word, so that an email address does not match.
const MENTION_SEARCH_PATTERN = /(?:^|[\s(])@(?!\s)([^@\n]{0,40})$/;

function countLeadingMatches(maxCount: number, isMatch: (index: number) => boolean): number {
  let count = 0;
  while (count < maxCount && isMatch(count)) count++;
  return count;
}

/** Moves the mentions that follow the edited range, and drops those that it changes. */
export function applyTextChange(
  { text: oldText, mentions: oldMentions }: CommentDraft,
  text: string,
): CommentDraft {
  const minLength = Math.min(oldText.length, text.length);
  const prefixLength = countLeadingMatches(minLength, (index) => oldText[index] === text[index]);
  const suffixLength = countLeadingMatches(
    minLength,
    (index) => oldText.at(-index - 1) === text.at(-index - 1),
  );
  const offset = text.length - oldText.length;

  const unmovedMentions = oldMentions.filter(({ end }) => end <= prefixLength);
  const movedMentions = oldMentions
    .filter(({ start, end }) => end > prefixLength && start >= oldText.length - suffixLength)
    .map((mention) => ({ ...mention, start: mention.start + offset, end: mention.end + offset }))
    .filter(({ start }) => unmovedMentions.every(({ end }) => end <= start));
  return {
    text,
    mentions: [...unmovedMentions, ...movedMentions],
    caretIndex: text.length - Math.min(suffixLength, minLength - prefixLength),
  };
}

/** Returns the text between an unfinished "@" and the caret, or null if there is none. */
export function findMentionSearchText({ text, mentions, caretIndex }: CommentDraft): string | null {
  const searchText = MENTION_SEARCH_PATTERN.exec(text.slice(0, caretIndex))?.[1];
  if (searchText === undefined) return null;
  const searchStart = caretIndex - searchText.length - 1;
  return mentions.some(({ start }) => start === searchStart) ? null : searchText;
}

/** Replaces the unfinished "@" and its search text with a mention of `member`. */
export function insertMention(
  { text, mentions, caretIndex }: CommentDraft,
  member: Pick<Member, 'id' | 'displayName'>,
): CommentDraft {
  const start = text.lastIndexOf('@', caretIndex - 1);
  const prefix = `${text.slice(0, start)}@${member.displayName} `;
  const offset = prefix.length - caretIndex;
  const otherMentions = mentions.map((mention) =>
    mention.start < start
      ? mention
      : { ...mention, start: mention.start + offset, end: mention.end + offset },
  );
  return {
    text: prefix + text.slice(caretIndex),
    mentions: [...otherMentions, { memberId: member.id, start, end: prefix.length - 1 }],
    caretIndex: prefix.length,
  };
}

/** Splits `body` so that the entries at odd indexes are the mentions of `names`. */
export function splitByMentions(body: string, names: string[]): string[] {
  if (names.length === 0) return [body];
  const patterns = [...names]
    .sort((a, b) => b.length - a.length)
    .map((name) => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return body.split(new RegExp(`(@(?:${patterns.join('|')}))`));
}

function listManagerChainIds(members: Member[], memberId: string): string[] {
  const chainIds: string[] = [];
  const findManagerId = (id: string): string | null | undefined =>
    members.find((member) => member.id === id)?.managerId;
  for (let id = findManagerId(memberId); id && !chainIds.includes(id); id = findManagerId(id)) {
    chainIds.push(id);
  }
  return chainIds;
}

/** On a private task, only the members who may see it can be mentioned. */
export function listMentionableMembers(members: Member[], task: Task): Member[] {
  if (!task.isPrivate) return members;
  const participantIds = [task.assigneeId, task.kpiId ? null : task.creatorId, ...task.followerIds];
  const chainIds = listManagerChainIds(members, task.assigneeId);
  return members.filter(
    ({ id, appRole }) =>
      participantIds.includes(id) ||
      appRole === 'admin' ||
      (appRole === 'manager' && chainIds.includes(id)),
  );
}
