import { randomUUID } from "node:crypto";

import type { Locator } from "@playwright/test";

import { readData, type Schemas } from "@/api/client";

import type { Phone } from "./Phone";
import { createRider, createServerClient, type Rider } from "./riders";

type Post = Schemas["PostResponse"];

/** Tests share one feed, so each needs a title of its own. */
export function createUniqueTitle(): string {
  return `체인 청소 ${randomUUID().slice(0, 8)}`;
}

export function createPost(
  rider: Rider,
  overrides: Partial<Schemas["CreatePostRequest"]> = {},
): Promise<Post> {
  const body = {
    id: randomUUID(),
    category: "maintenance" as const,
    title: createUniqueTitle(),
    body: "500km마다 닦아 주세요.",
    photoIds: [],
    ...overrides,
  };
  return readData(rider.api.POST("/posts", { body }));
}

export function fetchPost(rider: Rider, id: string): Promise<Post> {
  return readData(rider.api.GET("/posts/{id}", { params: { path: { id } } }));
}

export async function listOwnPosts(rider: Rider): Promise<Post[]> {
  const query = { authorId: rider.credentials.accountId };
  return (await readData(rider.api.GET("/posts", { params: { query } }))).items;
}

export async function hideByReports(
  contentId: string,
  contentType: Schemas["ContentType"] = "post",
): Promise<void> {
  const body = { contentType, contentId, reason: "spam" } as const;
  const reporters = await Promise.all(Array.from({ length: 5 }, () => createRider()));
  await Promise.all(reporters.map(({ api }) => readData(api.POST("/reports", { body }))));
}

export async function removeAsOperator(postId: string): Promise<void> {
  await readData(
    createServerClient().POST("/admin/content/{type}/{id}/remove", {
      params: { path: { type: "post", id: postId } },
      headers: { "X-Admin-Key": process.env.ADMIN_KEY },
      body: { reason: "dangerous" },
    }),
  );
}

export function createComment(
  rider: Rider,
  postId: string,
  text: string,
): Promise<Schemas["CommentResponse"]> {
  const body = { id: randomUUID(), body: text };
  return readData(
    rider.api.POST("/posts/{id}/comments", { params: { path: { id: postId } }, body }),
  );
}

export function getPostCard(phone: Phone, post: Post): Locator {
  return phone.page.locator(`[data-testid="post-${post.id}"]:visible`).last();
}
