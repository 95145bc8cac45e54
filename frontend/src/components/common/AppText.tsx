/** Text in the theme's type scale and colours. */

import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';
import { getForegroundColor } from '../../styles/theme';
import type { ForegroundTone } from '../../styles/theme';
import { TYPOGRAPHY } from '../../styles/tokens';
import type { TextVariant } from '../../styles/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ForegroundTone;
  /** Replaces `tone` on a coloured fill. */
  color?: string;
  weight?: '400' | '500' | '600' | '700';
  align?: 'center' | 'right';
}

export default function AppText({
  variant = 'body',
  tone = 'primary',
  color,
  weight = TYPOGRAPHY[variant].fontWeight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TYPOGRAPHY[variant],
        { color: color ?? getForegroundColor(theme, tone), fontWeight: weight, textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
