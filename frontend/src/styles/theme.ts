/** Derives the theme from the workspace accent colour and the colour scheme. */

import { applyAlpha, maximizeBrightness, mixColors } from '../utils/color';
import { ensureTextContrast, selectForegroundColor } from '../utils/contrast';
import { BLACK, STATUS_COLORS, SURFACE_COLORS, WHITE } from './palette';

export type ColorScheme = keyof typeof SURFACE_COLORS;
export type ThemeMode = ColorScheme | 'system';
export type Tone = keyof typeof STATUS_COLORS | 'accent';
export type ForegroundTone = Tone | 'primary' | 'secondary';

type SurfaceColors = (typeof SURFACE_COLORS)[ColorScheme];

interface ToneColors {
  /** Fill of buttons, bars and selected chips. */
  solid: string;
  /** Text and icons on `solid`. */
  onSolid: string;
  /** Translucent fill of badges, tiles and banners. */
  tint: string;
  /** Border of a highlighted card. */
  border: string;
  /** Text and icons on the page, a card or `tint`, with a contrast of at least 4.5:1. */
  text: string;
}

export interface Theme {
  isDark: boolean;
  colors: SurfaceColors;
  tones: Record<Tone, ToneColors>;
  header: {
    gradient: readonly [string, string];
    foreground: string;
    buttonFill: string;
    stripFill: string;
    statusBarStyle: 'light' | 'dark';
  };
  /** Colours over a photo or the camera preview, which do not follow the colour scheme. */
  media: { background: string; foreground: string; scrim: string };
}

const TINT_ALPHA = 0.125;

function createToneColors(color: string, colorScheme: ColorScheme): ToneColors {
  const surfaces = SURFACE_COLORS[colorScheme];
  const isDark = colorScheme === 'dark';
  const brightnessLimit = isDark ? maximizeBrightness(color) : BLACK;
  // The tint of a dark tone would be invisible on a dark card.
  const tintColor = isDark ? ensureTextContrast(color, [surfaces.card], brightnessLimit) : color;
  const backgrounds = [surfaces.page, surfaces.card].flatMap((surface) => [
    surface,
    mixColors(surface, tintColor, TINT_ALPHA),
  ]);
  // Brightness changes first, because mixing with the text colour desaturates the tone.
  const adjustedColor = ensureTextContrast(color, backgrounds, brightnessLimit);
  return {
    solid: color,
    onSolid: selectForegroundColor(color),
    tint: applyAlpha(tintColor, TINT_ALPHA),
    border: mixColors(surfaces.card, tintColor, 0.55),
    text: ensureTextContrast(adjustedColor, backgrounds, surfaces.text),
  };
}

/** The gradient moves away from the foreground, so contrast is lowest at `accentColor` itself. */
function createHeaderColors(accentColor: string): Theme['header'] {
  const foreground = selectForegroundColor(accentColor);
  const isForegroundWhite = foreground === WHITE;
  return {
    gradient: [accentColor, mixColors(accentColor, isForegroundWhite ? BLACK : WHITE, 0.35)],
    foreground,
    buttonFill: applyAlpha(foreground, 0.2),
    stripFill: applyAlpha(foreground, 0.1),
    statusBarStyle: isForegroundWhite ? 'light' : 'dark',
  };
}

export function createTheme(accentColor: string, colorScheme: ColorScheme): Theme {
  return {
    isDark: colorScheme === 'dark',
    colors: SURFACE_COLORS[colorScheme],
    tones: {
      accent: createToneColors(accentColor, colorScheme),
      neutral: createToneColors(STATUS_COLORS.neutral, colorScheme),
      success: createToneColors(STATUS_COLORS.success, colorScheme),
      warning: createToneColors(STATUS_COLORS.warning, colorScheme),
      error: createToneColors(STATUS_COLORS.error, colorScheme),
      info: createToneColors(STATUS_COLORS.info, colorScheme),
      violet: createToneColors(STATUS_COLORS.violet, colorScheme),
    },
    header: createHeaderColors(accentColor),
    media: { background: BLACK, foreground: WHITE, scrim: applyAlpha(BLACK, 0.6) },
  };
}

export function getForegroundColor(theme: Theme, tone: ForegroundTone): string {
  if (tone === 'primary') return theme.colors.text;
  if (tone === 'secondary') return theme.colors.textSecondary;
  return theme.tones[tone].text;
}
