/** Mention tracking in a comment draft, and the members who can be mentioned. */
import type { Member } from '../../src/api';
import {
  applyTextChange,
  EMPTY_COMMENT_DRAFT,
  findMentionSearchText,
  insertMention,
  listMentionableMembers,
  splitByMentions,
  type CommentDraft,
} from '../../src/utils/mentions';
import { buildTask } from '../support/taskFixtures';

function appendText(draft: CommentDraft, text: string) {
  return applyTextChange(draft, draft.text + text);
}

function appendMention(draft: CommentDraft, id: string) {
  return insertMention(appendText(draft, '@sa'), { id, displayName: 'Sam Test' });
}

function listMentions({ text, mentions }: CommentDraft) {
  return mentions.map(({ memberId, start, end }) => `${memberId}: ${text.slice(start, end)}`);
}

const DRAFT_WITH_DUPLICATE_NAMES = appendMention(
  appendMention(EMPTY_COMMENT_DRAFT, 'first'),
  'second',
);

it.each([
  ['@', ''],
  ['Ask @Zoë O', 'Zoë O'],
  ['Write to a@example.com', null],
  ['Meet @ 5', null],
])('finds in %p the search text %p', (text, expectedSearchText) => {
  expect(findMentionSearchText(appendText(EMPTY_COMMENT_DRAFT, text))).toBe(expectedSearchText);
});

it('finds no search text after a picked mention', () => {
  expect(findMentionSearchText(DRAFT_WITH_DUPLICATE_NAMES)).toBeNull();
});

it('keeps the mentions when text is inserted before them', () => {
  const draft = applyTextChange(DRAFT_WITH_DUPLICATE_NAMES, 'Hi @Sam Test @Sam Test ');

  expect(listMentions(draft)).toEqual(['first: @Sam Test', 'second: @Sam Test']);
});

it.each([
  ['@Sam Tes @Sam Test ', 'second: @Sam Test'],
  ['@Sam Test @Sam Tes ', 'first: @Sam Test'],
  ['@Sam Test ', 'first: @Sam Test'],
])('drops only the edited one of two equal names in %p', (text, expectedMention) => {
  expect(listMentions(applyTextChange(DRAFT_WITH_DUPLICATE_NAMES, text))).toEqual([
    expectedMention,
  ]);
});

it('inserts a mention in the middle of the text', () => {
  const draft = applyTextChange(DRAFT_WITH_DUPLICATE_NAMES, '@Sam Test and @z@Sam Test ');

  const result = insertMention(draft, { id: 'third', displayName: 'Zoë' });

  expect(result.text).toBe('@Sam Test and @Zoë @Sam Test ');
  expect(listMentions(result)).toEqual(['first: @Sam Test', 'second: @Sam Test', 'third: @Zoë']);
});

it('splits a comment at the longest matching name, taken literally', () => {
  expect(splitByMentions('Hi @Sam (nights), @Sam', ['Sam', 'Sam (nights)'])).toEqual([
    'Hi ',
    '@Sam (nights)',
    ', ',
    '@Sam',
    '',
  ]);
});

it("offers only the participants and the assignee's managers on a private task", () => {
  const members = [
    { id: 'assignee', appRole: 'employee', managerId: 'manager' },
    { id: 'colleague', appRole: 'employee', managerId: 'manager' },
    { id: 'manager', appRole: 'manager', managerId: 'director' },
    { id: 'director', appRole: 'manager' },
    { id: 'otherManager', appRole: 'manager' },
    { id: 'admin', appRole: 'admin' },
  ] as Member[];
  const task = buildTask({ isPrivate: true, assigneeId: 'assignee', creatorId: 'assignee' });

  expect(listMentionableMembers(members, task).map(({ id }) => id)).toEqual([
    'assignee',
    'manager',
    'director',
    'admin',
  ]);
});
