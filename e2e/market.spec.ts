import { expect, test } from "./support/fixtures";
import { listOwnListings } from "./support/listings";
import { addGalleryPhotos } from "./support/photos";
import { addVehiclePhotos, createVehicle } from "./support/vehicles";

test("Sell this bike prefills the form and publishes album photos in the chosen order", async ({
  phone,
  rider,
}) => {
  const vehicle = await createVehicle(rider);
  const photoIds = await addVehiclePhotos(rider, vehicle.id, [
    "naked-blue-sunset",
    "naked-blue-dusk",
  ]);
  await phone.launch(rider);
  await phone.openTab("Garage");
  await phone.pressButton(/^Yamaha MT-07/);
  await phone.pressButton("More");
  await phone.pressButton("Sell this bike");

  await phone.pressButton("Add photos");
  await phone.pressButton("Choose from garage album");
  await phone.page.getByLabel("Yamaha MT-07, Photo 2").click();
  await phone.page.getByLabel("Yamaha MT-07, Photo 1").click();
  await phone.pressButton(/^Add 2/);
  await phone.getInput("Asking price").fill("7400000");
  await phone.pressButton(/^Region/);
  await phone.page.getByRole("radio", { name: "Seoul" }).click();
  await phone.pressButton("No accidents");
  await phone.pressButton("Publish listing");

  await expect(phone.getText("₩7,400,000")).toBeVisible();
  expect(await listOwnListings(rider)).toMatchObject([
    {
      brand: "Yamaha",
      modelText: "MT-07",
      year: 2023,
      mileageKm: 12_480,
      photoCount: 2,
      coverPhoto: { id: photoIds[1] },
    },
  ]);
});

test("a guest returns to the form after sign-in and picks a catalogue model", async ({
  phone,
  rider,
}) => {
  await phone.launch();
  await phone.pressButton("Look around without an account");
  await phone.openTab("Market");
  await phone.pressButton("Sell a bike");
  await phone.getInput("E-mail").fill(rider.email);
  await phone.getInput("Password").fill(rider.password);
  await phone.pressButton("Sign in");

  await phone.pressButton("Find in the catalogue");
  await phone.page.getByPlaceholder("Name or brand").fill("trident");
  await phone.pressButton(/Trident 660/);

  await expect(phone.getText("Triumph Trident 660")).toBeVisible();
  await expect(phone.getText("Draft saved")).toBeVisible();
});

test("a draft and its photo survive a restart", async ({ phone, rider }) => {
  await phone.launch(rider);
  await phone.openTab("Market");
  await phone.pressButton("Sell a bike");
  await addGalleryPhotos(phone, ["classic-red-forest"]);
  await expect(phone.getText("1 / 10")).toBeVisible();
  await phone.getInput("Model").fill("Dream 50");
  await phone.waitForCacheSave();

  await phone.restart();
  await phone.openTab("Market");
  await phone.pressButton("Sell a bike");

  await expect(phone.getInput("Model")).toHaveValue("Dream 50");
  await expect(phone.getButton(/^Photo 1/).locator("img")).toBeVisible();
});
