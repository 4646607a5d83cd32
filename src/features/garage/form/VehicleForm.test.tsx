import { act, screen, waitFor } from "@testing-library/react-native";

import { createApiError } from "@/testing/FakeApi";
import { buildVehicle, installFakeVehicles } from "@/testing/fakeVehicles";
import { fillInput, pressButton } from "@/testing/interactions";
import { renderVehicleScreen, renderWithVehicles } from "@/testing/renderGarage";

import { AddVehicleScreen } from "./AddVehicleScreen";
import { EditVehicleScreen } from "./EditVehicleScreen";

async function renderFilledForm() {
  const app = await renderWithVehicles(<AddVehicleScreen kind="owned" />);
  fillInput("Brand", " Daelim ");
  fillInput("Model", "Daystar");
  return app;
}

describe("adding", () => {
  it("saves the values as riders type them", async () => {
    const { vehicles } = await renderFilledForm();
    pressButton("Cruiser");
    fillInput("Mileage", "12,480 km");

    pressButton("Add to garage");

    await waitFor(() =>
      expect([...vehicles.values()]).toMatchObject([
        { name: "Daelim Daystar", category: "cruiser", year: null, mileageKm: 12_480 },
      ]),
    );
  });

  it.each([
    ["Model", " ", "Please fill this in."],
    ["Year (optional)", "23", "Enter a four-digit year, no later than next year."],
    ["Mileage", "-1", "Enter 0 to 999,999 km."],
  ])("refuses %s %j", async (label, text, expectedMessage) => {
    const { api } = await renderFilledForm();
    fillInput(label, text);

    pressButton("Add to garage");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.listRequests("post", "/vehicles")).toEqual([]);
  });

  it("keeps the input after a refusal", async () => {
    const { api } = await renderFilledForm();
    api.handle("post", "/vehicles", () => Promise.reject(createApiError(409, "garage_full")));

    pressButton("Add to garage");

    expect(await screen.findByText(/Your garage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Model")).toHaveDisplayValue("Daystar");
  });

  it("retries with the same id", async () => {
    const { api } = await renderFilledForm();
    api.handle("post", "/vehicles", () => Promise.reject(createApiError(500, "internal_error")));
    pressButton("Add to garage");
    await screen.findByText(/Something went wrong/);

    const vehicles = installFakeVehicles(api);
    pressButton("Add to garage");

    await waitFor(() => expect(vehicles.size).toBe(1));
    const [first, second] = api.listRequests("post", "/vehicles");
    expect(second?.body).toEqual(first?.body);
  });

  it("disables saving while offline", async () => {
    const { services } = await renderFilledForm();

    await act(async () => services.network.setConnected(false));

    expect(screen.getByRole("button", { name: "Add to garage" })).toBeDisabled();
  });
});

describe("editing", () => {
  it("keeps a mileage that grew while the form was open", async () => {
    const vehicle = buildVehicle({ mileageKm: 100 });
    const { vehicles } = await renderVehicleScreen(vehicle, (loaded) => (
      <EditVehicleScreen vehicle={loaded} />
    ));
    await screen.findByLabelText("Model");
    vehicles.set(vehicle.id, { ...vehicle, mileageKm: 150 });

    fillInput("Model", "XSR700");
    pressButton("Save");

    await waitFor(() =>
      expect(vehicles.get(vehicle.id)).toMatchObject({ model: "XSR700", mileageKm: 150 }),
    );
  });

  it("clears the category when its chip is pressed again", async () => {
    const vehicle = buildVehicle({ category: "cruiser" });
    const { vehicles } = await renderVehicleScreen(vehicle, (loaded) => (
      <EditVehicleScreen vehicle={loaded} />
    ));
    await screen.findByLabelText("Model");

    pressButton("Cruiser");
    pressButton("Save");

    await waitFor(() => expect(vehicles.get(vehicle.id)?.category).toBeNull());
  });

  it("moves an Interested vehicle to Owned with its mileage", async () => {
    const vehicle = buildVehicle({ kind: "interested", mileageKm: 0 });
    const { vehicles } = await renderVehicleScreen(vehicle, (loaded) => (
      <EditVehicleScreen vehicle={loaded} movesToOwned />
    ));
    await screen.findByLabelText("Mileage");

    fillInput("Mileage", "320");
    pressButton("Move to Owned");

    await waitFor(() =>
      expect(vehicles.get(vehicle.id)).toMatchObject({ kind: "owned", mileageKm: 320 }),
    );
  });
});
