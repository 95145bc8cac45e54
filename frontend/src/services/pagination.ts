/** Utilities for the API's keyset pagination. */

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

interface CursorPagination {
  initialPageParam: string | undefined;
  getNextPageParam: (page: { nextCursor: string | null }) => string | undefined;
}

export const MAX_PAGE_SIZE = 200;

/** Spread into the options of `useInfiniteQuery`; `pageParam` is then the cursor. */
export const CURSOR_PAGINATION: CursorPagination = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor ?? undefined,
};

/** For lists that the app caches in full, so that they can be searched offline. */
export async function fetchAllPages<Item>(
  fetchPage: (query: PageQuery) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}

/** The `select` function of an infinite query whose data is one list. */
export function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}
