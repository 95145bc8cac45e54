/** Shows a toast from any layer. `ToastHost` renders it. */

import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'info' | 'warning' | 'error';

const VISIBILITY_MS: Record<ToastTone, number> = {
  success: 2500,
  info: 4000,
  warning: 6000,
  error: 6000,
};

export function showToast(tone: ToastTone, title: string, message?: string): void {
  Toast.show({ type: tone, text1: title, text2: message, visibilityTime: VISIBILITY_MS[tone] });
}
