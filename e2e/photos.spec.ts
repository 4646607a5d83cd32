import { readData } from "@/api/client";

import { expect, test } from "./support/fixtures";
import { travelDistance } from "./support/location";
import type { Phone } from "./support/Phone";
import { addGalleryPhotos, fillAlbum, getPhotoImages } from "./support/photos";
import { startRide } from "./support/recording";
import type { Rider } from "./support/riders";
import { finishRide, listServerRides, uploadRide } from "./support/rides";
import { createVehicle } from "./support/vehicles";

const TITLE = "Lake loop";
const LARGE_PORTRAIT_IMAGE = {
  name: "portrait.svg",
  mimeType: "image/svg+xml",
  buffer: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="1500" height="3000"/>'),
};

function listRidePhotos({ api }: Rider, id: string) {
  return readData(api.GET("/rides/{id}/photos", { params: { path: { id } } }));
}

async function openUploadedRide(phone: Phone, rider: Rider, albumPhotoNames: string[] = []) {
  const vehicle = await createVehicle(rider);
  const album = await fillAlbum(rider, vehicle.id, albumPhotoNames);
  const startedAt = new Date();
  const rideId = await uploadRide(rider, { vehicle, startedAt, durationSeconds: 60, title: TITLE });
  await phone.launch(rider);
  await phone.pressButton(new RegExp(TITLE));
  return { rideId, album };
}

test("photos added to an offline ride survive a restart and upload after it", async ({
  phone,
  rider,
}) => {
  await startRide(phone, rider);
  await phone.setOffline(true);
  await travelDistance(phone, 300);
  await finishRide(phone);
  await addGalleryPhotos(phone, ["landscape-dusk", "naked-blue-dusk"]);
  await expect(phone.getButton("Photo 2, Saved on this phone")).toBeVisible();

  await phone.restart();
  await phone.pressButton(/Waiting to upload/);
  await expect(phone.page.locator('img[src^="data:image/jpeg"]')).toHaveCount(2);
  await phone.setOffline(false);

  await expect(phone.getButton("Photo 2")).toBeVisible();
  const [ride] = await listServerRides(rider);
  const photos = await listRidePhotos(rider, ride!.id);
  expect(photos).toHaveLength(2);
  await expect(getPhotoImages(phone, photos[1]!.id)).toHaveJSProperty("naturalWidth", 720);
});

test("a large file is compressed on the phone to 2048 px", async ({ phone, rider }) => {
  await openUploadedRide(phone, rider);
  await phone.setDeviceState("photos", { usesFileChooser: true });
  await phone.setOffline(true);

  await phone.pressButton("Add photos");
  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.pressButton("Choose from gallery");
  await (await fileChooser).setFiles(LARGE_PORTRAIT_IMAGE);
  await phone.pressButton("Photo 1, Saved on this phone");

  const image = phone.page.getByRole("img", { name: "Photo 1" });
  await expect(image).toHaveJSProperty("naturalHeight", 2048);
  await expect(image).toHaveJSProperty("naturalWidth", 1024);
});

test("album photos open in a viewer that swipes and zooms", async ({ phone, rider }) => {
  const { page } = phone;
  const fullSizeUrls: string[] = [];
  page.on("request", (request) => {
    if (request.url().includes("/full?")) fullSizeUrls.push(request.url());
  });
  const { album } = await openUploadedRide(phone, rider, ["landscape-dusk", "naked-blue-dusk"]);
  await phone.pressButton("Add photos");
  await phone.pressButton("Choose from garage album");
  await page.getByRole("checkbox", { name: "Photo 1" }).click();
  await page.getByRole("checkbox", { name: "Photo 2" }).click();
  await phone.pressButton("Add 2 photos");
  await expect(phone.getButton("Photo 2")).toBeVisible();
  expect(fullSizeUrls).toEqual([]);
  await phone.pressButton("Photo 1");
  const getBox = () => getPhotoImages(phone, album[1]!.id, "full").boundingBox();
  await expect(getPhotoImages(phone, album[0]!.id, "full")).toBeVisible();

  await page.mouse.move(340, 420);
  await page.mouse.down();
  await page.mouse.move(60, 420, { steps: 8 });
  await page.mouse.up();
  await expect(phone.getText("2 / 2")).toBeVisible();
  await expect.poll(getBox).toMatchObject({ x: 0, width: 390 });

  await page.mouse.dblclick(195, 420, { delay: 40 });
  await expect.poll(getBox).toMatchObject({ width: 975 });

  const touch = await page.context().newCDPSession(page);
  for (const [index, offset] of [150, 140, 120, 90, 60, 30, 15].entries()) {
    await touch.send("Input.dispatchTouchEvent", {
      type: index === 0 ? "touchStart" : "touchMove",
      touchPoints: [195 - offset, 195 + offset].map((x, id) => ({ id, x, y: 420 })),
    });
  }
  await touch.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expect.poll(getBox).toMatchObject({ x: 0, width: 390 });
});
