import type { Database } from "@/services/database";
import type { PhotoOrigin } from "@/services/photos";
import type { Services } from "@/services/Services";
import { deleteValue, DEVICE_OWNER_ID, readValue, writeValue } from "@/storage/keyValues";

import { importPhoto } from "../localPhotos";
import type { PhotoReference } from "../types";

const TARGET_KEY = "photos.pickTarget";

type PickServices = Pick<Services, "database" | "photos">;

interface PickTarget {
  ownerId: string;
  targetKey: string;
}

function getRecoveredKey(targetKey: string): string {
  return `photos.recovered.${targetKey}`;
}

/** Stores `target` for the duration of the pick, during which Android may destroy the activity. */
export async function pickImagesFor(
  { database, photos }: PickServices,
  target: PickTarget,
  origin: PhotoOrigin,
  maxCount: number,
): Promise<string[]> {
  await writeValue(database, DEVICE_OWNER_ID, TARGET_KEY, target);
  // Not in a `finally`: the pick of a destroyed activity rejects, and still needs its target.
  const uris = await photos.pickImages(origin, maxCount);
  await deleteValue(database, DEVICE_OWNER_ID, TARGET_KEY);
  return uris;
}

/** Runs at launch, and keeps the photos of an interrupted pick until their picker mounts. */
export async function recoverInterruptedPick(services: PickServices): Promise<void> {
  const { database, photos } = services;
  const target = await readValue<PickTarget>(database, DEVICE_OWNER_ID, TARGET_KEY);
  if (!target) return;
  await deleteValue(database, DEVICE_OWNER_ID, TARGET_KEY);

  const recovered = await takeRecoveredPhotos(database, target);
  const uris = await photos.takePendingImages();
  try {
    for (const uri of uris) recovered.push(await importPhoto(services, target.ownerId, uri));
  } finally {
    await writeValue(database, target.ownerId, getRecoveredKey(target.targetKey), recovered);
  }
}

export function takeRecoveredPhotos(
  database: Database,
  { ownerId, targetKey }: PickTarget,
): Promise<PhotoReference[]> {
  const key = getRecoveredKey(targetKey);
  return database.runTransaction(async (transaction) => {
    const photos = await readValue<PhotoReference[]>(transaction, ownerId, key);
    if (photos) await deleteValue(transaction, ownerId, key);
    return photos ?? [];
  });
}
