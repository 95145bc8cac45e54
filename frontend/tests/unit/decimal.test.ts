/** Parsing and range checks of numbers as people type them. */

import fc from 'fast-check';

import { formatDecimal, getNumberError, parseDecimal } from '../../src/utils/decimal';

describe.each(['.', ','])('parseDecimal with the decimal separator "%s"', (separator) => {
  it.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ['-18', -18],
    ['−18', -18],
    ['  7 ', 7],
    ['.5', 0.5],
    ['0,250', 0.25],
    ['-0', 0],
    ['1,250.75', 1250.75],
    ['1.250,75', 1250.75],
    ['1\u202f250,75', 1250.75],
    ['12,34,567', 1234567],
    ['١٢٫٥', 12.5],
    ['४२', 42],
    ['４２', 42],
  ])('parses "%s" as %d', (text, expectedValue) => {
    expect(parseDecimal(text, separator)).toBe(expectedValue);
  });

  it.each(['12abc', '-', '.', '1e5', '0x10', '1.2.3', '1,2,3', '1 2', 'Infinity'])(
    'returns NaN for "%s"',
    (text) => {
      expect(parseDecimal(text, separator)).toBeNaN();
    },
  );

  it('reads back every formatted value', () => {
    fc.assert(
      fc.property(fc.integer(), fc.constantFrom(1, 10, 1e3, 1e9), (numerator, denominator) => {
        const value = numerator / denominator;
        expect(parseDecimal(formatDecimal(value, separator), separator)).toBe(value);
      }),
      { seed: 1 },
    );
  });
});

it('resolves "1,250" by the decimal separator of the locale', () => {
  expect(parseDecimal('1,250', '.')).toBe(1250);
  expect(parseDecimal('1,250', ',')).toBe(1.25);
});

it.each([
  ['12,5', 12.5, undefined],
  ['100,5', 100.5, 'Enter a number from 0 to 100.'],
  ['12abc', NaN, 'Enter a number.'],
  ['0', 0, undefined],
  [' ', null, undefined],
])(
  'checks "%s" against the range 0..100 in a German locale',
  (text, expectedValue, expectedError) => {
    const value = parseDecimal(text, ',');

    expect(value).toBe(expectedValue);
    expect(getNumberError(value, { min: 0, max: 100 }, ',')).toBe(expectedError);
  },
);

it('names the only bound of a half-open range', () => {
  expect(getNumberError(0, { min: 0.5 }, ',')).toBe('Enter 0,5 or more.');
  expect(getNumberError(9, { max: 5 }, ',')).toBe('Enter 5 or less.');
});
