import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import type { Locator } from "@playwright/test";

import { readData } from "@/api/client";
import type { ServerPhoto } from "@/features/photos/types";
import { sendPhoto } from "@/features/photos/upload/sendPhoto";

import type { Phone } from "./Phone";
import type { Rider } from "./riders";

/** Uploads a file of dev/server/seed/photos, named without its suffix. */
export async function uploadDemoPhoto(rider: Rider, name: string): Promise<ServerPhoto> {
  return sendPhoto(rider.api, randomUUID(), await readFile(`dev/server/seed/photos/${name}.jpg`));
}

/** Sets the demo photos that the camera or the gallery returns next. */
export async function setNextPhotos(phone: Phone, names: string[]): Promise<void> {
  await phone.setDeviceState("photos", { nextPhotoNames: names });
}

export async function addGalleryPhotos(phone: Phone, names: string[]): Promise<void> {
  await setNextPhotos(phone, names);
  await phone.pressButton("Add photos");
  await phone.pressButton("Choose from gallery");
}

export async function setCameraDenied(phone: Phone, isCameraDenied: boolean): Promise<void> {
  await phone.setDeviceState("photos", { isCameraDenied });
}

/** The images that show the server's copy of a photo. */
export function getPhotoImages(phone: Phone, photoId: string, size = "thumbnail"): Locator {
  return phone.page.locator(`img[src*="/photos/${photoId}/${size}"]:visible`);
}

/** Uploads demo photos into a vehicle's album. */
export async function fillAlbum(
  rider: Rider,
  vehicleId: string,
  names: string[],
): Promise<ServerPhoto[]> {
  let photos: ServerPhoto[] = [];
  for (const name of names) {
    const path = { id: vehicleId, photoId: (await uploadDemoPhoto(rider, name)).id };
    photos = await readData(rider.api.PUT("/vehicles/{id}/photos/{photoId}", { params: { path } }));
  }
  return photos;
}
