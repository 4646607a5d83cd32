import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api/client";

import { OTHER_ACCOUNT_ID, TEST_USER } from "./accounts";
import { createApiError, type FakeApi, type FakeRequest } from "./FakeApi";

type Post = Schemas["PostResponse"];
type Comment = Schemas["CommentResponse"];
type Author = Schemas["AuthorResponse"];

export const TEST_AUTHOR: Author = { id: TEST_USER.id, nickname: TEST_USER.nickname, avatar: null };
const OTHER_AUTHOR: Author = { id: OTHER_ACCOUNT_ID, nickname: "Seoyeon", avatar: null };

const CONTENT_DEFAULTS = {
  author: OTHER_AUTHOR,
  moderationState: "visible",
  moderationReason: null,
  createdAt: "2026-03-01T00:00:00Z",
} as const;

export function buildPost(overrides: Partial<Post> = {}): Post {
  const { author = OTHER_AUTHOR } = overrides;
  return {
    ...CONTENT_DEFAULTS,
    id: randomUUID(),
    authorId: author?.id ?? null,
    category: "ride",
    title: "Sunrise on the east coast",
    body: "Left at four to beat the traffic.",
    photoIds: [],
    photos: [],
    showRoute: false,
    ride: null,
    reactionCounts: { like: 0, ride_on: 0, helpful: 0 },
    myReactions: [],
    isSaved: false,
    commentCount: 0,
    editedAt: null,
    ...overrides,
  };
}

export function buildComment(postId: string, overrides: Partial<Comment> = {}): Comment {
  const { author = OTHER_AUTHOR } = overrides;
  return {
    ...CONTENT_DEFAULTS,
    id: randomUUID(),
    postId,
    authorId: author?.id ?? null,
    body: "Nice photo",
    ...overrides,
  };
}

interface FakePosts {
  /** Both are in the order of creation. A test may read and change them. */
  posts: Map<string, Post>;
  comments: Map<string, Comment>;
}

function buildPage<Item>(items: Map<string, Item>, isIncluded: (item: Item) => boolean) {
  return { items: [...items.values()].filter(isIncluded).reverse(), nextCursor: null };
}

/** Serves the community's endpoints, each list as one page, to TEST_USER. */
export function installFakePosts(api: FakeApi, initialPosts: Post[] = []): FakePosts {
  const posts = new Map(initialPosts.map((post) => [post.id, post]));
  const comments = new Map<string, Comment>();

  function getPost({ pathParameters }: FakeRequest): Post {
    const post = posts.get(pathParameters.id ?? "");
    if (!post) throw createApiError(404, "not_found");
    const commentCount = [...comments.values()].filter(({ postId }) => postId === post.id).length;
    return { ...post, commentCount };
  }

  function storePost(post: Post): Post {
    posts.set(post.id, post);
    return post;
  }

  function setSaved(request: FakeRequest): void {
    storePost({ ...getPost(request), isSaved: request.method === "put" });
  }

  function setReaction(request: FakeRequest): void {
    const post = getPost(request);
    const type = request.pathParameters.type as Schemas["ReactionType"];
    const myReactions = post.myReactions.filter((item) => item !== type);
    if (request.method === "put") myReactions.push(type);
    const count = post.reactionCounts[type] + myReactions.length - post.myReactions.length;
    storePost({ ...post, myReactions, reactionCounts: { ...post.reactionCounts, [type]: count } });
  }

  api.handle("get", "/posts", ({ query }) =>
    buildPage(
      posts,
      (post) =>
        post.category === query.get("category") || post.author?.id === query.get("authorId"),
    ),
  );
  api.handle("get", "/posts/saved", () => buildPage(posts, (post) => post.isSaved));
  api.handle("get", "/posts/{id}", getPost);
  api.handle("post", "/posts", ({ body: { id, category, title, body } }) =>
    storePost(buildPost({ id, category, title, body, author: TEST_AUTHOR })),
  );
  api.handle("put", "/posts/{id}", (request) => {
    const { category, title, body } = request.body;
    return storePost({ ...getPost(request), category, title, body });
  });
  api.handle("delete", "/posts/{id}", (request) => void posts.delete(getPost(request).id));
  api.handle("put", "/posts/{id}/save", setSaved);
  api.handle("delete", "/posts/{id}/save", setSaved);
  api.handle("put", "/posts/{id}/reactions/{type}", setReaction);
  api.handle("delete", "/posts/{id}/reactions/{type}", setReaction);
  api.handle("get", "/posts/{id}/comments", ({ pathParameters }) =>
    buildPage(comments, ({ postId }) => postId === pathParameters.id),
  );
  api.handle("post", "/posts/{id}/comments", (request) => {
    const comment = buildComment(getPost(request).id, { ...request.body, author: TEST_AUTHOR });
    comments.set(comment.id, comment);
    return comment;
  });
  api.handle("delete", "/comments/{id}", ({ pathParameters }) => {
    comments.delete(pathParameters.id ?? "");
  });
  return { posts, comments };
}
