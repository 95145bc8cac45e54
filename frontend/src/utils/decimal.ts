/** Parses, validates and formats decimal numbers as people type them. */

export interface NumberRange {
  min?: number | null;
  max?: number | null;
}

/** The largest magnitude that the server accepts. */
export const MAX_DECIMAL = 1e12;
export const NUMBER_TOO_LARGE_MESSAGE = 'This number is too large.';

/** Code points of the digit zero in the Arabic, Indic, South-East Asian and full-width forms. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0x0e50,
  0x0ed0, 0x0f20, 0x1040, 0x17e0, 0xff10,
];

const POINT_NOTATION = /^[+-]?(\d*|[1-9]\d{0,2}([, ']\d{2,3})*[, ']\d{3})(\.\d*)?$/;
const COMMA_NOTATION = /^[+-]?(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d*)?$/;

function normalizeDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Replaces the digits of other scripts with 0 to 9. */
export function normalizeDigits(text: string): string {
  return text.replace(/\D/g, normalizeDigit);
}

function normalizeNumberText(text: string): string {
  return normalizeDigits(text)
    .replace(/[\u200e\u200f\u061c]/g, '')
    .trim()
    .replace(/\s/g, ' ')
    .replace(/[\u2212\u2013\uff0d]/g, '-')
    .replace(/[\u066c\u2019]/g, "'")
    .replace(/[\u066b\uff0e]/g, '.');
}

/**
 * Returns null for blank `text` and NaN for text that is not a number. Both decimal separators are
 * accepted; `decimalSeparator` decides only text that is valid in both notations, such as `1,250`.
 */
export function parseDecimal(text: string, decimalSeparator: string): number | null {
  const normalized = normalizeNumberText(text);
  if (normalized === '') return null;

  const pointValue = POINT_NOTATION.test(normalized)
    ? Number(normalized.replace(/[, ']/g, ''))
    : NaN;
  const commaValue = COMMA_NOTATION.test(normalized)
    ? Number(normalized.replace(/[. ']/g, '').replace(',', '.'))
    : NaN;
  const candidates = decimalSeparator === ',' ? [commaValue, pointValue] : [pointValue, commaValue];
  // Adding 0 converts -0 to 0.
  return (candidates.find(Number.isFinite) ?? NaN) + 0;
}

/** Formats `value` without grouping, so that `parseDecimal` reads it back unchanged. */
export function formatDecimal(value: number, decimalSeparator: string): string {
  return value
    .toLocaleString('en-US', { useGrouping: false, maximumSignificantDigits: 15 })
    .replace('.', decimalSeparator);
}

/** Returns the message for a `value` that is NaN or outside the range, else undefined. */
export function getNumberError(
  value: number | null,
  { min = null, max = null }: NumberRange,
  decimalSeparator: string,
): string | undefined {
  if (value === null) return undefined;
  if (Number.isNaN(value)) return 'Enter a number.';
  if (value >= (min ?? -Infinity) && value <= (max ?? Infinity)) {
    return Math.abs(value) > MAX_DECIMAL ? NUMBER_TOO_LARGE_MESSAGE : undefined;
  }

  const minText = min === null ? '' : formatDecimal(min, decimalSeparator);
  const maxText = max === null ? '' : formatDecimal(max, decimalSeparator);
  if (max === null) return `Enter ${minText} or more.`;
  if (min === null) return `Enter ${maxText} or less.`;
  return `Enter a number from ${minText} to ${maxText}.`;
}
