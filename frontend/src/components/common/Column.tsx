/** Lays its children out vertically, with a gap from the spacing scale. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';

import { SPACING } from '../../styles/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  flex?: number;
}

export default function Column({
  gap = 'md',
  align,
  flex,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return <View style={[{ gap: SPACING[gap], alignItems: align, flex }, style]} {...viewProps} />;
}
