import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { insertLocalRide } from "@/features/recording/localRides";
import { TEST_USER } from "@/testing/accounts";
import { createApiError } from "@/testing/FakeApi";
import { buildVehicle } from "@/testing/fakeVehicles";
import { fillInput, pressButton } from "@/testing/interactions";
import { renderVehicleScreen, renderWithVehicles } from "@/testing/renderGarage";

import { VehicleLoader } from "../VehicleLoader";
import { VehicleDetailScreen } from "./VehicleDetailScreen";

const VEHICLE = buildVehicle({
  rideCount: 48,
  recordedDistanceM: 3_912_000,
  longestRideM: 388_000,
});
const PAUSED_RIDE = {
  id: "ride",
  ownerId: TEST_USER.id,
  vehicleId: VEHICLE.id,
  vehicleName: VEHICLE.name,
  state: "paused",
  startedAtMs: 0,
  endedAtMs: null,
  distanceM: 0,
  movingSeconds: 0,
  maxSpeedKmh: 0,
  pointCount: 0,
} as const;
const ACTIVE_RIDE_MESSAGE = "This bike is on a ride. Finish the ride first.";

async function renderDetail() {
  const app = await renderVehicleScreen(VEHICLE, (vehicle) => (
    <VehicleDetailScreen vehicle={vehicle} />
  ));
  await screen.findByText("Add photos");
  return app;
}

async function saveMileage(text: string) {
  pressButton("Edit mileage");
  await screen.findByRole("button", { name: "Save" });
  fillInput("Mileage", text);
  pressButton("Save");
}

async function confirmDeletion() {
  pressButton("More");
  fireEvent.press(await screen.findByText("Delete from garage"));
  fireEvent.press(await screen.findByRole("button", { name: "Delete" }));
}

it("shows the total distance of its rides", async () => {
  await renderDetail();

  expect(screen.getByLabelText("Recorded 3,912 km")).toBeOnTheScreen();
});

it("explains a vehicle that is not in the garage", async () => {
  await renderWithVehicles(
    <VehicleLoader vehicleId={VEHICLE.id}>
      {(vehicle) => <VehicleDetailScreen vehicle={vehicle} />}
    </VehicleLoader>,
  );

  expect(await screen.findByText("This bike is no longer in your garage")).toBeOnTheScreen();
});

describe("mileage", () => {
  it("accepts zero", async () => {
    await renderDetail();

    await saveMileage("0");

    expect(await screen.findByLabelText("0 km")).toBeOnTheScreen();
  });

  it("explains a vehicle that another phone has deleted", async () => {
    const { vehicles } = await renderDetail();
    vehicles.clear();

    await saveMileage("100");

    expect(await screen.findByText("This bike is no longer in your garage")).toBeOnTheScreen();
  });

  it("refuses a reading during the vehicle's ride, which would count twice", async () => {
    const { vehicles, services } = await renderDetail();
    await insertLocalRide(services.database, PAUSED_RIDE);

    await saveMileage("10200");

    expect(await screen.findByText(ACTIVE_RIDE_MESSAGE)).toBeOnTheScreen();
    expect(vehicles.get(VEHICLE.id)?.mileageKm).toBe(VEHICLE.mileageKm);
  });

  it("refuses a negative value", async () => {
    await renderDetail();

    await saveMileage("-5");

    expect(await screen.findByText("Enter 0 to 999,999 km.")).toBeOnTheScreen();
  });
});

describe("deletion", () => {
  it("deletes the vehicle and goes back", async () => {
    const { vehicles, onNavigate } = await renderDetail();

    await confirmDeletion();

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ type: "GO_BACK" })),
    );
    expect(vehicles.size).toBe(0);
  });

  it("is blocked by an active ride that only this phone has", async () => {
    const { vehicles, services } = await renderDetail();
    await insertLocalRide(services.database, PAUSED_RIDE);

    await confirmDeletion();

    expect(await screen.findByText(ACTIVE_RIDE_MESSAGE)).toBeOnTheScreen();
    expect(vehicles.size).toBe(1);
  });

  it("is blocked by an active ride on another phone", async () => {
    const { api } = await renderDetail();
    api.handle("delete", "/vehicles/{id}", () =>
      Promise.reject(createApiError(409, "vehicle_has_active_ride")),
    );

    await confirmDeletion();

    expect(await screen.findByText(ACTIVE_RIDE_MESSAGE)).toBeOnTheScreen();
  });
});
