/** A decorative Ionicons glyph. The control that contains it carries the accessibility label. */

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '../../context/WorkspaceThemeContext';
import { getForegroundColor } from '../../styles/theme';
import type { ForegroundTone } from '../../styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ForegroundTone;
  /** Replaces `tone` on a coloured fill. */
  color?: string;
}

export default function Icon({
  name,
  size = 20,
  tone = 'secondary',
  color,
}: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getForegroundColor(theme, tone)}
    />
  );
}
