/** Measurements and the type scale. They are the same in the dark and the light theme. */

import type { TextStyle } from 'react-native';

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

/** Minimum width and height of a touch target, sized for gloved hands. */
export const MIN_TARGET_SIZE = 48;

export const TYPOGRAPHY = {
  display: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  stat: { fontSize: 20, lineHeight: 26, fontWeight: '700', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  bodyLarge: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  title: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  bodySmall: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Bottom padding that lets the end of a list scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88;
