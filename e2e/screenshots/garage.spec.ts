import { readData } from "@/api/client";

import { searchModel } from "../support/catalog";
import { holdRequests } from "../support/holdRequests";
import { setNextPhotos } from "../support/photos";
import { signInRider } from "../support/riders";
import { expect, test } from "../support/screenshots";
import { addVehiclePhotos, createVehicle } from "../support/vehicles";

const LONG_NAME = {
  manualBrand: "Harley-Davidson",
  manualModel: "CVO Road Glide Limited Anniversary Edition",
};

test("empty garage and manual entry", async ({ phone, rider, t, saveScreenshot }) => {
  await phone.launch(rider);
  await expect(phone.getText(t("garage.start.emptyTitle"))).toBeVisible();
  await saveScreenshot("garage-home-empty");
  await phone.openTab(t("garage.title"));
  await expect(phone.getText(t("garage.empty.owned.title"))).toBeVisible();
  await saveScreenshot("garage-empty");
  await phone.openTab(t("garage.kinds.interested"));
  await saveScreenshot("garage-interested-empty");

  await phone.openTab(t("garage.kinds.owned"));
  await phone.pressButton(t("garage.add.owned"));
  await saveScreenshot("garage-add");
  await phone.pressRow(t("garage.add.manually"));
  await expect(phone.getText(t("garage.add.fromCatalog"))).toBeHidden();
  await saveScreenshot("garage-form");
  await phone.getInput(t("garage.form.year")).fill("23");
  await phone.pressButton(t("garage.form.add"));
  await saveScreenshot("garage-form-errors");
  await phone.pressButton(t("common.close"));
  await saveScreenshot("garage-form-discard");
});

test("guest", async ({ phone, t, saveScreenshot }) => {
  await phone.launch();
  await phone.pressButton(t("auth.continueAsGuest"));
  await saveScreenshot("garage-home-guest");
  await phone.openTab(t("garage.title"));
  await saveScreenshot("garage-guest");
});

test("loading and failure", async ({ phone, rider, t, saveScreenshot }) => {
  const failRequests = await holdRequests(phone.page, "**/vehicles");
  await phone.launch(rider);
  await phone.openTab(t("garage.title"));
  await saveScreenshot("garage-loading");

  failRequests();
  await expect(phone.getText(t("garage.loadFailed"))).toBeVisible();
  await saveScreenshot("garage-failed");
});

test("owned vehicles", async ({ phone, rider, t, saveScreenshot }) => {
  const vehicle = await createVehicle(rider);
  await addVehiclePhotos(rider, vehicle.id, [
    "naked-blue-sunset",
    "landscape-morning",
    "naked-blue-dusk",
  ]);
  await createVehicle(rider, {
    ...LONG_NAME,
    category: "touring",
    displacementCc: 1977,
    mileageKm: 128_400,
  });
  await phone.launch(rider);
  await phone.pressButton(t("garage.picker.open", { name: vehicle.name }));
  await saveScreenshot("garage-picker");
  await phone.pressButton(t("common.close"));
  await phone.openTab(t("garage.title"));
  await saveScreenshot("garage-owned");

  await phone.pressRow(LONG_NAME.manualBrand);
  await saveScreenshot("garage-detail-new");
  await phone.pressButton(t("garage.mileage.edit"));
  await phone.getInput(t("garage.mileage.label")).fill("-5");
  await phone.pressButton(t("common.save"));
  await saveScreenshot("garage-mileage-error");
  await phone.getInput(t("garage.mileage.label")).fill("128500");
  await phone.pressButton(t("common.save"));
  await phone.pressButton(t("common.more"));
  await saveScreenshot("garage-detail-menu");
  await phone.pressButton(t("garage.deletion.action"));
  await saveScreenshot("garage-delete");
  await phone.pressButton(t("common.delete"));

  await phone.pressRow(vehicle.name);
  await phone.pressButton(t("photos.numbered", { number: 2 }));
  await saveScreenshot("garage-viewer");
  await phone.pressButton(t("common.close"));
  await phone.setOffline(true);
  await setNextPhotos(phone, ["landscape-forest"]);
  await phone.pressButton(t("photos.add"));
  await phone.pressButton(t("photos.sources.gallery"));
  await phone.getText(t("photos.notice.offline", { count: 1 })).scrollIntoViewIfNeeded();
  await saveScreenshot("garage-detail-offline");
});

test("a demo rider's garage", async ({ phone, t, saveScreenshot }) => {
  await phone.launch(await signInRider("minjun@example.com", "hairpin-demo"));
  await phone.openTab(t("garage.title"));
  await saveScreenshot("garage-demo");
  await phone.pressButton(/^(Yamaha|야마하) MT-07/);
  await saveScreenshot("garage-detail");
  await phone.getButton(t("garage.model.specifications")).scrollIntoViewIfNeeded();
  await saveScreenshot("garage-detail-rides");
  await phone.pressButton(t("common.back"));

  await phone.openTab(new RegExp(`^${t("garage.kinds.interested")}`));
  await saveScreenshot("garage-interested");
  await phone.pressRow("BMW F 900 GS");
  await saveScreenshot("garage-detail-interested");
  await phone.pressButton(t("garage.moveToOwned"));
  await saveScreenshot("garage-move-to-owned");
});

test("a catalogue bike, edited and then deleted elsewhere", async ({
  phone,
  rider,
  t,
  saveScreenshot,
}) => {
  await phone.launch(rider);
  await phone.pressButton(t("garage.add.owned"));
  await phone.pressRow(t("garage.add.fromCatalog"));
  await searchModel(phone, "Trident 660");
  await saveScreenshot("garage-catalog-picker");
  await phone.getText("Trident 660").click();
  await saveScreenshot("garage-form-catalog");
  await phone.pressButton(t("garage.form.add"));
  await expect(phone.getButton(t("garage.form.add"))).toBeHidden();
  await saveScreenshot("garage-home-added");

  await phone.openTab(t("garage.title"));
  await phone.pressButton(/^(Triumph|트라이엄프) Trident 660/);
  await phone.pressButton(t("common.more"));
  await phone.pressButton(t("garage.edit"));
  await saveScreenshot("garage-edit");
  await phone.pressButton(t("common.close"));

  for (const { id } of (await readData(rider.api.GET("/vehicles"))).items) {
    await readData(rider.api.DELETE("/vehicles/{id}", { params: { path: { id } } }));
  }
  await phone.pressButton(t("garage.mileage.edit"));
  await phone.getInput(t("garage.mileage.label")).fill("100");
  await phone.pressButton(t("common.save"));
  await expect(phone.getText(t("garage.notFound.title"))).toBeVisible();
  await saveScreenshot("garage-not-found");
});
