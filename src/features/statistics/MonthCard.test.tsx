import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";

import { createRideCommands } from "@/features/rides/upload/rideCommands";
import { TEST_USER } from "@/testing/accounts";
import { createApiError } from "@/testing/FakeApi";
import { renderWithRides } from "@/testing/renderRides";

import { MonthCard } from "./MonthCard";

const LOCAL_RIDE = { id: "local", startedAtMs: Date.now(), distanceM: 2000 };

const findTotals = (totals: string) =>
  screen.findByRole("button", { name: new RegExp(`· ${totals}`) });

async function renderCard() {
  const startedAt = new Date().toISOString();
  const app = await renderWithRides(<MonthCard />, [{ id: "ride", startedAt, distanceM: 10_000 }]);
  await findTotals("1 ride, 10 km");
  const waitForEmptyQueue = () =>
    waitFor(() => expect(app.runtime.uploadQueue.store.getState().items).toEqual([]));
  return { ...app, waitForEmptyQueue };
}

it("counts a ride that has not uploaded", async () => {
  const { setConnected, finishRide } = await renderCard();
  await setConnected(false);
  await finishRide(LOCAL_RIDE);
  expect(await findTotals("2 rides, 12 km")).toBeOnTheScreen();
});

it("counts a half-uploaded ride once", async () => {
  const { api, runtime, finishRide } = await renderCard();
  api.handle("post", "/rides/{id}/points", () => Promise.reject(createApiError(503, "unknown")));
  await finishRide(LOCAL_RIDE);
  await waitFor(() => expect(api.listRequests("post", "/rides/local/points")).not.toEqual([]));
  await act(() => runtime.queryClient.refetchQueries({ type: "active" }));

  expect(api.listRequests("get", "/statistics").at(-1)?.query.getAll("rideIds")).toEqual(["local"]);
  expect(await findTotals("2 rides, 12 km")).toBeOnTheScreen();
});

it("keeps counting an uploaded ride when the totals cannot be fetched again", async () => {
  const { api, finishRide, waitForEmptyQueue } = await renderCard();
  api.handle("get", "/statistics", () => Promise.reject(createApiError(429, "rate_limited")));
  await finishRide(LOCAL_RIDE);
  await waitForEmptyQueue();
  expect(await findTotals("2 rides, 12 km")).toBeOnTheScreen();
});

it("leaves out a ride whose deletion is queued", async () => {
  const { runtime, setConnected } = await renderCard();
  await setConnected(false);
  await act(() => createRideCommands(runtime.uploadQueue, TEST_USER.id, "ride").deleteRide());
  expect(await findTotals("0 rides, 0 km")).toBeOnTheScreen();
});

describe("after days in the background", () => {
  afterEach(() => jest.useRealTimers());

  it("shows the new month", async () => {
    jest.useFakeTimers({ advanceTimers: true, now: new Date(2027, 0, 30) });
    await renderWithRides(<MonthCard />, []);
    await screen.findByText(/^January/);

    act(() => focusManager.setFocused(false));
    jest.setSystemTime(new Date(2027, 1, 5));
    act(() => focusManager.setFocused(true));

    expect(await screen.findByText(/^February/)).toBeOnTheScreen();
  });
});
