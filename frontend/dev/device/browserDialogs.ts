/** Dialogs and the date picker as HTML `<dialog>` elements. */
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../../src/device/dateTimePicker';
import type { DialogOption, DialogsAdapter } from '../../src/device/dialogs';

interface DialogContent {
  title: string;
  message?: string | HTMLElement;
  cancelLabel?: string;
}

const DATE_INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

function showDialog<Value extends string>(
  { title, message = '', cancelLabel = 'Cancel' }: DialogContent,
  options: readonly DialogOption<Value>[],
): Promise<Value | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.style.cssText =
    'width: 260px; border: 0; border-radius: 16px; font: 15px Roboto, sans-serif';
  dialog.appendChild(document.createElement('strong')).append(title);
  dialog.appendChild(document.createElement('p')).append(message);
  for (const { value, label } of [...options, { value: '', label: cancelLabel }]) {
    const button = dialog.appendChild(document.createElement('button'));
    button.style.cssText = 'width: 100%; margin-top: 8px; padding: 12px; font: inherit';
    button.textContent = label;
    button.onclick = () => dialog.close(value);
  }
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(options.find(({ value }) => value === dialog.returnValue)?.value ?? null);
    };
  });
}

export const browserDialogs: DialogsAdapter = {
  confirm: async (dialog) =>
    (await showDialog(dialog, [{ value: 'confirm', label: dialog.confirmLabel }])) !== null,
  chooseOption: (dialog) => showDialog(dialog, dialog.options),
};

export async function showSharedText(text: string): Promise<void> {
  await showDialog({ title: 'Share', message: text, cancelLabel: 'Close' }, []);
}

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const openPicker = useEffectEvent(async () => {
    const { type, pattern } = DATE_INPUTS[mode];
    const input = Object.assign(document.createElement('input'), {
      type,
      value: format(value, pattern),
      ariaLabel: title,
    });
    const choice = await showDialog({ title, message: input }, [{ value: 'done', label: 'Done' }]);
    if (choice && input.value) onConfirm(parse(input.value, pattern, value));
    else onCancel();
  });

  useEffect(() => void openPicker(), []);
  return null;
}
