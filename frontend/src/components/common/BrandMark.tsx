/** The Stepwell mark: nested squares that descend like the steps of a well. */

import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../context/WorkspaceThemeContext';

interface BrandMarkProps {
  size?: number;
}

const STEPS = [
  { offset: 16, length: 68, radius: 12, opacity: 0.25 },
  { offset: 30, length: 48, radius: 8, opacity: 0.4 },
  { offset: 44, length: 28, radius: 5, opacity: 1 },
];

export default function BrandMark({ size = 44 }: BrandMarkProps): ReactElement {
  const { solid, onSolid } = useTheme().tones.accent;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={solid} />
      {STEPS.map(({ offset, length, radius, opacity }) => (
        <Rect
          key={offset}
          transform={`translate(${offset} ${offset})`}
          width={length}
          height={length}
          rx={radius}
          fill={onSolid}
          opacity={opacity}
        />
      ))}
    </Svg>
  );
}
