/** Text in the theme's type scale and colours. */

import type { ReactElement, Ref } from 'react';
import { PixelRatio, Text } from 'react-native';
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
  ref?: Ref<Text>;
}

const MAX_FONT_SCALE = 2;

/** Raises a line limit with the font scale, so that large text is truncated at about the same word. */
function scaleLineCount(lineCount: number): number {
  const fontScale = Math.min(Math.max(PixelRatio.getFontScale(), 1), MAX_FONT_SCALE);
  return Math.round(lineCount * fontScale);
}

export default function AppText({
  variant = 'body',
  tone = 'primary',
  color,
  weight = TYPOGRAPHY[variant].fontWeight,
  align,
  numberOfLines,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={numberOfLines && scaleLineCount(numberOfLines)}
      style={[
        TYPOGRAPHY[variant],
        { color: color ?? getForegroundColor(theme, tone), fontWeight: weight, textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
