/** The scrolling body of a screen, with gutters and optional pull to refresh. */

import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../../styles/tokens';
import PullToRefresh from './PullToRefresh';

interface ScrollContentProps {
  onRefresh?: () => Promise<unknown>;
  hasFloatingButton?: boolean;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export default function ScrollContent({
  onRefresh,
  hasFloatingButton = false,
  ref,
  children,
}: ScrollContentProps): ReactElement {
  const paddingBottom =
    useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.xl);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
});
