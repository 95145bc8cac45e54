/** Every colour literal of the app. Components read colours from the theme, not from here. */

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

export const DEFAULT_ACCENT_COLOR = '#2563EB';

export const SURFACE_COLORS = {
  dark: {
    page: '#0F172A',
    card: '#1E293B',
    border: '#334155',
    text: '#F8FAFC',
    textSecondary: '#94A3B8',
  },
  light: {
    page: '#F8FAFC',
    card: '#FFFFFF',
    border: '#E2E8F0',
    text: '#0F172A',
    textSecondary: '#475569',
  },
};

export const STATUS_COLORS = {
  neutral: '#64748B',
  success: '#10B981',
  warning: '#F59E0B',
  error: '#EF4444',
  info: '#3B82F6',
  violet: '#8B5CF6',
};

export const ACCENT_SWATCHES = [
  { name: 'Blue', color: DEFAULT_ACCENT_COLOR },
  { name: 'Indigo', color: '#4F46E5' },
  { name: 'Purple', color: '#7C3AED' },
  { name: 'Pink', color: '#BE185D' },
  { name: 'Red', color: '#C62828' },
  { name: 'Orange', color: '#C2410C' },
  { name: 'Yellow', color: '#FFD400' },
  { name: 'Green', color: '#0A7F5A' },
  { name: 'Teal', color: '#0E7490' },
  { name: 'Slate', color: '#475569' },
];

/** Only what floats over content has a shadow: the floating button and the toast. */
export const FLOATING_SHADOW = '0 4px 12px #00000040';
