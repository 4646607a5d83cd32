import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { buildPost, installFakePosts, TEST_AUTHOR } from "@/testing/fakePosts";
import { pressButton } from "@/testing/interactions";
import { createFakeApi, renderScreen } from "@/testing/render";

import { PostContent } from "../detail/PostContent";
import { PostCard } from "../PostCard";
import { PostLoader } from "../PostLoader";
import type { Post } from "../types";
import type { PostRide } from "./queries";

const ROUTE = ["_p~iF~ps|U_ulLnnqC"];
const WITH_ROUTE = { distanceKm: 214, movingMinutes: 245, showRoute: true, thumbnailRoute: ROUTE };
const WITHOUT_ROUTE = { ...WITH_ROUTE, showRoute: false, thumbnailRoute: [] };

async function renderPost(Component: (props: { post: Post }) => ReactElement, ride: PostRide) {
  const api = createFakeApi();
  const post = buildPost({ id: "post-1", author: TEST_AUTHOR, ride });
  installFakePosts(api, [post]);
  api.handle("get", "/posts/{id}/route", () => ({ route: ROUTE }));
  api.handle("delete", "/posts/{id}/route", () => undefined);
  await renderScreen(
    <PostLoader postId={post.id}>{(loadedPost) => <Component post={loadedPost} />}</PostLoader>,
    { api },
  );
  await screen.findByText(post.title);
  return api;
}

function Card({ post }: { post: Post }) {
  return <PostCard post={post} />;
}

it("draws a card's route and figures without a map or a request", async () => {
  const api = await renderPost(Card, WITH_ROUTE);
  expect(screen.getByTestId("post-route")).toBeOnTheScreen();
  expect(screen.getByLabelText("Moving time 4 h 5 min")).toBeOnTheScreen();
  expect(screen.queryByTestId("post-route-map")).toBeNull();
  expect(api.listRequests("get", "/posts/post-1/route")).toEqual([]);
});

it("shows no figures for a ride with too little outside the privacy zones", async () => {
  await renderPost(Card, { ...WITHOUT_ROUTE, distanceKm: null, movingMinutes: null });
  expect(screen.queryByText("Distance")).toBeNull();
});

it("shows the detail's figures and no map when the route is off", async () => {
  await renderPost(PostContent, WITHOUT_ROUTE);
  expect(screen.getByLabelText("Distance 214 km")).toBeOnTheScreen();
  expect(screen.queryByTestId("post-route-map")).toBeNull();
});

it("removes the route when its author withdraws it", async () => {
  const api = await renderPost(Card, WITH_ROUTE);
  pressButton("Post options");
  fireEvent.press(await screen.findByText("Remove route from post"));
  fireEvent.press(await screen.findByRole("button", { name: "Remove route" }));
  await waitFor(() => expect(screen.queryByTestId("post-route")).toBeNull());
  expect(api.listRequests("delete", "/posts/post-1/route")).toHaveLength(1);
});
