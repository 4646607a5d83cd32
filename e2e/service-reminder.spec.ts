import { expect, test } from "./support/fixtures";
import { holdPosition, travelDistance } from "./support/location";
import { finishRide } from "./support/rides";
import { addVehiclePhotos, createVehicle } from "./support/vehicles";

test("a ride makes a service due, and the logged service backs a listing", async ({
  phone,
  secondPhone,
  rider,
}) => {
  const vehicle = await createVehicle(rider, { mileageKm: 12_480 });
  await addVehiclePhotos(rider, vehicle.id, ["naked-blue-sunset"]);
  await phone.launch(rider);

  await test.step("add the suggested chain reminder", async () => {
    await phone.openTab("Garage");
    await phone.pressButton(/^Yamaha MT-07/);
    await phone.pressButton(/^Service log/);
    await phone.pressButton("Add reminder: Chain");
    await expect(phone.getInput("Distance")).toHaveValue("500");
    await phone.getInput("Mileage").fill("11981");
    await phone.pressButton("Save");
    await expect(phone.getText("Due in 1 km")).toBeVisible();
  });

  await test.step("ride past the due mileage offline", async () => {
    await phone.waitForCacheSave();
    await phone.setOffline(true);
    await phone.restart();
    await expect(phone.getText("Chain due in 1 km")).toBeVisible();
    await holdPosition(phone);
    await phone.pressButton("Start ride");
    await travelDistance(phone, 2000);
    await finishRide(phone);
    await phone.pressButton("Add to odometer");
    await expect(phone.getText("Service due: Chain")).toBeVisible();
  });

  await test.step("log the service, which resets the reminder", async () => {
    await phone.setOffline(false);
    await expect(phone.getText("Uploaded")).toBeVisible();
    await phone.pressButton("Log the service");
    await expect(phone.getInput("Mileage")).toHaveValue("12,482");
    await phone.getInput("Cost (optional)").fill("15000");
    await phone.getInput("Note (optional)").fill("Paid in cash");
    await phone.pressButton("Save");
    await expect(phone.getText("Uploaded")).toBeVisible();
    await expect(phone.getText("Service due: Chain")).toBeHidden();
    await phone.pressButton("Back");
    await expect(phone.getText("Chain due in 500 km")).toBeVisible();
  });

  await test.step("sell the bike with its history", async () => {
    await phone.openTab("Garage");
    await phone.pressButton(/^Yamaha MT-07/);
    await phone.pressButton("More");
    await phone.pressButton("Sell this bike");
    await phone.pressButton("Add photos");
    await phone.pressButton("Choose from garage album");
    await phone.page.getByLabel("Yamaha MT-07, Photo 1").click();
    await phone.pressButton(/^Add 1/);
    await phone.getInput("Asking price").fill("7123000");
    await phone.pressButton(/^Region/);
    await phone.page.getByRole("radio", { name: "Seoul" }).click();
    await phone.pressButton("No accidents");
    const toggle = phone.page.getByRole("switch", { name: "Attach the service history" });
    await expect(toggle).not.toBeChecked();
    await toggle.click();
    await phone.pressButton("Publish listing");
    await expect(phone.getText("Service history")).toBeVisible();
  });

  await test.step("a guest sees the history without its cost or note", async () => {
    await secondPhone.launch();
    await secondPhone.pressButton("Look around without an account");
    await secondPhone.openTab("Market");
    await secondPhone.pressButton(/₩7,123,000.*1 service record/);
    await expect(secondPhone.getText("Chain")).toBeVisible();
    await expect(secondPhone.getText(/^Logged by the seller/)).toBeVisible();
    await expect(secondPhone.page.getByText(/₩15,000|Paid in cash/)).toHaveCount(0);
  });
});
