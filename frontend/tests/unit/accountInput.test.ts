/** Hex codes and email links as people type or paste them. */
import { normalizeHexColor } from '../../src/utils/color';
import { parseEmailLink } from '../../src/utils/emailLinks';
import { searchMembers } from '../../src/utils/searchMembers';

const TOKEN = 'ab'.repeat(32);
const LINK = `https://stepwell.example/auth/email/link?action=reset-password&token=${TOKEN}`;

it.each([
  [' 0a7f5a ', '#0A7F5A'],
  ['#fd0', '#FFDD00'],
  ['#0A7F5', null],
  ['green', null],
])('normalizes the hex code "%s" to %s', (text, expectedColor) => {
  expect(normalizeHexColor(text)).toBe(expectedColor);
});

it.each([
  ['surrounding text', `Open <${LINK}> now`],
  ['a redirect around it', `https://filter.example/?url=${encodeURIComponent(LINK)}&id=1`],
])('parses an email link with %s', (_name, text) => {
  expect(parseEmailLink(text)).toEqual({ action: 'reset-password', token: TOKEN });
});

it('returns null for a truncated email link', () => {
  expect(parseEmailLink(LINK.slice(0, -1))).toBeNull();
});

it.each(['07700 900123', '0044 7700-900123', '+44 (0)7700 900123', 'forklift', 'zoe employee'])(
  'finds a member by "%s"',
  (searchText) => {
    const otherMember = {
      displayName: 'Sam',
      appRole: 'employee',
      jobRoleId: null,
      phone: '+447700900999',
      email: null,
    } as const;
    const driver = {
      ...otherMember,
      displayName: 'Zoë',
      jobRoleId: 'driver',
      phone: '+447700900123',
    };
    const jobRoles = [{ id: 'driver', name: 'Forklift driver' }];

    expect(searchMembers([driver, otherMember], jobRoles, searchText)).toEqual([driver]);
  },
);
