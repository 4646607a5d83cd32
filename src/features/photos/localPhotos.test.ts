import { enqueueUpload, listUploadItems, updateRefusal } from "@/features/uploads/uploadItems";
import { OTHER_ACCOUNT_ID, TEST_USER } from "@/testing/accounts";
import { createTestServices } from "@/testing/createTestServices";
import { createApiError, FakeApi } from "@/testing/FakeApi";
import { migrateDatabase } from "@/storage/migrateDatabase";

import {
  deleteUnusedPhotos,
  importPhoto,
  readLocalJpeg,
  UNUSED_PHOTO_LIFETIME_MS,
} from "./localPhotos";

async function setUp() {
  const services = await createTestServices(new FakeApi());
  const { database } = services;
  await migrateDatabase(database);
  const photo = await importPhoto(services, TEST_USER.id, "file:///a.jpg");
  const readJpeg = (ownerId = TEST_USER.id) => readLocalJpeg(database, ownerId, photo.id, "full");
  return { database, photo, readJpeg, expiryMs: Date.now() + UNUSED_PHOTO_LIFETIME_MS + 1000 };
}

it("hides a photo from another account", async () => {
  const { readJpeg } = await setUp();

  expect(await readJpeg(OTHER_ACCOUNT_ID)).toBeNull();
});

it("keeps an unused photo until its lifetime ends", async () => {
  const { database, readJpeg, expiryMs } = await setUp();

  await deleteUnusedPhotos(database, Date.now());
  expect(await readJpeg()).not.toBeNull();

  await deleteUnusedPhotos(database, expiryMs);
  expect(await readJpeg()).toBeNull();
});

it("keeps a queued photo however old it is", async () => {
  const { database, photo, readJpeg, expiryMs } = await setUp();
  const item = { ownerId: TEST_USER.id, subjectId: "ride", kind: "any", payload: { photo } };
  await enqueueUpload(database, item);

  await deleteUnusedPhotos(database, expiryMs);

  expect(await readJpeg()).not.toBeNull();
});

it("deletes the refused upload of an abandoned form", async () => {
  const { database, photo, expiryMs } = await setUp();
  const item = { ownerId: TEST_USER.id, subjectId: photo.id, kind: "any", payload: { photo } };
  await enqueueUpload(database, item);
  await updateRefusal(database, 1, createApiError(422, "photo_corrupt"));

  await deleteUnusedPhotos(database, expiryMs);

  expect(await listUploadItems(database, TEST_USER.id)).toEqual([]);
});
