import { fireEvent, screen } from "@testing-library/react-native";

import { createModel } from "@/testing/catalog";
import { createServerPhoto } from "@/testing/fakePhotos";
import { buildVehicle } from "@/testing/fakeVehicles";
import { pressButton } from "@/testing/interactions";
import { renderWithVehicles } from "@/testing/renderGarage";

import { InterestedToggle } from "./InterestedToggle";

const MODEL = createModel({ name: "MT-07" });
const TOGGLE = <InterestedToggle model={MODEL} />;
const ADD_BUTTON = { name: "Add MT-07 to Interested" };
const REMOVE_BUTTON = { name: "Remove MT-07 from Interested" };

it("adds a model that the rider already owns", async () => {
  const { vehicles } = await renderWithVehicles(TOGGLE, [buildVehicle({ modelId: MODEL.id })]);

  pressButton(ADD_BUTTON.name);

  await screen.findByRole("button", REMOVE_BUTTON);
  expect([...vehicles.values()].map(({ kind }) => kind)).toEqual(["owned", "interested"]);
});

it("removes a model without a question", async () => {
  const { vehicles } = await renderWithVehicles(TOGGLE, [
    buildVehicle({ kind: "interested", modelId: MODEL.id }),
  ]);

  fireEvent.press(await screen.findByRole("button", REMOVE_BUTTON));

  await screen.findByRole("button", ADD_BUTTON);
  expect(vehicles.size).toBe(0);
});

it("asks before removing a model that has photos", async () => {
  const signaturePhoto = createServerPhoto("showroom");
  const { vehicles } = await renderWithVehicles(TOGGLE, [
    buildVehicle({ kind: "interested", modelId: MODEL.id, signaturePhoto }),
  ]);

  fireEvent.press(await screen.findByRole("button", REMOVE_BUTTON));

  expect(await screen.findByText("Delete Yamaha MT-07?")).toBeOnTheScreen();
  expect(vehicles.size).toBe(1);
});
