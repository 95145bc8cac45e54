/** The HTML that a playbook page may hold. */
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sanitizeHtml } from '../../src/services/playbook/sanitizeHtml.js';

const HTML_FRAGMENTS = [
  ...['<', '>', '</', '"', "'", '=', ' ', '\n', '/', '<!--', '-->', '&quot;', 'text'],
  ...['<a ', '<p ', '<img ', '<script>', '</script>', '<style>', '<svg>', ' onclick='],
  ...[' href="', " href='", 'https://', 'javascript:'],
];
const SAFE_TAG_PATTERN = /<\/?[ap]>|<a href="https:\/\/[^"<>]*">/g;

describe('sanitizeHtml', () => {
  it.each([
    '<h2>Fire</h2><p><b>Leave</b> <i>now</i>.<br></p><ol><li>Walk</li></ol><ul><li>Wait</li></ul>',
    '<a href="https://example.com/?a=1&amp;b=2">Map</a>',
    '<a href="mailto:o\'neil@example.com">Mail</a><a href="tel:+12025550100">Call</a>',
    '<p>Keep it &lt; 5 °C &amp; dry, Zoë</p>',
  ])('keeps %s', (html) => {
    expect(sanitizeHtml(html)).toBe(html);
  });

  it.each([
    ['<p style="color:red" onclick="run()">A</p>', '<p>A</p>'],
    ['<ol start=4 onclick="run()"><li>A</li></ol>', '<ol start="4"><li>A</li></ol>'],
    ['A<script>run()</script><style>p{}</style>', 'A'],
    ['A<img src="https://example.com/a.png" onerror="run()">', 'A'],
    ['<iframe src="https://example.com"></iframe><span>A</span>', 'A'],
    ['<meta http-equiv="refresh" content="0;url=https://example.com">A', 'A'],
    ['<a href="javascript:run()">A</a>', '<a>A</a>'],
    ['<a href="&#106;avascript:run()">A</a>', '<a>A</a>'],
    ['<a href="data:text/html,A">A</a>', '<a>A</a>'],
    ['<A target=_blank HREF=https://example.com>A</A>', '<a href="https://example.com">A</a>'],
    [`<a href='https://example.com/"x'>A</a>`, '<a href="https://example.com/%22x">A</a>'],
  ])('reduces %s to %s', (html, expected) => {
    expect(sanitizeHtml(html)).toBe(expected);
  });

  it('reduces a tag with 500 KB of attributes', () => {
    expect(sanitizeHtml(`<p ${'a '.repeat(250_000)}>A</p>`)).toBe('<p>A</p>');
  });

  it('emits only allowed tags for malformed markup', () => {
    const fragments = fc.array(fc.constantFrom(...HTML_FRAGMENTS), { maxLength: 30, size: 'max' });
    fc.assert(
      fc.property(fragments, (parts) => {
        expect(sanitizeHtml(parts.join('')).replace(SAFE_TAG_PATTERN, '')).not.toContain('<');
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
