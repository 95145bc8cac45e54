/** WCAG contrast rules for accent and status colours. */

import { BLACK, WHITE } from '../styles/palette';
import { mixColors, parseHexColor } from './color';

const MIN_WHITE_FOREGROUND_CONTRAST = 3;
const MIN_TEXT_CONTRAST = 4.5;
const ADJUSTMENT_STEP_COUNT = 50;

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function calculateLuminance(color: string): number {
  const [red, green, blue] = parseHexColor(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

export function calculateContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns white, or black when `fillColor` is below 3:1 against white. */
export function selectForegroundColor(fillColor: string): string {
  return calculateContrastRatio(fillColor, WHITE) < MIN_WHITE_FOREGROUND_CONTRAST ? BLACK : WHITE;
}

/** Mixes `color` towards `targetColor` until it has 4.5:1 against every one of `backgrounds`. */
export function ensureTextContrast(
  color: string,
  backgrounds: string[],
  targetColor: string,
): string {
  for (let step = 0; step < ADJUSTMENT_STEP_COUNT; step += 1) {
    const candidate = mixColors(color, targetColor, step / ADJUSTMENT_STEP_COUNT);
    const ratios = backgrounds.map((background) => calculateContrastRatio(candidate, background));
    if (Math.min(...ratios) >= MIN_TEXT_CONTRAST) return candidate;
  }
  return targetColor;
}
