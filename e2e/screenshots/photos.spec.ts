import { fillAlbum, setCameraDenied, setNextPhotos } from "../support/photos";
import { uploadRide } from "../support/rides";
import { expect, test } from "../support/screenshots";
import { createVehicle } from "../support/vehicles";

const TITLE = "Yangpyeong loop";

test("ride photos", async ({ phone, rider, t, saveScreenshot }) => {
  const { page } = phone;
  const vehicle = await createVehicle(rider);
  await uploadRide(rider, { vehicle, startedAt: new Date(), title: TITLE });
  const getTile = (number: number, status?: "offline" | "uploading" | "failed") =>
    phone.getButton(
      t("photos.numbered", { number }) + (status ? `, ${t(`photos.status.${status}`)}` : ""),
    );
  async function saveSection(name: string) {
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, 2000);
    await saveScreenshot(name);
  }
  async function openSource(source: "camera" | "gallery" | "album") {
    await phone.pressButton(t("photos.add"));
    await phone.pressButton(t(`photos.sources.${source}`));
  }

  await phone.launch(rider);
  await phone.pressButton(new RegExp(TITLE));
  await expect(phone.getButton(t("photos.add"))).toBeVisible();
  await saveSection("photos-empty");

  await setCameraDenied(phone, true);
  await phone.pressButton(t("photos.add"));
  await saveScreenshot("photos-sources");
  await phone.pressButton(t("photos.sources.camera"));
  await saveScreenshot("photos-camera-denied");
  await phone.pressButton(t("common.cancel"));

  await openSource("album");
  await expect(phone.getText(t("photos.album.emptyTitle"))).toBeVisible();
  await saveScreenshot("photos-album-empty");
  await phone.pressButton(t("common.close"));

  const scooter = await createVehicle(rider, { manualBrand: "Honda", manualModel: "PCX 125" });
  await fillAlbum(rider, scooter.id, ["scooter-teal-morning"]);
  await fillAlbum(rider, vehicle.id, [
    "naked-blue-sunset",
    "landscape-morning",
    "naked-blue-dusk",
    "landscape-forest",
  ]);
  await openSource("album");
  await page.getByRole("checkbox").nth(1).click();
  await page.getByRole("checkbox").nth(0).click();
  await saveScreenshot("photos-album");
  await phone.pressButton(t("photos.album.confirm", { count: 2 }));
  await expect(getTile(2)).toBeVisible();

  await phone.setOffline(true);
  await setNextPhotos(phone, ["landscape-sunset", "landscape-forest"]);
  await openSource("gallery");
  await expect(getTile(4, "offline")).toBeVisible();
  await saveSection("photos-offline");

  let refuseUpload = () => {};
  const refusal = new Promise<void>((resolve) => (refuseUpload = resolve));
  await page.route(
    (url) => url.pathname === "/photos",
    async (route) => {
      await refusal;
      const headers = { "Access-Control-Allow-Origin": "*" };
      await route.fulfill({ status: 422, json: { code: "photo_corrupt" }, headers });
    },
    { times: 1 },
  );
  await phone.setOffline(false);
  await expect(getTile(3, "uploading")).toBeVisible();
  await saveSection("photos-uploading");
  refuseUpload();
  await expect(getTile(4, "failed")).toBeVisible();
  await saveSection("photos-failed");
  await getTile(4, "failed").click();
  await saveScreenshot("photos-viewer-failed");
  await phone.pressButton(t("common.retry"));
  await phone.pressButton(t("common.close"));
  await expect(getTile(4)).toBeVisible();
  await saveSection("photos-uploaded");

  await getTile(2).click();
  await saveScreenshot("photos-viewer");
  await phone.pressButton(t("common.remove"));
  await saveScreenshot("photos-remove");
});
