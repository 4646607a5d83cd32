import { readData } from "@/api/client";
import { LIMITS } from "@/api/generated/limits";
import type { PhotoList } from "@/features/photos/lists/PhotoList";

/** Its items share the ride's subject, so they follow the ride's upload and are discarded with it. */
export const ridePhotoList: PhotoList = {
  name: "ride",
  maxCount: LIMITS.MAX_RIDE_PHOTOS,
  fetchPhotos: ({ api, parentId: id, signal }) =>
    readData(api.GET("/rides/{id}/photos", { params: { path: { id } }, signal })),
  addPhoto: ({ api, parentId: id, signal }, photoId) =>
    readData(
      api.PUT("/rides/{id}/photos/{photoId}", { params: { path: { id, photoId } }, signal }),
    ),
  removePhoto: ({ api, parentId: id, signal }, photoId) =>
    readData(
      api.DELETE("/rides/{id}/photos/{photoId}", { params: { path: { id, photoId } }, signal }),
    ),
};
