import type { UseQueryResult } from "@tanstack/react-query";

import type { PagedQuery } from "./PagedList";

/** Lets PagedList show a bounded list that the server sends whole. */
export function toSinglePageQuery<Item>(query: UseQueryResult<Item[]>): PagedQuery<Item> {
  return {
    data: query.data && { pages: [{ items: query.data }] },
    error: query.error,
    fetchStatus: query.fetchStatus,
    refetch: query.refetch,
    hasNextPage: false,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    fetchNextPage: () => Promise.resolve(),
  };
}
