import type { InfiniteData } from "@tanstack/react-query";

import type { Schemas } from "@/api/client";

export type Post = Schemas["PostResponse"];
export type PostCategory = Schemas["PostCategory"];
export type ReactionType = Schemas["ReactionType"];
export type Comment = Schemas["CommentResponse"];
export type PostPages = InfiniteData<Schemas["Page_PostResponse_"]>;
export type CommentPages = InfiniteData<Schemas["Page_CommentResponse_"]>;

export const POST_CATEGORIES = [
  "ride",
  "advice",
  "testride",
  "maintenance",
] as const satisfies PostCategory[];
