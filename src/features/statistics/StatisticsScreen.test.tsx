import { fireEvent, screen } from "@testing-library/react-native";

import { SECOND_VEHICLE } from "@/testing/FakeRideServer";
import { pressButton } from "@/testing/interactions";
import { renderWithRides } from "@/testing/renderRides";

import { StatisticsScreen } from "./StatisticsScreen";

async function renderStatistics() {
  const startedAt = new Date().toISOString();
  const app = await renderWithRides(<StatisticsScreen />, [
    { id: "tour", title: "Tour", startedAt, distanceM: 90_000 },
    { id: "errand", title: "Errand", startedAt, distanceM: 4000, vehicleId: SECOND_VEHICLE.id },
  ]);
  await screen.findByTestId("statistics-map");
  return app;
}

it("shows one bike's totals and longest ride", async () => {
  await renderStatistics();
  fireEvent.press(await screen.findByRole("button", { name: SECOND_VEHICLE.name }));
  await screen.findByTestId("statistics-map");
  expect(screen.getByLabelText("Distance 4.0 km")).toBeOnTheScreen();
  expect(screen.getByText("Errand")).toBeOnTheScreen();
});

it("explains a period without rides", async () => {
  await renderStatistics();
  pressButton("Previous month");
  expect(await screen.findByText("No rides in this period")).toBeOnTheScreen();
});

it("counts the phone's rides offline for a period that is not cached", async () => {
  const { setConnected } = await renderStatistics();
  await setConnected(false);
  fireEvent.press(screen.getByRole("tab", { name: "Year" }));
  expect(await screen.findByText(/Only rides saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Distance 94.0 km")).toBeOnTheScreen();
});
