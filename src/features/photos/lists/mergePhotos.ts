import { filterItemsByKind, type UploadItem } from "@/features/uploads/uploadItems";

import type { PhotoEntry, PhotoPayload, ServerPhoto } from "../types";
import { getItemKinds, type PhotoList, type RemovalPayload } from "./PhotoList";

/** The list as it will be once the parent's queued items are sent. */
export function mergePhotos(
  list: PhotoList,
  parentId: string,
  serverPhotos: readonly ServerPhoto[],
  items: readonly UploadItem[],
): PhotoEntry[] {
  const kinds = getItemKinds(list);
  const parentItems = items.filter(({ subjectId }) => subjectId === parentId);
  const entries = new Map<string, PhotoEntry>(serverPhotos.map((photo) => [photo.id, { photo }]));
  // A removal discards the photo's earlier additions, so every queued addition is the later one.
  for (const { payload } of filterItemsByKind<RemovalPayload>(parentItems, kinds.removal)) {
    entries.delete(payload.photoId);
  }
  for (const upload of filterItemsByKind<PhotoPayload>(parentItems, kinds.addition)) {
    entries.set(upload.payload.photo.id, { photo: upload.payload.photo, upload });
  }
  return [...entries.values()];
}
