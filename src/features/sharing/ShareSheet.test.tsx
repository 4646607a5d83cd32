import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/api/client";
import { RideDetailScreen } from "@/features/rides/detail/RideDetailScreen";
import { TEST_USER } from "@/testing/accounts";
import { createApiError, type FakeApi } from "@/testing/FakeApi";
import { handlePhotoRequests } from "@/testing/fakePhotos";
import { buildPost } from "@/testing/fakePosts";
import { createServerRide, FakeRideServer } from "@/testing/FakeRideServer";
import { fillInput, pressButton } from "@/testing/interactions";
import { finishLocalRide } from "@/testing/localRides";
import { createFakeApi, renderScreen } from "@/testing/render";
import { encodeRoute } from "@/utils/route";

import type { SharePreview, ShareStatus } from "./queries";
import { useShareSlots } from "./useShareSlots";

const RIDE_ID = "ride-1";
const ROUTE = encodeRoute([
  [
    { latitude: 37.5, longitude: 127 },
    { latitude: 37.6, longitude: 127.1 },
  ],
]);
const PREVIEW = { distanceKm: 141, movingMinutes: 165, route: ROUTE };
const PRIVATE = { postId: null, showRoute: false };

interface Options {
  /** Null leaves the server without the ride. */
  ride?: Partial<Schemas["RideDetailResponse"]> | null;
  preview?: SharePreview | Error;
  status?: ShareStatus;
}

function RideWithSharing() {
  return <RideDetailScreen rideId={RIDE_ID} {...useShareSlots(RIDE_ID)} />;
}

async function renderRide({ ride = {}, preview = PREVIEW, status = PRIVATE }: Options = {}) {
  const api = createFakeApi();
  const rideServer = new FakeRideServer(api);
  if (ride) rideServer.addRide(TEST_USER.id, createServerRide({ id: RIDE_ID, ...ride }));
  handlePhotoRequests(api, ["photo-1", "photo-2"]);
  api.handle("get", "/rides/{id}/share", () => status);
  api.handle("get", "/rides/{id}/share/preview", () =>
    preview instanceof Error ? Promise.reject(preview) : preview,
  );
  api.handle("post", "/posts", ({ body }) => buildSharedPost(body));
  const app = await renderScreen(<RideWithSharing />, { api });
  await screen.findByText(ride ? "Uploaded" : "This ride isn’t here");
  return app;
}

function buildSharedPost({ id, showRoute = false }: Schemas["CreatePostRequest"]) {
  return buildPost({ id, ride: { ...PREVIEW, showRoute, thumbnailRoute: [] } });
}

async function openForm(options?: Options) {
  const app = await renderRide(options);
  fireEvent.press(await screen.findByRole("button", { name: "Share to community" }));
  await screen.findByText("Photos · 2 of 2");
  await waitFor(() => expect(screen.queryByText("Checking what others will see")).toBeNull());
  return app;
}

function toggleRoute() {
  fireEvent.press(screen.getByRole("switch", { name: "Show route" }));
}

function listShareRequests(api: FakeApi) {
  return api.listRequests("post", "/posts").map(({ body }) => body as Schemas["CreatePostRequest"]);
}

it("shares the title, story and photos without the route by default", async () => {
  const { api } = await openForm({ ride: { title: "Lake loop", story: "Dry roads." } });
  pressButton("Share");
  await screen.findByText("Shared");
  expect(listShareRequests(api)).toMatchObject([
    {
      rideId: RIDE_ID,
      title: "Lake loop",
      body: "Dry roads.",
      photoIds: ["photo-1", "photo-2"],
      showRoute: false,
    },
  ]);
});

it("suggests a title that does not tell when the ride started", async () => {
  await openForm();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Out on the Yamaha MT-07");
});

it("previews the server's figures instead of the ride's", async () => {
  await openForm();
  expect(screen.getByLabelText("Distance 141 km")).toBeOnTheScreen();
  expect(screen.getByLabelText("Moving time 2 h 45 min")).toBeOnTheScreen();
});

it("previews and shares the route once it is turned on", async () => {
  await openForm();
  expect(screen.queryByTestId("share-preview-map")).toBeNull();
  toggleRoute();
  await screen.findByTestId("share-preview-map");
  pressButton("Share");
  expect(await screen.findByText("Shared with route")).toBeOnTheScreen();
});

it("leaves out an excluded photo", async () => {
  const { api } = await openForm();
  fireEvent.press(screen.getByRole("checkbox", { name: "Include photo 1" }));
  await screen.findByText("Photos · 1 of 2");
  pressButton("Share");
  await screen.findByText("Shared");
  expect(listShareRequests(api)).toMatchObject([{ photoIds: ["photo-2"] }]);
});

it("shares no map when too little remains", async () => {
  const { api } = await openForm({ preview: { distanceKm: null, movingMinutes: null, route: [] } });
  toggleRoute();
  expect(screen.getByText("Too little of this ride is left to show")).toBeOnTheScreen();
  pressButton("Share");
  await screen.findByText("Shared");
  expect(listShareRequests(api)).toMatchObject([{ showRoute: false }]);
});

it("cannot share a route that it failed to preview", async () => {
  await openForm({ preview: createApiError(429, "rate_limited") });
  toggleRoute();
  await waitFor(() => expect(screen.getByRole("button", { name: "Share" })).toBeDisabled());
});

it("keeps the text after a failed send and retries with the same id", async () => {
  const { api } = await openForm();
  api.handle("post", "/posts", () => Promise.reject(createApiError(500, "internal_error")));
  fillInput("Story", "안개가 걷혔어요");
  pressButton("Share");
  await screen.findByText(/something went wrong/i);
  api.handle("post", "/posts", ({ body }) => buildSharedPost(body));
  pressButton("Share");
  await screen.findByText("Shared");
  const [first, second] = listShareRequests(api);
  expect(second).toEqual({ ...first, body: "안개가 걷혔어요" });
});

it("asks before discarding typed text", async () => {
  await openForm();
  await act(async () => fillInput("Story", "Dry roads."));
  pressButton("Close");
  expect(await screen.findByRole("button", { name: "Keep editing" })).toBeOnTheScreen();
});

it("disables sharing while offline", async () => {
  const { services } = await openForm();
  await act(async () => services.network.setConnected(false));
  expect(screen.getByText(/You can share once you’re connected/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();
});

it("says that a ride has not uploaded yet", async () => {
  const { runtime, services } = await renderRide({ ride: null });
  await act(async () => services.network.setConnected(false));
  await act(() => finishLocalRide(runtime, { id: RIDE_ID }));
  fireEvent.press(await screen.findByRole("button", { name: "Share to community" }));
  expect(await screen.findByText("This ride hasn’t uploaded yet")).toBeOnTheScreen();
});

it("offers the post of a ride that is already shared", async () => {
  await renderRide({ status: { postId: "post-1", showRoute: false } });
  await screen.findByRole("button", { name: "View shared post" });
  pressButton("Share this ride");
  expect(await screen.findByText("This ride is already shared")).toBeOnTheScreen();
});
