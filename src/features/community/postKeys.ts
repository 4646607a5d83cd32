import type { PostCategory } from "./types";

export const postKeys = {
  all: ["posts"] as const,
  lists: ["posts", "list"] as const,
  feed: (category: PostCategory) => ["posts", "list", "feed", category] as const,
  byAuthor: (authorId: string) => ["posts", "list", "author", authorId] as const,
  search: (text: string) => ["posts", "list", "search", text] as const,
  saved: ["posts", "list", "saved"] as const,
  detail: (postId: string) => ["posts", "detail", postId] as const,
};

export const commentKeys = {
  all: ["comments"] as const,
  list: (postId: string) => ["comments", postId] as const,
};
