import { expect, test } from "./support/fixtures";
import { createVehicle } from "./support/vehicles";
import { placeWidget, quitApp } from "./support/widget";

test("the widget opens the chosen bike from a cold start, offline", async ({ phone, rider }) => {
  await createVehicle(rider);
  await createVehicle(rider, { manualBrand: "Honda", manualModel: "Super Cub" });
  await phone.launch(rider);
  const widget = await placeWidget(phone);
  await phone.openTab("Garage");
  await phone.pressButton(/Honda Super Cub/);
  await phone.pressButton("More");
  await phone.pressButton("Show on widget");
  await expect(widget).toContainText("Honda Super Cub");
  await phone.waitForCacheSave();
  await phone.setOffline(true);
  await quitApp(phone);

  await widget.click();
  await phone.launch();

  await expect(phone.getText("Ready to ride")).toBeVisible();
  await expect(phone.getText("Honda Super Cub")).toBeVisible();
  await phone.pressButton("Close");
  await expect(phone.page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("the widget opens a ride over a form, which keeps its text", async ({ phone, rider }) => {
  await createVehicle(rider);
  await phone.launch(rider);
  const widget = await placeWidget(phone);
  await phone.openTab("Garage");
  await phone.pressButton(/Yamaha MT-07/);
  await phone.pressButton("More");
  await phone.pressButton("Edit details");
  await phone.getInput("Model").fill("XSR700");

  await widget.click();
  await expect(phone.getText("Ready to ride")).toBeVisible();
  await phone.pressButton("Close");

  await expect(phone.getInput("Model")).toHaveValue("XSR700");
  await phone.pressButton(/^Save/);
  await expect(widget).toContainText("Yamaha XSR700");
});
