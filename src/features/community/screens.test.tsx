import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createApiError } from "@/testing/FakeApi";
import { buildComment, buildPost, installFakePosts, TEST_AUTHOR } from "@/testing/fakePosts";
import { fillInput, pressButton } from "@/testing/interactions";
import { createFakeApi, renderScreen } from "@/testing/render";
import { createServerPhoto } from "@/testing/fakePhotos";

import { PostDetailScreen } from "./detail/PostDetailScreen";
import { FeedScreen } from "./FeedScreen";
import { PostLoader } from "./PostLoader";
import { PostSearchResults } from "./PostSearchResults";
import type { Post } from "./types";

function createServer(posts: Post[]) {
  const api = createFakeApi();
  return { api, ...installFakePosts(api, posts) };
}

function buildDetail(postId: string) {
  return <PostLoader postId={postId}>{(post) => <PostDetailScreen post={post} />}</PostLoader>;
}

describe("feed", () => {
  it("lists the chosen category", async () => {
    const server = createServer([buildPost({ category: "maintenance", title: "Chain care" })]);
    await renderScreen(<FeedScreen />, server);
    await screen.findByText("No posts yet");

    fireEvent.press(screen.getByText("Maintenance"));

    expect(await screen.findByText("Chain care")).toBeOnTheScreen();
  });

  it("names a card's photos for screen readers", async () => {
    const photos = ["first", "second"].map((id) => createServerPhoto(id));
    await renderScreen(<FeedScreen />, createServer([buildPost({ photos })]));

    expect(await screen.findByLabelText("2 photos")).toBeOnTheScreen();
  });

  it("shows the text that follows many blank lines", async () => {
    const post = buildPost({ body: `Look:${"\n".repeat(300)}a new helmet` });
    await renderScreen(<FeedScreen />, createServer([post]));

    expect(await screen.findByText("Look: a new helmet")).toBeOnTheScreen();
  });

  it("keeps its posts and disables writing while offline", async () => {
    const post = buildPost();
    await renderScreen(<FeedScreen />, createServer([post]));
    await screen.findByText(post.title);

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText(post.title)).toBeOnTheScreen();
    expect(screen.getByLabelText("Write a post")).toBeDisabled();
  });

  it("removes a post that its author deletes", async () => {
    await renderScreen(<FeedScreen />, createServer([buildPost({ author: TEST_AUTHOR })]));
    fireEvent.press(await screen.findByLabelText("Post options"));
    pressButton("Delete");

    await screen.findByText("Delete this post?");
    pressButton("Delete");

    expect(await screen.findByText("No posts yet")).toBeOnTheScreen();
  });

  it("tells an author why their post is hidden", async () => {
    const post = buildPost({ moderationState: "hidden", moderationReason: "spam" });
    await renderScreen(<FeedScreen />, createServer([{ ...post, author: TEST_AUTHOR }]));

    expect(await screen.findByText(/Reason: Spam or advertising/)).toBeOnTheScreen();
  });
});

describe("post detail", () => {
  it("carries a new comment's count to the feed", async () => {
    const post = buildPost();
    await renderScreen(
      <>
        <FeedScreen />
        {buildDetail(post.id)}
      </>,
      createServer([post]),
    );
    await screen.findByText("Be the first to comment.");
    fillInput("Add a comment", "멋져요");

    pressButton("Send comment");

    expect(await screen.findByText("멋져요")).toBeOnTheScreen();
    expect(await screen.findByLabelText("1 comment")).toBeOnTheScreen();
  });

  it("retries a failed comment with the same id", async () => {
    const post = buildPost();
    const { api } = await renderScreen(buildDetail(post.id), createServer([post]));
    const path = `/posts/${post.id}/comments`;
    api.handle("post", "/posts/{id}/comments", () =>
      Promise.reject(createApiError(429, "rate_limited")),
    );
    fireEvent.changeText(await screen.findByLabelText("Add a comment"), "멋져요");
    pressButton("Send comment");
    await screen.findByText(/Too many/);

    pressButton("Send comment");

    await waitFor(() => expect(api.listRequests("post", path)).toHaveLength(2));
    const [first, second] = api.listRequests("post", path);
    expect(second?.body).toEqual(first?.body);
  });

  it("shows comments oldest first", async () => {
    const post = buildPost();
    const server = createServer([post]);
    for (const body of ["Reply one", "Reply two"]) {
      server.comments.set(body, buildComment(post.id, { body }));
    }
    await renderScreen(buildDetail(post.id), server);

    const texts = await screen.findAllByText(/^Reply/);

    expect(texts.map(({ props }) => props.children)).toEqual(["Reply one", "Reply two"]);
  });

  it("says that a deleted post is gone", async () => {
    await renderScreen(buildDetail("deleted"), createServer([]));

    expect(await screen.findByText("This post is no longer here")).toBeOnTheScreen();
  });
});

it("continues a search in older posts on request", async () => {
  const post = buildPost();
  const api = createFakeApi();
  api.handle("get", "/posts/search", ({ query }) =>
    query.has("cursor") ? { items: [post], nextCursor: null } : { items: [], nextCursor: "older" },
  );
  await renderScreen(<PostSearchResults text="coast" />, { api });
  await screen.findByText("No recent posts match");

  pressButton("Search older posts");

  expect(await screen.findByText(post.title)).toBeOnTheScreen();
});
