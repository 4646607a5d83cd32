import type { ServerPhoto } from "@/features/photos/types";

import { createApiError, type FakeApi } from "./FakeApi";

export function createServerPhoto(id: string, signature = "valid"): ServerPhoto {
  return {
    id,
    width: 2048,
    height: 1536,
    url: `/photos/${id}/full?signature=${signature}`,
    thumbnailUrl: `/photos/${id}/thumbnail?signature=${signature}`,
  };
}

interface FakePhotoServer {
  /** The content of each uploaded file, by photo id. */
  files: Map<string, string>;
  ridePhotoIds: string[];
  /** Throws the server's `photo_missing` error for ids that were not uploaded. */
  assertUploaded(photoIds: readonly string[]): void;
}

/** Handles photo upload and one photo list that all rides share. */
export function handlePhotoRequests(api: FakeApi, ridePhotoIds: string[] = []): FakePhotoServer {
  const server: FakePhotoServer = {
    files: new Map(ridePhotoIds.map((id) => [id, ""])),
    ridePhotoIds,
    assertUploaded(photoIds) {
      const missingIds = photoIds.filter((id) => !server.files.has(id));
      const fields = Object.fromEntries(
        missingIds.map((id) => [`photoIds.${id}`, "photo_missing"]),
      );
      if (missingIds.length > 0) throw createApiError(409, "photo_missing", fields);
    },
  };
  const listRidePhotos = () => server.ridePhotoIds.map((id) => createServerPhoto(id));

  api.handle("post", "/photos", ({ body }) => {
    server.files.set(body.id, body.file);
    return { ...createServerPhoto(body.id), storagePath: `00/${body.id}.jpg` };
  });
  api.handle("get", "/photos/{id}", ({ pathParameters: { id = "" } }) => createServerPhoto(id));
  api.handle("get", "/rides/{id}/photos", listRidePhotos);
  api.handle("put", "/rides/{id}/photos/{photoId}", ({ pathParameters: { photoId = "" } }) => {
    server.assertUploaded([photoId]);
    server.ridePhotoIds = [...new Set([...server.ridePhotoIds, photoId])];
    return listRidePhotos();
  });
  api.handle("delete", "/rides/{id}/photos/{photoId}", ({ pathParameters: { photoId } }) => {
    server.ridePhotoIds = server.ridePhotoIds.filter((id) => id !== photoId);
  });
  return server;
}
