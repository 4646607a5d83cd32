import { act, fireEvent, screen } from "@testing-library/react-native";

import { i18n } from "@/locales/i18n";
import { createModel } from "@/testing/catalog";
import { createApiError } from "@/testing/FakeApi";
import { buildVehicle, installFakeVehicles } from "@/testing/fakeVehicles";
import { pressButton } from "@/testing/interactions";
import { createFakeApi, renderScreen } from "@/testing/render";
import { renderWithVehicles } from "@/testing/renderGarage";

import { GarageScreen } from "./GarageScreen";
import { vehicleKeys } from "./queries";

const NAKED = buildVehicle();
const SCOOTER = buildVehicle({ brand: "Honda", model: "PCX", category: "scooter" });
const INTERESTED = buildVehicle({ kind: "interested", brand: "BMW", model: "F 900 GS" });

it("asks a guest to sign in, and requests no vehicles", async () => {
  const { api } = await renderWithVehicles(<GarageScreen />, [], { isGuest: true });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(api.listRequests("get", "/vehicles")).toEqual([]);
});

it("separates and counts Owned and Interested", async () => {
  await renderWithVehicles(<GarageScreen />, [NAKED, SCOOTER, INTERESTED]);
  await screen.findByRole("tab", { name: "Owned · 2" });

  fireEvent.press(screen.getByRole("tab", { name: "Interested · 1" }));

  expect(await screen.findByText("BMW F 900 GS")).toBeOnTheScreen();
  expect(screen.queryByText("Yamaha MT-07")).toBeNull();
});

it("filters by category", async () => {
  await renderWithVehicles(<GarageScreen />, [NAKED, SCOOTER]);

  fireEvent.press(await screen.findByRole("button", { name: "Scooter" }));

  expect(screen.getByText("Honda PCX")).toBeOnTheScreen();
  expect(screen.queryByText("Yamaha MT-07")).toBeNull();
});

it("drops the filter when its last vehicle is deleted", async () => {
  const { vehicles, runtime } = await renderWithVehicles(<GarageScreen />, [NAKED, SCOOTER]);
  fireEvent.press(await screen.findByRole("button", { name: "Scooter" }));

  vehicles.delete(SCOOTER.id);
  await act(() => runtime.queryClient.invalidateQueries({ queryKey: vehicleKeys.all }));

  expect(await screen.findByText("Yamaha MT-07")).toBeOnTheScreen();
});

it("adds to the tab that is open", async () => {
  const { onNavigate } = await renderWithVehicles(<GarageScreen />);
  fireEvent.press(screen.getByRole("tab", { name: "Interested" }));
  fireEvent.press(await screen.findByRole("button", { name: "Add to Interested" }));

  fireEvent.press(await screen.findByText("Enter by hand"));

  expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({
    name: "AddVehicle",
    params: { kind: "interested" },
  });
});

it("loads the garage on a retry after a failure", async () => {
  const api = createFakeApi();
  api.handle("get", "/vehicles", () => Promise.reject(createApiError(500, "internal_error")));
  await renderScreen(<GarageScreen />, { api });
  await screen.findByText("Couldn’t load your garage");

  installFakeVehicles(api, [NAKED]);
  pressButton("Try again");

  expect(await screen.findByText("Yamaha MT-07")).toBeOnTheScreen();
});

describe("in Korean", () => {
  beforeEach(() => i18n.changeLanguage("ko"));

  it("shows a catalogue model's brand in Hangul", async () => {
    await renderWithVehicles(<GarageScreen />, [buildVehicle({ catalogModel: createModel() })]);

    expect(await screen.findByText("야마하 MT-07")).toBeOnTheScreen();
  });

  it("shows a manual entry as typed", async () => {
    await renderWithVehicles(<GarageScreen />, [buildVehicle({ catalogModel: null })]);

    expect(await screen.findByText("Yamaha MT-07")).toBeOnTheScreen();
  });
});
