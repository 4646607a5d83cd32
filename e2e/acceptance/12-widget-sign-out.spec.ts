import { expect, test } from "../support/fixtures";
import { createVehicle } from "../support/vehicles";
import { placeWidget } from "../support/widget";

test("after sign-out the widget asks to sign in, and opens Sign-in", async ({ phone, rider }) => {
  await createVehicle(rider);
  await phone.launch(rider);
  const widget = await placeWidget(phone);
  await expect(widget).toContainText("Yamaha MT-07");

  await phone.pressButton("My profile and settings");
  await phone.pressButton("Sign out");
  await expect(phone.getText("Sign out?")).toBeVisible();
  await phone.pressButton("Sign out");

  await expect(widget).toContainText("Sign in to ride");
  await expect(widget).not.toContainText("Yamaha");

  await phone.pressButton("Look around without an account");
  await expect(phone.getInput("Password")).toBeHidden();
  await widget.click();

  await expect(phone.getInput("Password")).toBeVisible();
});
