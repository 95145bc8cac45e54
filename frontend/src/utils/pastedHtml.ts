/** Converts clipboard HTML from Word, Google Docs or a web page to the tags that a playbook page keeps. */
import escapeHtml from 'escape-html';
import { parseFragment, type DefaultTreeAdapterTypes } from 'parse5';

import { parseLinkAddress } from './linkAddress';

type HtmlNode = DefaultTreeAdapterTypes.ChildNode;
type HtmlElement = DefaultTreeAdapterTypes.Element;

/** A style overrides its tag: Google Docs wraps a whole selection in `<b style="font-weight:normal">`. */
const INLINE_FORMATS = [
  { tag: 'b', sourceTags: ['b', 'strong'], property: 'font-weight', pattern: /bold|[6-9]00/ },
  { tag: 'i', sourceTags: ['i', 'em'], property: 'font-style', pattern: /italic|oblique/ },
  { tag: 's', sourceTags: ['s', 'del', 'strike'], property: 'text-decoration', pattern: /through/ },
  { tag: 'sup', sourceTags: ['sup'], property: 'vertical-align', pattern: /super/ },
  { tag: 'sub', sourceTags: ['sub'], property: 'vertical-align', pattern: /sub/ },
];

const OMITTED_TAG_PATTERN = /^(script|noscript|style|title|xml|svg|iframe|select)$/;
const PRESERVED_TAG_PATTERN = /^(ul|table|thead|tbody|tr|blockquote|pre|code|u)$/;
const PARAGRAPH_TAG_PATTERN = /^(p|div|h[1-6]|dt|dd|section|article|header|footer|figcaption)$/;
const BLANK_HTML_PATTERN = /^(\s|<br>)*$/;

function getAttribute(element: HtmlElement, name: string): string {
  return element.attrs.find((attribute) => attribute.name === name)?.value ?? '';
}

function getStyle(node: HtmlNode, property: string): string | undefined {
  if (!('tagName' in node)) return undefined;
  return new RegExp(`(?:^|;)\\s*${property}\\s*:\\s*([^;]*)`).exec(
    getAttribute(node, 'style'),
  )?.[1];
}

function getText(node: HtmlNode): string {
  if ('value' in node) return node.value;
  return 'childNodes' in node ? node.childNodes.map(getText).join('') : '';
}

function wrapInTag(content: string, tag: string): string {
  return `<${tag}>${content}</${tag}>`;
}

function openOrderedList(start: number): string {
  return start > 1 ? `<ol start="${start}">` : '<ol>';
}

function listFormatTags(element: HtmlElement, inheritedTags: string[]): string[] {
  return INLINE_FORMATS.filter(({ tag, sourceTags, property, pattern }) => {
    const value = getStyle(element, property);
    if (value) return pattern.test(value);
    return sourceTags.includes(element.tagName) || inheritedTags.includes(tag);
  }).map(({ tag }) => tag);
}

/** The editor has two heading levels, `h2` and `h3`. */
function getParagraphTag(tagName: string): string {
  if (/^h[12]$/.test(tagName)) return 'h2';
  if (/^h\d$/.test(tagName)) return 'h3';
  return tagName === 'p' ? 'p' : 'div';
}

function convertElement(element: HtmlElement, formatTags: string[]): string {
  const { tagName } = element;
  if (OMITTED_TAG_PATTERN.test(tagName) || getStyle(element, 'mso-list') === 'Ignore') return '';
  if (tagName === 'br' || tagName === 'hr') return `<${tagName}>`;

  const innerHtml = convertNodes(element.childNodes, listFormatTags(element, formatTags));
  const isPreformatted = getStyle(element, 'white-space')?.startsWith('pre');
  const content = isPreformatted ? innerHtml.replace(/\n/g, '<br>') : innerHtml;
  if (PRESERVED_TAG_PATTERN.test(tagName)) return wrapInTag(content, tagName);
  if (PARAGRAPH_TAG_PATTERN.test(tagName)) {
    return BLANK_HTML_PATTERN.test(content) ? '' : wrapInTag(content, getParagraphTag(tagName));
  }
  if (/^(li|td|th)$/.test(tagName)) return wrapInTag(unwrapParagraph(content), tagName);
  if (tagName === 'ol') {
    return `${openOrderedList(parseInt(getAttribute(element, 'start'), 10))}${content}</ol>`;
  }
  const href = tagName === 'a' ? getAttribute(element, 'href') : '';
  const url = href.includes(':') && parseLinkAddress(href);
  return url ? `<a href="${escapeHtml(url)}">${content}</a>` : content;
}

function unwrapParagraph(content: string): string {
  const [, innerHtml] = /^\s*<p>(.*)<\/p>\s*$/s.exec(content) ?? [];
  return innerHtml && !innerHtml.includes('<p>') ? innerHtml : content;
}

function convertNode(node: HtmlNode, formatTags: string[]): string {
  if ('tagName' in node) return convertElement(node, formatTags);
  const text = escapeHtml(getText(node));
  return text.trim() ? formatTags.reduce(wrapInTag, text) : text;
}

/** Word writes a list as sibling paragraphs, each with its level in a style and its marker as text. */
function convertNodes(nodes: HtmlNode[], formatTags: string[]): string {
  const closingTags: string[] = [];
  const closeLists = (level: number): string => closingTags.splice(level).reverse().join('');
  let markup = '';
  for (const node of nodes) {
    const content = convertNode(node, formatTags);
    if (closingTags.length > 0 && !content.trim()) continue;

    const listStyle = node.nodeName === 'p' ? getStyle(node, 'mso-list') : undefined;
    const level = Number(/level(\d)/.exec(listStyle ?? '')?.[1] ?? 0);
    markup += closeLists(level);
    while (closingTags.length < level) {
      const [, label] = /^\s*\(?(\w+)[.)]/.exec(getText(node)) ?? [];
      markup += label ? openOrderedList(Number(label)) : '<ul>';
      closingTags.push(label ? '</ol>' : '</ul>');
    }
    markup += level > 0 ? wrapInTag(unwrapParagraph(content), 'li') : content;
  }
  return markup + closeLists(0);
}

export function convertPastedHtml(clipboardHtml: string): string {
  return convertNodes(parseFragment(clipboardHtml).childNodes, []).trim().replace(/<br>$/, '');
}
