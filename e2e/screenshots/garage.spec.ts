import type { Phone } from "../support/Phone";
import { setNextPhotos } from "../support/photos";
import { signInRider } from "../support/riders";
import { expect, test } from "../support/screenshots";
import { addVehiclePhotos, createVehicle } from "../support/vehicles";

const LONG_NAME = {
  manualBrand: "Harley-Davidson",
  manualModel: "CVO Road Glide Limited Anniversary Edition",
};

/** A row's accessible name continues with its subtitle. */
function pressRow(phone: Phone, title: string): Promise<void> {
  return phone.pressButton(new RegExp(`^${title}`));
}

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
  await pressRow(phone, t("garage.add.manually"));
  await expect(phone.getText(t("garage.add.fromCatalog"))).toBeHidden();
  await saveScreenshot("garage-form");
  await phone.getInput(t("garage.form.year")).fill("23");
  await phone.pressButton(t("garage.form.add"));
  await saveScreenshot("garage-form-errors");
});

test("guest", async ({ phone, t, saveScreenshot }) => {
  await phone.launch();
  await phone.pressButton(t("auth.continueAsGuest"));
  await saveScreenshot("garage-home-guest");
  await phone.openTab(t("garage.title"));
  await saveScreenshot("garage-guest");
});

test("loading and failure", async ({ phone, rider, t, saveScreenshot }) => {
  let releaseResponse = (): void => undefined;
  const isReleased = new Promise<void>((resolve) => (releaseResponse = resolve));
  await phone.page.route("**/vehicles", async (route) => {
    await isReleased;
    await route.fulfill({
      status: 500,
      json: { code: "internal_error" },
      headers: { "Access-Control-Allow-Origin": "*" },
    });
  });
  await phone.launch(rider);
  await phone.openTab(t("garage.title"));
  await saveScreenshot("garage-loading");

  releaseResponse();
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

  await pressRow(phone, LONG_NAME.manualBrand);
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

  await pressRow(phone, vehicle.name);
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
  await pressRow(phone, "Yamaha MT-07");
  await saveScreenshot("garage-detail");
  await phone.getButton(t("garage.model.specifications")).scrollIntoViewIfNeeded();
  await saveScreenshot("garage-detail-rides");
  await phone.pressButton(t("common.back"));

  await phone.openTab(new RegExp(`^${t("garage.kinds.interested")}`));
  await saveScreenshot("garage-interested");
  await pressRow(phone, "BMW F 900 GS");
  await saveScreenshot("garage-detail-interested");
  await phone.pressButton(t("garage.moveToOwned"));
  await saveScreenshot("garage-move-to-owned");
});
