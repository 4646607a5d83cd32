import { fireEvent, screen } from "@testing-library/react-native";

import { Text } from "@/components/Text";
import { buildVehicle } from "@/testing/fakeVehicles";
import { renderWithVehicles } from "@/testing/renderGarage";

import { RideStartCard } from "./RideStartCard";

const FIRST = buildVehicle();
const SECOND = buildVehicle({ brand: "Honda", model: "PCX" });
const CARD = <RideStartCard renderStartButton={({ name }) => <Text>Start {name}</Text>} />;

/** Picks SECOND and closes the app. */
async function pickSecondVehicle() {
  const { api, services, runtime } = await renderWithVehicles(CARD, [FIRST, SECOND]);
  fireEvent.press(await screen.findByRole("button", { name: "Change bike: Yamaha MT-07" }));
  fireEvent.press(await screen.findByText("Honda PCX"));
  await screen.findByText("Start Honda PCX");
  screen.unmount();
  runtime.stop();
  return { api, services };
}

it("remembers the picked vehicle after a relaunch", async () => {
  await renderWithVehicles(CARD, [FIRST, SECOND], await pickSecondVehicle());

  expect(await screen.findByText("Start Honda PCX")).toBeOnTheScreen();
});

it("falls back to the oldest vehicle when the picked one is deleted", async () => {
  await renderWithVehicles(CARD, [FIRST], await pickSecondVehicle());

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
