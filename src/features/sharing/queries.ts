import { useIsFocused } from "@react-navigation/native";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useAccountId, useApi } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";
import { useCreatePostMutation } from "@/features/community/mutations";
import type { Post } from "@/features/community/types";

export type SharePreview = Schemas["SharePreviewResponse"];
export type ShareStatus = Schemas["ShareStatusResponse"];
type ShareRequest = Omit<Schemas["CreatePostRequest"], "category" | "rideId">;

const PRIVATE_STATUS: ShareStatus = { postId: null, showRoute: false };

const sharingKeys = {
  getStatus: (rideId: string) => ["sharing", "status", rideId] as const,
  getPreview: (rideId: string) => ["sharing", "preview", rideId] as const,
};

/** Refetches when the screen regains focus, because the post may have been deleted meanwhile. */
export function useShareStatusQuery(rideId: string, isLocal: boolean): UseQueryResult<ShareStatus> {
  const api = useApi();
  return useQuery({
    queryKey: sharingKeys.getStatus(rideId),
    queryFn: ({ signal }) =>
      readData(api.GET("/rides/{id}/share", { params: { path: { id: rideId } }, signal })),
    enabled: useAccountId() !== null && !isLocal,
    subscribed: useIsFocused(),
    staleTime: 0,
    initialData: isLocal ? PRIVATE_STATUS : undefined,
  });
}

/** Never cached: any later ride can add a privacy zone. */
export function useSharePreviewQuery(rideId: string): UseQueryResult<SharePreview> {
  const api = useApi();
  return useQuery({
    queryKey: sharingKeys.getPreview(rideId),
    queryFn: ({ signal }) =>
      readData(api.GET("/rides/{id}/share/preview", { params: { path: { id: rideId } }, signal })),
    staleTime: 0,
    gcTime: 0,
    meta: { persistence: "never" },
  });
}

export function useShareRideMutation(rideId: string): UseMutationResult<Post, Error, ShareRequest> {
  const queryClient = useQueryClient();
  const { mutateAsync: createPost } = useCreatePostMutation();
  const statusKey = sharingKeys.getStatus(rideId);
  return useMutation({
    mutationFn: (request) => createPost({ ...request, category: "ride", rideId }),
    onSuccess({ id, ride }) {
      const status: ShareStatus = { postId: id, showRoute: ride?.showRoute ?? false };
      queryClient.setQueryData(statusKey, status);
    },
    // The post may exist although its response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: statusKey }),
  });
}
