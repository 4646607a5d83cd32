import { act, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { findActiveRide } from "@/features/recording/localRides";
import type { LocationAccess } from "@/services/location";
import { TEST_USER } from "@/testing/accounts";
import { createTestServices } from "@/testing/createTestServices";
import { buildVehicle, installFakeVehicles } from "@/testing/fakeVehicles";
import { generateFixes } from "@/testing/generateFixes";
import { findAndPressButton } from "@/testing/interactions";
import { createFakeApi, renderScreen } from "@/testing/render";

import { recordingScreens } from "./recording";

const LINKED_VEHICLE = buildVehicle({ brand: "Honda", model: "Super Cub" });
const { fixes } = generateFixes({ durationSeconds: 20, speedMps: 20 });

async function renderLiveRide(access: LocationAccess = "granted") {
  const api = createFakeApi();
  installFakeVehicles(api, [buildVehicle(), LINKED_VEHICLE]);
  const services = await createTestServices(api);
  services.location.access = access;
  const LiveRide = recordingScreens.LiveRide.screen;
  const route = { params: { vehicleId: LINKED_VEHICLE.id } };
  const { onNavigate } = await renderScreen(<LiveRide route={route} />, { api, services });
  return {
    ...services,
    onNavigate,
    readRide: () => findActiveRide(services.database, TEST_USER.id),
  };
}

async function recordRide(durationSeconds: number) {
  const app = await renderLiveRide();
  await findAndPressButton("Start ride");
  await screen.findByRole("button", { name: "Pause" });
  await act(() => app.location.playFixes(fixes.slice(0, durationSeconds + 1)));
  return app;
}

it("preselects the linked vehicle and does not start by itself", async () => {
  const { location, readRide } = await renderLiveRide();

  expect(await screen.findByText("Honda Super Cub")).toBeOnTheScreen();
  expect(await readRide()).toBeNull();
  expect(location.updateStatus).toBe("stopped");
});

it.each([
  ["denied", "Allow location to record"],
  ["approximate", "Turn on precise location"],
  ["off", "Location is switched off"],
] as const)("explains %s location and creates no ride", async (access, title) => {
  const { location, readRide } = await renderLiveRide(access);

  await findAndPressButton("Start ride");
  await findAndPressButton("Open Settings");

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(location.openedSettings).toEqual([access]);
  expect(await readRide()).toBeNull();
});

it("shows the live figures", async () => {
  await recordRide(20);

  expect(screen.getByLabelText("Distance 0.40 km")).toBeOnTheScreen();
  expect(screen.getByLabelText("Moving time 0:00:20")).toBeOnTheScreen();
});

it("renders neither the status nor the controls again for a fix", async () => {
  const { location } = await recordRide(19);
  // A render gives an element a new props object.
  const listProps = () =>
    [screen.getByRole("status"), ...screen.getAllByRole("button")].map(({ props }) => props);
  const initialProps = listProps();

  await act(() => location.playFixes(fixes.slice(20, 21)));

  expect(screen.getByLabelText("Distance 0.40 km")).toBeOnTheScreen();
  listProps().forEach((props, index) => expect(props).toBe(initialProps[index]));
});

it("announces a pause to screen readers", async () => {
  await recordRide(20);

  await findAndPressButton("Pause");

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Paused"),
  );
});

it("keeps recording until Finish is confirmed", async () => {
  const { readRide } = await recordRide(20);

  await findAndPressButton("Finish");
  await findAndPressButton("Keep riding");

  expect(await readRide()).toMatchObject({ state: "recording" });
});

it("opens the finished ride", async () => {
  const { database, onNavigate } = await recordRide(20);

  await findAndPressButton("Finish");
  await findAndPressButton("Finish ride");

  const ride = await database.selectFirst<{ id: string }>(
    "SELECT id FROM local_rides WHERE state = 'finished'",
  );
  expect(onNavigate.mock.lastCall?.[0].payload).toEqual({
    name: "RideDetail",
    params: { rideId: ride?.id },
  });
});

it("offers to discard a ride under 100 m", async () => {
  const { database } = await recordRide(4);

  await findAndPressButton("Finish");
  await findAndPressButton("Discard ride");

  await waitFor(async () =>
    expect(await database.selectAll("SELECT 1 FROM local_rides")).toEqual([]),
  );
});

it("shows a failed write", async () => {
  const { database, location } = await recordRide(10);

  await database.executeScript("PRAGMA query_only = true");
  await act(() => location.playFixes(fixes.slice(11)));

  expect(screen.getByText("Can’t save to this phone")).toBeOnTheScreen();
});
