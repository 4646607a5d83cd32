import {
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

import { findListedPost, updateListedPost } from "./postCache";
import { commentKeys, postKeys } from "./postKeys";
import type { CommentPages, Post, PostCategory, PostPages } from "./types";

export type PostListQuery = UseInfiniteQueryResult<PostPages>;

const SEARCH_RESULT_LIFETIME_MS = 5 * 60_000;

export function useFeedQuery(category: PostCategory): PostListQuery {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: postKeys.feed(category),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET("/posts", { params: { query: { category, cursor } }, signal })),
    ...CURSOR_OPTIONS,
  });
}

export function useRiderPostsQuery(authorId: string): PostListQuery {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: postKeys.byAuthor(authorId),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET("/posts", { params: { query: { authorId, cursor } }, signal })),
    ...CURSOR_OPTIONS,
  });
}

export function useSavedPostsQuery(): PostListQuery {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: postKeys.saved,
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET("/posts/saved", { params: { query: { cursor } }, signal })),
    enabled: useAccountId() !== null,
    ...CURSOR_OPTIONS,
  });
}

export function usePostSearchQuery(text: string): PostListQuery {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: postKeys.search(text),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET("/posts/search", { params: { query: { text, cursor } }, signal })),
    gcTime: SEARCH_RESULT_LIFETIME_MS,
    meta: { persistence: "never" },
    ...CURSOR_OPTIONS,
  });
}

/** Opens with a list's copy, also offline, and passes what the server answers back to the lists. */
export function usePostQuery(id: string): UseQueryResult<Post> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: postKeys.detail(id),
    queryFn: async ({ signal }) => {
      try {
        const post = await readData(api.GET("/posts/{id}", { params: { path: { id } }, signal }));
        if (!signal.aborted) updateListedPost(queryClient, id, () => post);
        return post;
      } catch (error) {
        if (isNotFoundError(error)) removeListItem(queryClient, postKeys.lists, id);
        throw error;
      }
    },
    initialData: () => findListedPost(queryClient, id),
    staleTime: 0,
  });
}

/** Newest first. */
export function useCommentsQuery(id: string): UseInfiniteQueryResult<CommentPages> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: commentKeys.list(id),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET("/posts/{id}/comments", { params: { path: { id }, query: { cursor } }, signal }),
      ),
    staleTime: 0,
    ...CURSOR_OPTIONS,
  });
}
