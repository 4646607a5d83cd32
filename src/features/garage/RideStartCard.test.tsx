import { act, fireEvent, screen } from "@testing-library/react-native";

import { Text } from "@/components/Text";
import { buildVehicle } from "@/testing/fakeVehicles";
import { renderWithVehicles } from "@/testing/renderGarage";

import { vehicleKeys } from "./queries";
import { RideStartCard } from "./RideStartCard";

const FIRST = buildVehicle();
const SECOND = buildVehicle({ brand: "Honda", model: "PCX" });
const CARD = <RideStartCard renderStartButton={({ name }) => <Text>Start {name}</Text>} />;

async function renderAndPickSecondVehicle() {
  const app = await renderWithVehicles(CARD, [FIRST, SECOND]);
  fireEvent.press(await screen.findByRole("button", { name: "Change bike: Yamaha MT-07" }));
  fireEvent.press(await screen.findByText("Honda PCX"));
  await screen.findByText("Start Honda PCX");
  return app;
}

it("remembers the picked vehicle after a relaunch", async () => {
  const { api, services, runtime } = await renderAndPickSecondVehicle();
  screen.unmount();
  runtime.stop();

  await renderWithVehicles(CARD, [FIRST, SECOND], { api, services });

  expect(await screen.findByText("Start Honda PCX")).toBeOnTheScreen();
});

it("falls back to the oldest vehicle when the picked one is deleted", async () => {
  const { vehicles, runtime } = await renderAndPickSecondVehicle();

  vehicles.delete(SECOND.id);
  await act(() => runtime.queryClient.invalidateQueries({ queryKey: vehicleKeys.all }));

  expect(await screen.findByText("Start Yamaha MT-07")).toBeOnTheScreen();
});

it("asks for a bike when the garage has only Interested models", async () => {
  await renderWithVehicles(CARD, [buildVehicle({ kind: "interested" })]);

  expect(await screen.findByRole("button", { name: "Add a bike" })).toBeOnTheScreen();
});

it("asks a guest to sign in", async () => {
  await renderWithVehicles(CARD, [], { isGuest: true });

  expect(await screen.findByRole("button", { name: "Sign in to ride" })).toBeOnTheScreen();
});

it("keeps the mileage out of the labelled button, so that screen readers reach it", async () => {
  await renderWithVehicles(CARD, [FIRST]);

  const picker = await screen.findByRole("button", { name: "Change bike: Yamaha MT-07" });

  expect(picker).not.toContainElement(screen.getByText("12,480 km"));
});
