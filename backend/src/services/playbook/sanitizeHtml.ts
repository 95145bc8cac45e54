/** Reduces HTML to the formatting that a playbook page may hold. */
import { FilterXSS } from 'xss';

const PLAIN_TAGS = [
  ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'p', 'div', 'br', 'hr', 'blockquote', 'pre', 'code'],
  ...['b', 'strong', 'i', 'em', 'u', 's', 'del', 'sub', 'sup', 'ul', 'li'],
  // The editor makes no tables, but a pasted one must stay readable.
  ...['table', 'thead', 'tbody', 'tr'],
];

const LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)/;

const filter = new FilterXSS({
  allowList: {
    ...Object.fromEntries(PLAIN_TAGS.map((tag) => [tag, []])),
    a: ['href'],
    ol: ['start'],
    td: ['colspan', 'rowspan'],
    th: ['colspan', 'rowspan'],
  },
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style', 'title'],
  // An empty string drops the attribute; undefined applies the allow list.
  onTagAttr: (_tag, name, value) => (name === 'href' && !LINK_PATTERN.test(value) ? '' : undefined),
});

export function sanitizeHtml(html: string): string {
  return filter.process(html);
}
