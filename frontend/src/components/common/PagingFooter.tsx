/** The end of a paged list: a spinner while the next page loads, else a button that requests it. */

import type { ReactElement } from 'react';

import Button from './Button';

export interface PagingState {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface PagingFooterProps {
  paging: PagingState;
}

export default function PagingFooter({ paging }: PagingFooterProps): ReactElement | null {
  if (!paging.hasNextPage) return null;
  return (
    <Button
      variant="ghost"
      label={paging.isFetchNextPageError ? 'Could not load more. Try again' : 'Load more'}
      isBusy={paging.isFetchingNextPage}
      onPress={() => void paging.fetchNextPage()}
    />
  );
}
