import { useMutation, useQueryClient, type QueryClient } from "@tanstack/react-query";

import { useApi } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";
import { ignoreNotFound } from "@/api/errors";
import { prependListItem, removeListItem } from "@/api/listCache";
import type { Mutation } from "@/api/queryOptions";

import { applyWrite, cacheCreatedPost, cacheEditedPost } from "./postCache";
import { commentKeys, postKeys } from "./postKeys";
import type { Comment, Post } from "./types";

export function useCreatePostMutation(): Mutation<Post, Schemas["CreatePostRequest"]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.POST("/posts", { body })),
    onSuccess: (post) => cacheCreatedPost(queryClient, post),
  });
}

export function useUpdatePostMutation(id: string): Mutation<Post, Schemas["UpdatePostRequest"]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.PUT("/posts/{id}", { params: { path: { id } }, body })),
    onSuccess: (post) => cacheEditedPost(queryClient, post),
  });
}

export function useDeletePostMutation(): Mutation<unknown, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) =>
      readData(api.DELETE("/posts/{id}", { params: { path: { id } } })).catch(ignoreNotFound),
    onSuccess: (_, id) =>
      applyWrite(queryClient, () => removeListItem(queryClient, postKeys.lists, id)),
  });
}

/** The detail's answer carries the exact comment count to every list. */
function refreshCommentCount(queryClient: QueryClient, postId: string): void {
  void queryClient.invalidateQueries({ queryKey: postKeys.detail(postId) });
}

export function useCreateCommentMutation(
  postId: string,
): Mutation<Comment, Schemas["CreateCommentRequest"]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      readData(api.POST("/posts/{id}/comments", { params: { path: { id: postId } }, body })),
    onSuccess: (comment) =>
      applyWrite(queryClient, () => {
        prependListItem(queryClient, commentKeys.list(postId), comment);
        // Also loads the list if it has failed, and the comments that others wrote meanwhile.
        void queryClient.invalidateQueries({ queryKey: commentKeys.list(postId) });
        refreshCommentCount(queryClient, postId);
      }),
  });
}

export function useDeleteCommentMutation(): Mutation<unknown, Comment> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) =>
      readData(api.DELETE("/comments/{id}", { params: { path: { id } } })).catch(ignoreNotFound),
    onSuccess: (_, { id, postId }) =>
      applyWrite(queryClient, () => {
        removeListItem(queryClient, commentKeys.list(postId), id);
        refreshCommentCount(queryClient, postId);
      }),
  });
}
