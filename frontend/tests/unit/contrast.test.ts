/** Contrast rules of the theme, for fixed and generated accent colours. */

import fc from 'fast-check';

import { BLACK, WHITE } from '../../src/styles/palette';
import { createTheme } from '../../src/styles/theme';
import { calculateContrastRatio, selectForegroundColor } from '../../src/utils/contrast';

const hexColorArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

it.each([
  [BLACK, WHITE, 21],
  ['#767676', WHITE, 4.54],
  ['#0A7F5A', '#1E293B', 2.92],
])('calculates the contrast of %s against %s as %d', (firstColor, secondColor, expectedRatio) => {
  expect(calculateContrastRatio(firstColor, secondColor)).toBeCloseTo(expectedRatio, 2);
});

it.each([
  ['#0A7F5A', WHITE],
  ['#949494', WHITE],
  ['#959595', BLACK],
  ['#FFD400', BLACK],
])('selects the foreground on %s by the 3:1 rule', (accentColor, expectedColor) => {
  expect(selectForegroundColor(accentColor)).toBe(expectedColor);
});

it.each(['#FFD400', '#0A7F5A'])('keeps header text at 4.5:1 along the %s gradient', (accent) => {
  const { gradient, foreground } = createTheme(accent, 'dark').header;

  expect(gradient[0]).toBe(accent);
  for (const stopColor of gradient) {
    expect(calculateContrastRatio(foreground, stopColor)).toBeGreaterThanOrEqual(4.5);
  }
});

it('leaves an accent unchanged when it already has 4.5:1 as text', () => {
  expect(createTheme('#FFD400', 'dark').tones.accent.text).toBe('#FFD400');
});

it('brightens a dark accent without desaturating it', () => {
  expect(createTheme('#005000', 'dark').tones.accent.text).toMatch(/^#00[0-9A-F]{2}00$/);
});

it.each(['dark', 'light'] as const)('keeps tone text at 4.5:1 on %s surfaces', (colorScheme) => {
  fc.assert(
    fc.property(hexColorArbitrary, (accentColor) => {
      const { tones, colors } = createTheme(accentColor, colorScheme);
      for (const { text } of Object.values(tones)) {
        expect(calculateContrastRatio(text, colors.page)).toBeGreaterThanOrEqual(4.5);
        expect(calculateContrastRatio(text, colors.card)).toBeGreaterThanOrEqual(4.5);
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
