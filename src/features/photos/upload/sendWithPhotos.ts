import type { ApiClient } from "@/api/client";
import { ApiError } from "@/api/errors";
import type { SqlExecutor } from "@/services/database";

import { readLocalJpeg } from "../localPhotos";
import { sendPhoto } from "./sendPhoto";

const FIELD_PREFIX = "photoIds.";

interface PhotoSender {
  api: ApiClient;
  database: SqlExecutor;
  ownerId: string;
  signal?: AbortSignal;
}

function listMissingPhotoIds(error: unknown): string[] {
  if (!(error instanceof ApiError) || error.code !== "photo_missing") return [];
  return Object.keys(error.fields).map((field) => field.slice(FIELD_PREFIX.length));
}

/** Returns false when the phone does not have the photo. */
export async function sendLocalPhoto(
  { api, database, ownerId, signal }: PhotoSender,
  photoId: string,
): Promise<boolean> {
  const jpeg = await readLocalJpeg(database, ownerId, photoId, "full");
  if (jpeg) await sendPhoto(api, photoId, jpeg, signal);
  return jpeg !== null;
}

/** Sends a request that attaches photos. If the server lacks any, uploads them and repeats it. */
export async function sendWithPhotos<Result>(
  sender: PhotoSender,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    const missingIds = listMissingPhotoIds(error);
    if (missingIds.length === 0) throw error;
    for (const photoId of missingIds) {
      if (!(await sendLocalPhoto(sender, photoId))) throw error;
    }
    return sendRequest();
  }
}
