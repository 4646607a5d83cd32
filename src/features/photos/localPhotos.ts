import { randomUUID } from "expo-crypto";

import { LIMITS } from "@/api/generated/limits";
import type { SqlExecutor } from "@/services/database";
import type { Services } from "@/services/Services";

import type { PhotoReference, PhotoSize } from "./types";

export const UNUSED_PHOTO_LIFETIME_MS = 30 * 86_400_000;

const COLUMNS: Record<PhotoSize, string> = { full: "full_jpeg", thumbnail: "thumbnail_jpeg" };
const IS_NOT_QUEUED = `NOT EXISTS (
  SELECT 1 FROM upload_items WHERE json_extract(payload, '$.photo.id') = local_photos.id
)`;

/** Compresses a picked image and stores both sizes under a new id. */
export async function importPhoto(
  { database, photos }: Pick<Services, "database" | "photos">,
  ownerId: string,
  uri: string,
): Promise<PhotoReference> {
  const full = await photos.compressImage(uri, LIMITS.MAX_PHOTO_SIDE_PX);
  const thumbnail = await photos.compressImage(uri, LIMITS.MAX_PHOTO_THUMBNAIL_SIDE_PX);
  const id = randomUUID();
  await database.execute(
    `INSERT INTO local_photos (id, owner_id, created_at_ms, thumbnail_jpeg, full_jpeg)
     VALUES (?, ?, ?, ?, ?)`,
    [id, ownerId, Date.now(), thumbnail.jpeg, full.jpeg],
  );
  return { id, width: full.width, height: full.height };
}

export async function readLocalJpeg(
  database: SqlExecutor,
  ownerId: string,
  photoId: string,
  size: PhotoSize,
): Promise<Uint8Array | null> {
  const row = await database.selectFirst<{ jpeg: Uint8Array }>(
    `SELECT ${COLUMNS[size]} AS jpeg FROM local_photos WHERE owner_id = ? AND id = ?`,
    [ownerId, photoId],
  );
  return row?.jpeg ?? null;
}

/** Keeps a photo that an upload item still needs. */
export async function deleteLocalPhoto(database: SqlExecutor, photoId: string): Promise<void> {
  await database.execute(`DELETE FROM local_photos WHERE id = ? AND ${IS_NOT_QUEUED}`, [photoId]);
}

/** Deletes the photos that an abandoned draft or a killed app left. */
export async function deleteUnusedPhotos(database: SqlExecutor, nowMs: number): Promise<void> {
  const cutoffMs = nowMs - UNUSED_PHOTO_LIFETIME_MS;
  // A form's upload has the photo as its subject. Without the form, nothing can resolve its refusal.
  await database.execute(
    `DELETE FROM upload_items WHERE refusal IS NOT NULL
     AND subject_id IN (SELECT id FROM local_photos WHERE created_at_ms < ?)`,
    [cutoffMs],
  );
  await database.execute(`DELETE FROM local_photos WHERE created_at_ms < ? AND ${IS_NOT_QUEUED}`, [
    cutoffMs,
  ]);
}
