/** `ScreenReaderAdapter` on React Native's `AccessibilityInfo`. */
import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderAdapter } from '../screenReader';

export const nativeScreenReader: ScreenReaderAdapter = {
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
