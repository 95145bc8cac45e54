/** Builds HTML in which interpolated text stays text. */

import escapeHtml from 'escape-html';

export interface HtmlFragment {
  markup: string;
}

type HtmlValue = HtmlFragment | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag. It escapes strings, joins arrays, and omits false, null and undefined. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): HtmlFragment {
  return { markup: strings.map((text, index) => text + renderValue(values[index])).join('') };
}
