/**
 * Hides the navigator or a sheet from screen readers while a sheet is open above it.
 * `accessibilityViewIsModal` is no substitute: it hides only sibling views, and only on iOS.
 */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { useIsTopLayer } from '../../hooks/useSheetStack';

interface AccessibilityLayerProps extends Pick<ViewProps, 'children' | 'onAccessibilityEscape'> {
  /** Omitted for the navigator. */
  sheetId?: string;
}

export default function AccessibilityLayer({
  sheetId,
  ...viewProps
}: AccessibilityLayerProps): ReactElement {
  const isTopLayer = useIsTopLayer(sheetId);
  // A collapsable view would reparent its native children whenever `aria-hidden` changes.
  return <View collapsable={false} aria-hidden={!isTopLayer} style={styles.layer} {...viewProps} />;
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
