import type { Page, Route } from "@playwright/test";

import { readData } from "@/api/client";

import { holdRequests } from "../support/holdRequests";
import { fillAlbum, setCameraDenied, setNextPhotos } from "../support/photos";
import { uploadRide } from "../support/rides";
import { expect, test } from "../support/screenshots";
import { createVehicle } from "../support/vehicles";

const TITLE = "Yangpyeong loop";
const CORS_HEADERS = { "Access-Control-Allow-Origin": "*" };

async function saveScrolledScreenshot(
  page: Page,
  save: (name: string) => Promise<void>,
  name: string,
) {
  // The first screenshot enlarges the text, which moves the end of the page.
  await save(name);
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await save(name);
}

test("ride photos", async ({ phone, rider, t, saveScreenshot }) => {
  const { page } = phone;
  const vehicle = await createVehicle(rider);
  await uploadRide(rider, { vehicle, startedAt: new Date(), title: TITLE });
  const getTile = (number: number, status?: "offline" | "uploading" | "failed") =>
    phone.getButton(
      t("photos.numbered", { number }) + (status ? `, ${t(`photos.status.${status}`)}` : ""),
    );
  const saveSection = (name: string) => saveScrolledScreenshot(page, saveScreenshot, name);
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

  const failAlbums = await holdRequests(page, "**/albums*");
  await openSource("album");
  await saveScreenshot("photos-album-loading");
  failAlbums();
  await expect(phone.getText(t("photos.album.loadFailed"))).toBeVisible();
  await saveScreenshot("photos-album-failed");
  await page.unroute("**/albums*");
  await phone.pressButton(t("common.retry"));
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
      await route.fulfill({ status: 422, json: { code: "photo_corrupt" }, headers: CORS_HEADERS });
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

test("ride photos that cannot be shown", async ({ phone, rider, t, saveScreenshot }) => {
  const { page } = phone;
  const vehicle = await createVehicle(rider);
  const id = await uploadRide(rider, { vehicle, startedAt: new Date(), title: TITLE });
  const photos = await fillAlbum(rider, vehicle.id, ["landscape-dusk", "naked-blue-sunset"]);
  for (const { id: photoId } of photos) {
    const params = { path: { id, photoId } };
    await readData(rider.api.PUT("/rides/{id}/photos/{photoId}", { params }));
  }
  const listUrl = `**/rides/${id}/photos`;
  await page.route(listUrl, (route) => route.fulfill({ status: 500, headers: CORS_HEADERS }));
  await page.route(`**/photos/${photos[0]!.id}/*`, (route) => route.abort());

  await phone.launch(rider);
  await phone.pressButton(new RegExp(TITLE));
  await expect(phone.getText(t("photos.listFailed"))).toBeVisible();
  await saveScrolledScreenshot(page, saveScreenshot, "photos-list-failed");

  await page.unroute(listUrl);
  await phone.pressButton(t("common.retry"));
  await saveScrolledScreenshot(page, saveScreenshot, "photos-image-failed");
  await phone.pressButton(t("photos.numbered", { number: 1 }));
  await saveScreenshot("photos-image-failed-viewer");
});

test("a form's photos", async ({ phone, rider, t, saveScreenshot }) => {
  await phone.launch(rider);
  await phone.openTab(t("community.title"));
  await phone.pressButton(t("community.compose.action"));
  await setNextPhotos(phone, ["naked-red-forest", "landscape-dusk", "sport-green-sunset"]);
  await phone.pressButton(t("photos.add"));
  const heldRoute = new Promise<Route>((resolve) => {
    void phone.page.route("**/dev/photos/*", resolve, { times: 1 });
  });
  await phone.pressButton(t("photos.sources.gallery"));
  const route = await heldRoute;
  await saveScreenshot("photos-field-preparing");
  await route.continue();
  const lastTile = phone.getButton(t("photos.numbered", { number: 3 }));
  await lastTile.click();
  await saveScreenshot("photos-field-viewer");
  await phone.pressButton(t("photos.field.makeCover"));
  await phone.getButton(t("photos.add")).scrollIntoViewIfNeeded();
  await saveScreenshot("photos-field");
});
