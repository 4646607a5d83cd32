import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/Phone";
import { addGalleryPhotos } from "./support/photos";
import { createVehicle } from "./support/vehicles";

async function pickCatalogModel(phone: Phone, name: string): Promise<void> {
  await phone.pressButton("Add");
  await phone.pressButton(/^Find in the catalogue/);
  await phone.page.getByPlaceholder("Name or brand").fill(name);
  await phone.getText(name).click();
}

test("a catalogue model becomes an owned bike with its mileage", async ({ phone, rider }) => {
  await phone.launch(rider);
  await phone.openTab("Garage");

  await pickCatalogModel(phone, "MT-07");
  await phone.getInput("Mileage").fill("12,480");
  await phone.pressButton("Add to garage");

  await expect(phone.getButton("Yamaha MT-07, 12,480 km")).toBeVisible();
});

test("Interested models are compared in one press", async ({ phone, rider }) => {
  await phone.launch(rider);
  await phone.openTab("Garage");
  await phone.openTab("Interested");
  await pickCatalogModel(phone, "MT-07");
  await pickCatalogModel(phone, "CB650R");

  await phone.pressButton("Compare all 2");

  await expect(phone.getText("2 of 4 models")).toBeVisible();
});

test("a guest's heart adds the model to Interested after sign-in", async ({ phone, rider }) => {
  await phone.launch();
  await phone.pressButton("Look around without an account");
  await phone.openTab("Garage");
  await phone.pressButton("Browse models");
  await phone.page.getByPlaceholder("Name or brand").fill("MT-07");
  await phone.pressButton("Add MT-07 to Interested");

  await phone.getInput("E-mail").fill(rider.email);
  await phone.getInput("Password").fill(rider.password);
  await phone.pressButton("Sign in");

  await expect(phone.getButton("Remove MT-07 from Interested")).toBeVisible();
});

test("a photo added offline becomes the signature once it uploads", async ({ phone, rider }) => {
  await createVehicle(rider);
  await phone.launch(rider);
  await phone.openTab("Garage");
  await phone.pressButton("Yamaha MT-07, 12,480 km");
  await expect(phone.getButton("Add photos")).toBeVisible();
  await phone.setOffline(true);
  await addGalleryPhotos(phone, ["naked-blue-dusk"]);
  await expect(phone.getButton("Photo 1, Saved on this phone")).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getButton("Photo 1, Signature")).toBeVisible();
});
