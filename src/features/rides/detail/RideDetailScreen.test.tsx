import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { vehicleKeys } from "@/features/garage/queries";
import { TEST_USER } from "@/testing/accounts";
import { createApiError } from "@/testing/FakeApi";
import { pressButton } from "@/testing/interactions";
import { SECOND_VEHICLE, TEST_VEHICLE } from "@/testing/FakeRideServer";
import { renderWithRides } from "@/testing/renderRides";

import { createRideCommands } from "../upload/rideCommands";
import { RideDetailScreen } from "./RideDetailScreen";

const RIDE_ID = "ride-1";
const SCREEN = <RideDetailScreen rideId={RIDE_ID} />;
const MILEAGE_QUESTION = /to the odometer\?/;

async function renderServerRide(overrides = {}) {
  const app = await renderWithRides(SCREEN, [{ id: RIDE_ID, ...overrides }]);
  await screen.findByText("Uploaded");
  return app;
}

async function renderLocalRide() {
  const app = await renderWithRides(SCREEN);
  await screen.findByText("This ride isn’t here");
  // A ride starts from the cached garage.
  app.runtime.queryClient.setQueryData(vehicleKeys.list, [TEST_VEHICLE]);
  await app.setConnected(false);
  await app.finishRide({ id: RIDE_ID, startedAtMs: new Date(2027, 0, 10, 8).getTime() });
  await screen.findByText("1 pause");
  return app;
}

it("shows a server ride's figures and story", async () => {
  await renderServerRide({ story: "Cold start, empty roads." });
  for (const label of ["142.6 km", "Moving time 2:48:00", "Average 51 km/h", "Max 97 km/h"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByText("Cold start, empty roads.")).toBeOnTheScreen();
});

it("shows a local ride in full while offline", async () => {
  await renderLocalRide();
  expect(screen.getByRole("heading", { name: "Sunday morning ride" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Average 72 km/h")).toBeOnTheScreen();
  expect(screen.getByText("Waiting to upload")).toBeOnTheScreen();
});

it("keeps the same elements on screen through an upload with a queued edit", async () => {
  const { runtime, setConnected } = await renderLocalRide();
  const commands = createRideCommands(runtime.uploadQueue, TEST_USER.id, RIDE_ID);
  await act(() => commands.editRide([{ story: "Dry roads." }]));
  const elements = [screen.getByText("Dry roads."), screen.getByText("1 pause")];
  await setConnected(true);
  await screen.findByText("Uploaded");
  // An element that left the screen for one render would have been unmounted.
  elements.forEach((element) => expect(element).toBeOnTheScreen());
});

it("adds the distance to the odometer after confirmation", async () => {
  const { server } = await renderServerRide();
  await screen.findByText(MILEAGE_QUESTION);
  pressButton("Add to odometer");
  await screen.findByText("Added to the odometer");
  expect(server.rides.get(RIDE_ID)?.mileageAddedM).toBe(142_600);
});

it("accepts the mileage confirmation offline", async () => {
  await renderLocalRide();
  await screen.findByText(MILEAGE_QUESTION);
  pressButton("Add to odometer");
  expect(await screen.findByText("Goes on the odometer once uploaded")).toBeOnTheScreen();
});

it("stops asking about the odometer after a decline", async () => {
  await renderServerRide();
  await screen.findByText(MILEAGE_QUESTION);
  pressButton("No thanks");
  await waitFor(() => expect(screen.queryByText(MILEAGE_QUESTION)).not.toBeOnTheScreen());
});

it("shows a change of vehicle at once while offline", async () => {
  const { setConnected } = await renderServerRide();
  await screen.findByText(MILEAGE_QUESTION);
  await setConnected(false);
  pressButton("More");
  pressButton("Change bike");
  fireEvent.press(await screen.findByRole("radio", { name: SECOND_VEHICLE.name }));
  expect(await screen.findByText(/ · Honda PCX$/)).toBeOnTheScreen();
});

it("deletes the ride after confirmation", async () => {
  const { server } = await renderServerRide();
  pressButton("More");
  pressButton("Delete ride");
  fireEvent.press(await screen.findByRole("button", { name: "Delete" }));
  await waitFor(() => expect(server.rides.size).toBe(0));
});

describe("a refused upload", () => {
  async function renderRefusedRide() {
    const app = await renderLocalRide();
    const refusePoints = jest.fn((): void => {
      throw createApiError(422, "validation_failed");
    });
    app.api.handle("post", "/rides/{id}/points", refusePoints);
    await app.setConnected(true);
    await screen.findByText("This ride couldn’t be uploaded");
    return { ...app, refusePoints };
  }

  it("is sent again on request", async () => {
    const { refusePoints } = await renderRefusedRide();
    pressButton("Try again");
    await waitFor(() => expect(refusePoints).toHaveBeenCalledTimes(2));
  });

  it("is discarded together with the server's part of it", async () => {
    const { server } = await renderRefusedRide();
    pressButton("Discard");
    await screen.findByText("Discard this ride?");
    fireEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1)!);
    await waitFor(() => expect(server.rides.size).toBe(0));
  });
});
