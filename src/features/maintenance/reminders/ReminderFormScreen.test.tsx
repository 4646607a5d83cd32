import { screen, waitFor } from "@testing-library/react-native";

import type { Vehicle } from "@/features/garage/queries";
import { buildVehicle } from "@/testing/fakeVehicles";
import { fillInput, pressButton } from "@/testing/interactions";
import { renderScreen } from "@/testing/render";

import { ReminderFormScreen } from "./ReminderFormScreen";

function renderForm(category: Vehicle["category"] = "naked") {
  return renderScreen(<ReminderFormScreen vehicle={buildVehicle({ category })} />);
}

it("offers no chain for a scooter", async () => {
  await renderForm("scooter");

  expect(screen.getByText("Tyres")).toBeOnTheScreen();
  expect(screen.queryByText("Chain")).toBeNull();
});

it("suggests the interval of the vehicle's category", async () => {
  await renderForm("scooter");

  pressButton("Engine oil");

  await waitFor(() => expect(screen.getByLabelText("Distance")).toHaveDisplayValue("2,000"));
});

it("keeps a typed interval when the service changes", async () => {
  await renderForm();
  fillInput("Distance", "3000");

  pressButton("Engine oil");

  await waitFor(() => expect(screen.getByLabelText("Period")).toHaveDisplayValue("12"));
  expect(screen.getByLabelText("Distance")).toHaveDisplayValue("3000");
});

it("needs a name and an interval for a custom service", async () => {
  await renderForm();
  pressButton("Other");

  pressButton("Save");

  expect(await screen.findByText("Enter a distance, a period or both.")).toBeOnTheScreen();
  expect(screen.getByText("Please fill this in.")).toBeOnTheScreen();
});
