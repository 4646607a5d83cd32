import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { endOfDay } from "date-fns/endOfDay";

import { createApiError } from "@/testing/FakeApi";
import { buildVehicle } from "@/testing/fakeVehicles";
import { fillInput, pressButton } from "@/testing/interactions";
import { renderScreen } from "@/testing/render";

import { FuelEntryFormScreen } from "./FuelEntryFormScreen";

const VEHICLE = buildVehicle({ mileageKm: 12_480 });

/** The server fails the first save with `firstError`. */
async function saveEntry(mileage: string, firstError?: Error) {
  const app = await renderScreen(<FuelEntryFormScreen vehicle={VEHICLE} />);
  const listSaves = () => app.api.requests.filter(({ method }) => method === "put");
  app.api.handle("put", "/vehicles/{id}/fuel-entries/{recordId}", () => {
    if (firstError && listSaves().length === 1) throw firstError;
  });
  app.api.handle("post", "/vehicles/{id}/odometer-readings", () => VEHICLE);
  fillInput("Mileage", mileage);
  fillInput("Fuel", "8.07");
  fillInput("Cost", "13,600");
  pressButton("Save");
  return {
    listSaves,
    listReadings: () => app.api.listRequests("post", `/vehicles/${VEHICLE.id}/odometer-readings`),
    waitUntilClosed: () => waitFor(() => expect(app.onNavigate).toHaveBeenCalled()),
  };
}

function createMileageError(code: string) {
  return createApiError(422, code, { mileageKm: code });
}

async function answerQuestion(name: string) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

it("saves litres as millilitres, and closes", async () => {
  const { listSaves, waitUntilClosed } = await saveEntry("12,480");

  await waitUntilClosed();

  expect(listSaves()).toMatchObject([{ body: { mileageKm: 12_480, volumeMl: 8070 } }]);
});

it("updates the vehicle to a higher mileage when the rider agrees", async () => {
  const { listReadings, waitUntilClosed } = await saveEntry("12600");

  await answerQuestion("Update mileage");
  await waitUntilClosed();

  const readAt = endOfDay(new Date()).toISOString();
  expect(listReadings()).toMatchObject([{ body: { mileageKm: 12_600, readAt } }]);
});

it("leaves the vehicle when the rider declines", async () => {
  const { listReadings, waitUntilClosed } = await saveEntry("12600");

  await answerQuestion("Not now");
  await waitUntilClosed();

  expect(listReadings()).toEqual([]);
});

it("names the cause of a contradictory mileage", async () => {
  await saveEntry("100", createMileageError("mileage_below_earlier_entry"));

  expect(await screen.findByText(/^An earlier service or fill-up has a higher/)).toBeOnTheScreen();
});

it("saves an implausible mileage once the rider confirms it", async () => {
  const { listSaves, waitUntilClosed } = await saveEntry("100", createMileageError("mileage_jump"));

  await answerQuestion("Yes, save it");
  await waitUntilClosed();

  expect(listSaves()[1]?.body).toMatchObject({ isJumpConfirmed: true });
});

it("retries a failed save under the same id", async () => {
  const { listSaves, waitUntilClosed } = await saveEntry("100", createApiError(409, "log_full"));
  await screen.findByText(/^This log is full/);

  pressButton("Save");
  await waitUntilClosed();

  const [first, second] = listSaves();
  expect(second?.path).toBe(first?.path);
});
