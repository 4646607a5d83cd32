import { useMutation, useQueryClient, type QueryClient } from "@tanstack/react-query";

import { useApi } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";
import { ignoreNotFound } from "@/api/errors";
import { removeListItem } from "@/api/listCache";
import type { Mutation } from "@/api/queryOptions";

import { listingKeys } from "./queries";
import type { Listing, ListingRequest } from "./types";

function refreshLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: listingKeys.lists });
  void queryClient.invalidateQueries({ queryKey: listingKeys.brands });
}

async function cacheSavedListing(queryClient: QueryClient, listing: Listing): Promise<void> {
  const queryKey = listingKeys.getDetail(listing.id);
  // A request in flight may predate the write.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, listing);
  refreshLists(queryClient);
}

export function useCreateListingMutation(): Mutation<Listing, Schemas["CreateListingRequest"]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.POST("/listings", { body })),
    onSuccess: (listing) => cacheSavedListing(queryClient, listing),
  });
}

export function useUpdateListingMutation(id: string): Mutation<Listing, ListingRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.PUT("/listings/{id}", { params: { path: { id } }, body })),
    onSuccess: (listing) => cacheSavedListing(queryClient, listing),
  });
}

export function useDeleteListingMutation(id: string): Mutation<unknown, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      readData(api.DELETE("/listings/{id}", { params: { path: { id } } })).catch(ignoreNotFound),
    onSuccess: () => {
      removeListItem(queryClient, listingKeys.lists, id);
      refreshLists(queryClient);
    },
  });
}
