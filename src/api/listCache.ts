/** Edits the cached pages of infinite queries. */

import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

type Pages<Item> = InfiniteData<{ items: Item[]; nextCursor: string | null }>;

/** Unlike setQueryData alone, it leaves a stale list stale. */
export function updateListItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (items: Item[], pageIndex: number) => Item[],
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { dataUpdatedAt, isInvalidated } = query.state;
    queryClient.setQueryData<Pages<Item>>(
      query.queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
        },
      { updatedAt: dataUpdatedAt },
    );
    if (isInvalidated) query.invalidate();
  }
}

export function prependListItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
): void {
  updateListItems<Item>(queryClient, queryKey, (items, pageIndex) => [
    ...(pageIndex === 0 ? [item] : []),
    ...items.filter(({ id }) => id !== item.id),
  ]);
}

export function removeListItem(queryClient: QueryClient, queryKey: QueryKey, itemId: string): void {
  updateListItems<{ id: string }>(queryClient, queryKey, (items) =>
    items.filter(({ id }) => id !== itemId),
  );
}
