import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createApiError } from "@/testing/FakeApi";
import { buildPost, installFakePosts } from "@/testing/fakePosts";
import { pressButton } from "@/testing/interactions";
import { createFakeApi, renderScreen } from "@/testing/render";

import { FeedScreen } from "./FeedScreen";
import { SavedPostsScreen } from "./SavedPostsScreen";

const LIKED_BY_OTHERS = { like: 3, ride_on: 0, helpful: 0 };

function createDeferred() {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

async function renderFeed({ element = <FeedScreen />, isSaved = false, isGuest = false } = {}) {
  const api = createFakeApi();
  const post = buildPost({ reactionCounts: LIKED_BY_OTHERS, isSaved });
  const { posts } = installFakePosts(api, [post]);
  const app = await renderScreen(element, { api, isGuest });
  await screen.findAllByLabelText("Like 3");
  const { queryClient } = app.runtime;
  const waitUntilIdle = () =>
    waitFor(() => expect(queryClient.isMutating() + queryClient.isFetching()).toBe(0));
  return { ...app, post, posts, queryClient, waitUntilIdle };
}

const FEED_AND_SAVED_POSTS = (
  <>
    <FeedScreen />
    <SavedPostsScreen />
  </>
);

it("counts a reaction before the server answers", async () => {
  const { api, waitUntilIdle } = await renderFeed();
  const response = createDeferred();
  api.handle("put", "/posts/{id}/reactions/{type}", () => response.promise);

  pressButton("Like 3");

  expect(await screen.findByLabelText("Like 4")).toBeSelected();
  response.resolve();
  await waitUntilIdle();
});

it("rolls a refused reaction back and says why", async () => {
  const { api } = await renderFeed();
  const response = createDeferred();
  api.handle("put", "/posts/{id}/reactions/{type}", async () => {
    await response.promise;
    throw createApiError(429, "rate_limited");
  });
  pressButton("Like 3");
  await screen.findByLabelText("Like 4");

  response.resolve();

  expect(await screen.findByLabelText("Like 3")).not.toBeSelected();
  expect(screen.getByText(/Too many/)).toBeOnTheScreen();
});

it("sends rapid taps one at a time, in their order", async () => {
  const { api, waitUntilIdle } = await renderFeed();
  const response = createDeferred();
  api.handle("put", "/posts/{id}/reactions/{type}", () => response.promise);
  const listMethods = () =>
    api.requests.filter(({ path }) => path.endsWith("/like")).map(({ method }) => method);

  for (const label of ["Like 3", "Like 4", "Like 3"]) {
    await screen.findByLabelText(label);
    pressButton(label);
  }
  await screen.findByLabelText("Like 4");
  expect(listMethods()).toEqual(["put"]);
  response.resolve();
  await waitUntilIdle();

  expect(listMethods()).toEqual(["put", "delete", "put"]);
  expect(screen.getByLabelText("Like 4")).toBeSelected();
});

it("counts a pending reaction once when a refetch already includes it", async () => {
  const { api, post, posts, queryClient, waitUntilIdle } = await renderFeed();
  const response = createDeferred();
  api.handle("put", "/posts/{id}/reactions/{type}", () => response.promise);
  pressButton("Like 3");

  const reactionCounts = { ...LIKED_BY_OTHERS, like: 4 };
  posts.set(post.id, { ...post, reactionCounts, myReactions: ["like"] });
  await act(() => queryClient.refetchQueries());
  response.resolve();
  await waitUntilIdle();

  expect(screen.getByLabelText("Like 4")).toBeSelected();
});

it("ignores a feed response that predates a confirmed reaction", async () => {
  const { api, posts, queryClient, waitUntilIdle } = await renderFeed();
  const response = createDeferred();
  api.handle("get", "/posts", async () => {
    const items = [...posts.values()];
    await response.promise;
    return { items, nextCursor: null };
  });
  await act(async () => void queryClient.refetchQueries());

  pressButton("Like 3");
  await screen.findByLabelText("Like 4");
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  response.resolve();
  await waitUntilIdle();

  expect(screen.getByLabelText("Like 4")).toBeSelected();
});

it("shows a reaction in every list that has the post", async () => {
  const { waitUntilIdle } = await renderFeed({ element: FEED_AND_SAVED_POSTS, isSaved: true });
  await waitFor(() => expect(screen.getAllByLabelText("Like 3")).toHaveLength(2));

  fireEvent.press(screen.getAllByLabelText("Like 3")[0]!);
  await waitUntilIdle();

  await waitFor(() => expect(screen.getAllByLabelText("Like 4")).toHaveLength(2));
});

it("adds a saved post to the saved list", async () => {
  const { post } = await renderFeed({ element: FEED_AND_SAVED_POSTS });

  pressButton("Save post");

  await waitFor(() => expect(screen.getAllByText(post.title)).toHaveLength(2));
});

it("sends a guest who reacts to Sign-in", async () => {
  const { onNavigate } = await renderFeed({ isGuest: true });

  pressButton("Like 3");

  expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({ name: "SignIn" });
});
