/** Lays its children out horizontally, with a gap from the spacing scale. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';

import { SPACING } from '../../styles/tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Between wrapped lines. Defaults to `gap`. */
  rowGap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export default function Row({
  gap = 'sm',
  rowGap = gap,
  align = 'center',
  justify,
  wrap = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  const layoutStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    columnGap: SPACING[gap],
    rowGap: SPACING[rowGap],
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}
