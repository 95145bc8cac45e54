/** `DialogsAdapter` on the system alert. */
import { Alert, type AlertButton } from 'react-native';

import type { DialogOption, DialogsAdapter } from '../dialogs';

interface AlertText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

function showAlert<Value extends string>(
  { title, message, cancelLabel = 'Cancel' }: AlertText,
  options: readonly DialogOption<Value>[],
): Promise<Value | null> {
  return new Promise((resolve) => {
    const handleCancel = (): void => resolve(null);
    const cancelButton: AlertButton = { text: cancelLabel, style: 'cancel', onPress: handleCancel };
    const optionButtons = options.map<AlertButton>(({ value, label, isDestructive }) => ({
      text: label,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(value),
    }));
    // Android treats the last button as the positive one; iOS positions Cancel by its style.
    Alert.alert(title, message, [cancelButton, ...optionButtons], {
      cancelable: true,
      onDismiss: handleCancel,
    });
  });
}

export const nativeDialogs: DialogsAdapter = {
  confirm: async ({ confirmLabel, isDestructive, ...text }) =>
    (await showAlert(text, [{ value: 'confirm', label: confirmLabel, isDestructive }])) !== null,
  chooseOption: ({ options, ...text }) => showAlert(text, options),
};
