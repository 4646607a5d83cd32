import { act, screen, userEvent } from "@testing-library/react-native";

import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useOwnedVehicles } from "@/features/garage/queries";
import { TEST_VEHICLE } from "@/testing/FakeRideServer";
import { renderWithRides } from "@/testing/renderRides";

import type { Ride } from "../types";
import { useRide } from "../useRide";
import { useMileageOffer } from "./useMileageOffer";

const RIDE_IDS = ["first", "second"];

function OfferButton({ ride }: { ride: Ride }) {
  const offer = useMileageOffer(ride);
  return offer && <Button label={`Add ${ride.id}`} onPress={offer.accept} />;
}

function RideOffer({ rideId }: { rideId: string }) {
  const { ride } = useRide(rideId);
  return ride && <OfferButton ride={ride} />;
}

function Odometer() {
  const [vehicle] = useOwnedVehicles();
  return vehicle && <Text>{`+${vehicle.mileageKm - TEST_VEHICLE.mileageKm} km`}</Text>;
}

const RIDE_OFFERS = (
  <>
    <Odometer />
    {RIDE_IDS.map((id) => (
      <RideOffer key={id} rideId={id} />
    ))}
  </>
);

/** Confirms two rides of 1.4 km while the server cannot apply them. */
async function confirmRides() {
  const app = await renderWithRides(
    RIDE_OFFERS,
    RIDE_IDS.map((id) => ({ id, distanceM: 1400 })),
  );
  const buttons = [];
  for (const id of RIDE_IDS) buttons.push(await screen.findByRole("button", { name: `Add ${id}` }));
  await act(async () => app.runtime.uploadQueue.setOnline(false));
  for (const button of buttons) await userEvent.press(button);

  async function changeServerVehicle(changes: Partial<typeof TEST_VEHICLE>) {
    app.server.vehicles.set(TEST_VEHICLE.id, { ...TEST_VEHICLE, ...changes });
    await act(() => app.runtime.queryClient.refetchQueries());
  }
  return { changeServerVehicle };
}

it("makes no offer for a ride under 100 m", async () => {
  await renderWithRides(
    RIDE_OFFERS,
    RIDE_IDS.map((id) => ({ id, distanceM: id === "first" ? 40 : 1400 })),
  );

  await screen.findByRole("button", { name: "Add second" });

  expect(screen.queryByRole("button", { name: "Add first" })).toBeNull();
});

it("shows queued mileage on the odometer, rounded once", async () => {
  await confirmRides();

  expect(await screen.findByText("+3 km")).toBeOnTheScreen();
});

it("does not add queued mileage that the server has applied", async () => {
  const { changeServerVehicle } = await confirmRides();

  await changeServerVehicle({ mileageKm: TEST_VEHICLE.mileageKm + 4 });

  expect(await screen.findByText("+4 km")).toBeOnTheScreen();
});

it("does not add queued mileage to a later odometer reading", async () => {
  const { changeServerVehicle } = await confirmRides();

  await changeServerVehicle({
    mileageKm: TEST_VEHICLE.mileageKm + 1,
    mileageSetAt: "2027-01-10T00:00:00Z",
  });

  expect(await screen.findByText("+1 km")).toBeOnTheScreen();
});
