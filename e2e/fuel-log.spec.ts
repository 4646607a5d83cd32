import { pickDateTime } from "./support/dateTime";
import { expect, test } from "./support/fixtures";
import { createFuelEntry, getDateDaysAgo } from "./support/maintenance";
import type { Phone } from "./support/Phone";
import { uploadRide } from "./support/rides";
import { createVehicle } from "./support/vehicles";

const HOUR_MS = 3_600_000;

async function enterFill(phone: Phone, mileage: string, litres: string, cost: string) {
  await phone.pressButton("Log a fill-up");
  await phone.getInput("Mileage").fill(mileage);
  await phone.getInput("Fuel").fill(litres);
  await phone.getInput("Cost").fill(cost);
}

test("economy follows fills in any order, and a fill updates the mileage once", async ({
  phone,
  rider,
}) => {
  // Without a first reading, which would already cover the ride.
  const vehicle = await createVehicle(rider, { mileageKm: 0 });
  await createFuelEntry(rider, vehicle.id, {
    occurredOn: getDateDaysAgo(10),
    mileageKm: 12_300,
    volumeMl: 9000,
    costKrw: 15_000,
    isFullTank: true,
  });
  await uploadRide(rider, { vehicle, startedAt: new Date(Date.now() - HOUR_MS), title: "Errand" });
  await phone.launch(rider);
  await phone.openTab("Garage");
  await phone.pressButton(/^Yamaha MT-07/);
  await phone.pressButton(/^Fuel log/);

  await test.step("a second full tank gives the economy and updates the bike", async () => {
    await enterFill(phone, "12,600", "10", "17000");
    await phone.pressButton("Save");
    await phone.pressButton("Update mileage");
    await expect(phone.page.getByLabel("Economy 30.0 km/L").last()).toBeVisible();
  });

  await test.step("an earlier partial fill is checked, then counted", async () => {
    await enterFill(phone, "12,700", "2", "4000");
    await pickDateTime(phone, "Date", getDateDaysAgo(5));
    await phone.page.getByRole("switch", { name: "Filled the tank" }).click();
    await phone.pressButton("Save");
    await expect(phone.getText(/^A later service or fill-up has a lower mileage/)).toBeVisible();
    await phone.getInput("Mileage").fill("12,450");
    await phone.pressButton("Save");
    await expect(phone.page.getByLabel("Economy 25.0 km/L").last()).toBeVisible();
  });

  await test.step("a missed fill leaves its interval out until the entry is deleted", async () => {
    await phone.pressButton(/^₩4,000/);
    await phone.page.getByRole("switch", { name: "Missed the last fill-up" }).click();
    await phone.pressButton("Save");
    await expect(phone.getText(/^Economy appears after two full tanks/)).toBeVisible();
    await phone.pressButton(/^₩4,000/);
    await phone.pressButton("Delete entry");
    await phone.pressButton("Delete");
    await expect(phone.page.getByLabel("Economy 30.0 km/L").last()).toBeVisible();
  });

  await test.step("the bike shows the figures, and its covered ride is not offered", async () => {
    await phone.pressButton("Back");
    await expect(phone.page.getByLabel("12,600 km", { exact: true }).last()).toBeVisible();
    await expect(phone.page.getByLabel("Fuel per km ₩57")).toBeVisible();
    await phone.pressButton(/^Errand/);
    await expect(phone.page.getByTestId("ride-distance")).toBeVisible();
    await expect(phone.getButton("Add to odometer")).toBeHidden();
  });
});
