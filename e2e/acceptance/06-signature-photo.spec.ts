import { expect, test } from "../support/fixtures";
import { addVehiclePhotos, createVehicle } from "../support/vehicles";

test("the garage card shows the memory photo that was set as the signature", async ({
  phone,
  rider,
}) => {
  const vehicle = await createVehicle(rider);
  const photoIds = await addVehiclePhotos(rider, vehicle.id, [
    "landscape-dusk",
    "naked-blue-sunset",
    "landscape-forest",
  ]);
  await phone.launch(rider);
  await phone.openTab("Garage");
  const card = phone.getButton("Yamaha MT-07, 12,480 km");
  const cardImage = card.locator("img").last();
  await expect(cardImage).toHaveAttribute("src", new RegExp(`/${photoIds[0]}/thumbnail`));

  await card.click();
  await phone.pressButton("Photo 2");
  await phone.pressButton("Set as signature");
  await expect(phone.getButton("Signature photo")).toBeVisible();
  await phone.pressButton("Close");
  await phone.pressButton("Back");

  await expect(cardImage).toHaveAttribute("src", new RegExp(`/${photoIds[1]}/thumbnail`));
  await expect(cardImage).toHaveJSProperty("naturalWidth", 720);
});
