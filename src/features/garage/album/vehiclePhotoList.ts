import { readData } from "@/api/client";
import { LIMITS } from "@/api/generated/limits";
import type { PhotoList } from "@/features/photos/lists/PhotoList";

import { vehicleKeys } from "../queries";

export const vehiclePhotoList: PhotoList = {
  name: "vehicle",
  maxCount: LIMITS.MAX_VEHICLE_PHOTOS,
  fetchPhotos: ({ api, parentId: id, signal }) =>
    readData(api.GET("/vehicles/{id}/photos", { params: { path: { id } }, signal })),
  addPhoto: ({ api, parentId: id, signal }, photoId) =>
    readData(
      api.PUT("/vehicles/{id}/photos/{photoId}", { params: { path: { id, photoId } }, signal }),
    ),
  removePhoto: ({ api, parentId: id, signal }, photoId) =>
    readData(
      api.DELETE("/vehicles/{id}/photos/{photoId}", { params: { path: { id, photoId } }, signal }),
    ),
  // Adding the first photo, or removing the signature photo, changes the vehicle.
  dependentKeys: [vehicleKeys.list],
};
