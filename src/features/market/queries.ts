import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useAccountId, useApi } from "@/api/ApiContext";
import { readData } from "@/api/client";
import { isNotFoundError } from "@/api/errors";
import { removeListItem } from "@/api/listCache";
import { CURSOR_OPTIONS } from "@/api/queryOptions";

import type { Listing, ListingBrand, ListingPages, ListingSearch } from "./types";

export const listingKeys = {
  lists: ["listings", "list"] as const,
  getSearch: (search: ListingSearch) => ["listings", "list", "search", search] as const,
  mine: ["listings", "list", "mine"] as const,
  brands: ["listings", "brands"] as const,
  getDetail: (listingId: string) => ["listings", "detail", listingId] as const,
};

/** Keeps the previous results as placeholder data while the next search loads. */
export function useListingsQuery(search: ListingSearch): UseInfiniteQueryResult<ListingPages> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: listingKeys.getSearch(search),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET("/listings", { params: { query: { ...search, cursor } }, signal })),
    ...CURSOR_OPTIONS,
    placeholderData: keepPreviousData,
    meta: { persistence: search.q ? "never" : "recent" },
  });
}

export function useOwnListingsQuery(): UseInfiniteQueryResult<ListingPages> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: listingKeys.mine,
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET("/listings/mine", { params: { query: { cursor } }, signal })),
    ...CURSOR_OPTIONS,
    enabled: useAccountId() !== null,
  });
}

export function useListingBrandsQuery(): UseQueryResult<ListingBrand[]> {
  const api = useApi();
  return useQuery({
    queryKey: listingKeys.brands,
    queryFn: async ({ signal }) => (await readData(api.GET("/listings/brands", { signal }))).items,
  });
}

/** A listing that the server no longer has also leaves the cached lists. */
export function useListingQuery(id: string): UseQueryResult<Listing> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: listingKeys.getDetail(id),
    queryFn: async ({ signal }) => {
      try {
        return await readData(api.GET("/listings/{id}", { params: { path: { id } }, signal }));
      } catch (error) {
        if (isNotFoundError(error)) removeListItem(queryClient, listingKeys.lists, id);
        throw error;
      }
    },
    staleTime: 0,
  });
}
