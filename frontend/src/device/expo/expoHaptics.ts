/** `HapticsAdapter` on expo-haptics. */
import * as Haptics from 'expo-haptics';

import type { HapticKind, HapticsAdapter } from '../haptics';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const expoHaptics: HapticsAdapter = {
  trigger: (kind) => void HAPTIC_EFFECTS[kind]().catch(() => undefined),
};
