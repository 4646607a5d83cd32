import { screen } from "@testing-library/react-native";

import { TEST_VEHICLE } from "@/testing/FakeRideServer";
import { renderWithRides } from "@/testing/renderRides";

import { garageScreens } from "./garage";

it("counts a ride that has not uploaded in the vehicle's totals", async () => {
  const { VehicleDetail } = garageScreens;
  const { setConnected, finishRide } = await renderWithRides(
    <VehicleDetail route={{ params: { vehicleId: TEST_VEHICLE.id } }} />,
    [{ distanceM: 10_000 }],
  );
  await screen.findByLabelText("Recorded 10.0 km");
  await setConnected(false);

  await finishRide({ vehicleId: TEST_VEHICLE.id, distanceM: 50_000 });

  expect(await screen.findByLabelText("Recorded 60.0 km")).toBeOnTheScreen();
});
