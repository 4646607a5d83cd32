import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";

import { applyWrite, updateCachedPost } from "../postCache";
import type { Post } from "../types";

export type PostRide = Schemas["PostRideResponse"];

export function usePostRouteQuery(
  postId: string,
  thumbnailRoute: string[],
): UseQueryResult<Schemas["PostRouteResponse"]> {
  const api = useApi();
  return useQuery({
    // A new privacy zone changes the thumbnail, so a route from before that cut is not reused.
    queryKey: ["postRoutes", postId, thumbnailRoute],
    queryFn: ({ signal }) =>
      readData(api.GET("/posts/{id}/route", { params: { path: { id: postId } }, signal })),
    enabled: thumbnailRoute.length > 0,
    meta: { persistence: "never" },
  });
}

function removeRoute(post: Post): Post {
  const ride = post.ride && { ...post.ride, showRoute: false, thumbnailRoute: [] };
  return { ...post, showRoute: false, ride };
}

/** Takes the post's id. */
export function useWithdrawRouteMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => readData(api.DELETE("/posts/{id}/route", { params: { path: { id } } })),
    onSuccess: (_, id) =>
      applyWrite(queryClient, () => updateCachedPost(queryClient, id, removeRoute)),
  });
}
