/** System dialogs for confirmations and short choices. */

export interface ConfirmDialog {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogOption<Value extends string> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface ChoiceDialog<Value extends string> {
  title: string;
  message?: string;
  /** Two, because an Android dialog holds three buttons and one is Cancel. */
  options: readonly [DialogOption<Value>, DialogOption<Value>];
}

export interface DialogsAdapter {
  confirm: (dialog: ConfirmDialog) => Promise<boolean>;
  /** Resolves to null when cancelled. */
  chooseOption: <Value extends string>(dialog: ChoiceDialog<Value>) => Promise<Value | null>;
}
