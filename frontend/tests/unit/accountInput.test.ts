/** Hex codes and email links as people type or paste them. */
import { normalizeHexColor } from '../../src/utils/color';
import { parseEmailLink } from '../../src/utils/emailLinks';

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
