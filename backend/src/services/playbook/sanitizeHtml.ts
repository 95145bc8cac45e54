/** Reduces HTML to the formatting that a playbook page may hold. */
import { FilterXSS } from 'xss';

const ALLOWED_TAGS = [
  ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'p', 'div', 'br', 'hr', 'blockquote', 'pre', 'code'],
  ...['a', 'b', 'strong', 'i', 'em', 'u', 's', 'del', 'sub', 'sup', 'ul', 'ol', 'li'],
  ...['table', 'thead', 'tbody', 'tr', 'th', 'td'],
];

const HREF_PATTERN = /\shref=(?:"([^"]*)"|'([^']*)'|([^\s"'>]+))/i;
const ALLOWED_URL_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;

function buildLinkTag(tagHtml: string): string {
  const [, doubleQuoted, singleQuoted, unquoted = ''] = HREF_PATTERN.exec(tagHtml) ?? [];
  const url = (doubleQuoted ?? singleQuoted ?? unquoted).trim();
  if (!ALLOWED_URL_PATTERN.test(url)) return '<a>';
  return `<a href="${url.replace(/["<>]/g, encodeURIComponent)}">`;
}

function buildOrderedListTag(tagHtml: string): string {
  const [, start] = /\sstart=["']?(\d{1,6})/i.exec(tagHtml) ?? [];
  return start ? `<ol start="${start}">` : '<ol>';
}

const filter = new FilterXSS({
  allowList: Object.fromEntries(ALLOWED_TAGS.map((tag) => [tag, []])),
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style', 'title'],
  // Allowed tags are rebuilt here, because the library's attribute parser takes quadratic time:
  // one tag with 20 KB of attributes would block the event loop for seconds.
  onTag: (tag, tagHtml, { isWhite, isClosing }) => {
    if (!isWhite) return undefined;
    if (isClosing) return `</${tag}>`;
    if (tag === 'ol') return buildOrderedListTag(tagHtml);
    return tag === 'a' ? buildLinkTag(tagHtml) : `<${tag}>`;
  },
});

export function sanitizeHtml(html: string): string {
  return filter.process(html);
}
