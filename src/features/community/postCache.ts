/** Keeps every cached copy of a post in agreement: the lists' and the detail's. */

import type { QueryClient } from "@tanstack/react-query";

import { prependListItem, updateListItems } from "@/api/listCache";

import { commentKeys, postKeys } from "./postKeys";
import type { Comment, Post, PostPages } from "./types";

export function findListedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<PostPages>({ queryKey: postKeys.lists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === postId);
}

export function updateListedPost(
  queryClient: QueryClient,
  postId: string,
  update: (post: Post) => Post,
): void {
  updateListItems<Post>(queryClient, postKeys.lists, (posts) =>
    posts.map((post) => (post.id === postId ? update(post) : post)),
  );
}

export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  update: (post: Post) => Post,
): void {
  updateListedPost(queryClient, postId, update);
  queryClient.setQueryData<Post>(postKeys.detail(postId), (post) => post && update(post));
}

/** Applies a confirmed write. Requests in flight may predate it, so they are sent again. */
export async function applyWrite(queryClient: QueryClient, updateCache: () => void): Promise<void> {
  const runningQueries = [postKeys.all, commentKeys.all].flatMap((queryKey) =>
    queryClient.getQueryCache().findAll({ queryKey, fetchStatus: "fetching" }),
  );
  const filters = { predicate: (query: object) => runningQueries.some((item) => item === query) };
  await queryClient.cancelQueries(filters);
  updateCache();
  void queryClient.invalidateQueries(filters);
}

export function cacheCreatedPost(queryClient: QueryClient, post: Post): Promise<void> {
  return applyWrite(queryClient, () => {
    queryClient.setQueryData(postKeys.detail(post.id), post);
    prependListItem(queryClient, postKeys.feed(post.category), post);
    if (post.author) prependListItem(queryClient, postKeys.byAuthor(post.author.id), post);
    void queryClient.invalidateQueries({ queryKey: postKeys.lists });
  });
}

export function cacheEditedPost(queryClient: QueryClient, post: Post): Promise<void> {
  return applyWrite(queryClient, () => {
    updateCachedPost(queryClient, post.id, () => post);
    // A new category or text moves the post between lists.
    void queryClient.invalidateQueries({ queryKey: postKeys.lists });
  });
}

/** Does not wait for the refetch that follows a block, which inactive lists do not get. */
export function removeAuthorContent(queryClient: QueryClient, authorId: string): void {
  for (const queryKey of [postKeys.lists, commentKeys.all]) {
    updateListItems<Post | Comment>(queryClient, queryKey, (items) =>
      items.filter(({ author }) => author?.id !== authorId),
    );
  }
}
