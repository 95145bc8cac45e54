/** Channel arithmetic on `#RRGGBB` colours. */

export function parseHexColor(color: string): [red: number, green: number, blue: number] {
  const parseChannel = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function formatChannel(channel: number): string {
  return Math.round(channel).toString(16).padStart(2, '0').toUpperCase();
}

/** Interpolates from `startColor` (`ratio` 0) to `endColor` (`ratio` 1). */
export function mixColors(startColor: string, endColor: string, ratio: number): string {
  const start = parseHexColor(startColor);
  const end = parseHexColor(endColor);
  const mixChannel = (index: 0 | 1 | 2): string =>
    formatChannel(start[index] + (end[index] - start[index]) * ratio);
  return `#${mixChannel(0)}${mixChannel(1)}${mixChannel(2)}`;
}

/** Scales the channels until the highest is 255, which keeps hue and saturation. Black stays black. */
export function maximizeBrightness(color: string): string {
  const channels = parseHexColor(color);
  const scale = 255 / Math.max(...channels, 1);
  return `#${channels.map((channel) => formatChannel(channel * scale)).join('')}`;
}

/** Returns `#RRGGBBAA` for an `alpha` in 0..1. */
export function applyAlpha(color: string, alpha: number): string {
  return `${color}${formatChannel(alpha * 255)}`;
}

/** Returns `#RRGGBB` for 3 or 6 hexadecimal digits in any case, with or without `#`; else null. */
export function normalizeHexColor(text: string): string | null {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(text.trim().toUpperCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
