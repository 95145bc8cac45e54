/** A virtualized list of cards with gutters, pull to refresh and paging. */

import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../../styles/tokens';
import PagingFooter from './PagingFooter';
import type { PagingState } from './PagingFooter';
import PullToRefresh from './PullToRefresh';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  onRefresh?: () => Promise<unknown>;
  /** The result of `useInfiniteQuery`. */
  paging?: PagingState;
  hasFloatingButton?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export default function List<Item>({
  onRefresh,
  paging,
  hasFloatingButton = false,
  ...listProps
}: ListProps<Item>): ReactElement {
  const paddingBottom =
    useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.xl);

  function handleEndReached(): void {
    if (paging?.hasNextPage && !paging.isFetchingNextPage) void paging.fetchNextPage();
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default FlashList anchors the first visible row, which hides rows inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={paging && <PagingFooter paging={paging} />}
      onEndReached={handleEndReached}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{ padding: SPACING.lg, paddingBottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
  header: { paddingBottom: SPACING.md },
});
