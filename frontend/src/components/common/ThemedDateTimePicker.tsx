/** The system date and time picker in the theme's colours. It is open while mounted. */

import type { ReactElement } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/WorkspaceThemeContext';
import type { DateTimePickerProps } from '../../device/dateTimePicker';

export default function ThemedDateTimePicker(
  props: Omit<DateTimePickerProps, 'appearance'>,
): ReactElement {
  const { DateTimePicker } = useDevice();
  const { isDark, colors, tones, media } = useTheme();
  return (
    <DateTimePicker
      {...props}
      appearance={{
        isDark,
        surface: colors.card,
        text: colors.text,
        accent: tones.accent.text,
        backdrop: media.scrim,
      }}
    />
  );
}
