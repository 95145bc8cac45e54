/** Haptic feedback. */

export type HapticKind = 'light' | 'selection' | 'success' | 'error';

export interface HapticsAdapter {
  /** Never throws, also on a device without a vibration motor. */
  trigger: (kind: HapticKind) => void;
}
