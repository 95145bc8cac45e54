/** The system date and time picker. */

/** The picker is modal and open while mounted. Unmount it in `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** iOS has no system dialog for its picker, so the adapter draws a sheet in these colours. */
  appearance: { isDark: boolean; surface: string; text: string; accent: string; backdrop: string };
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
