import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAccountId, useApi } from "@/api/ApiContext";
import { deleteUploadItem, enqueueUpload } from "@/features/uploads/uploadItems";
import { useUploadItems, useUploadQueue } from "@/features/uploads/UploadQueueContext";

import { deleteLocalPhoto } from "../localPhotos";
import { photoKeys } from "../photoKeys";
import type { Photo, PhotoEntry, ServerPhoto } from "../types";
import { usePhotoTask } from "../usePhotoTask";
import { mergePhotos } from "./mergePhotos";
import { getItemKinds, type PhotoList } from "./PhotoList";

export interface PhotoListState {
  /** The server's photos with the queued changes applied. */
  entries: PhotoEntry[];
  query: UseQueryResult<ServerPhoto[]>;
  /** Both resolve once the change is stored on the phone. */
  addPhoto(photo: Photo): Promise<void>;
  removePhoto(entry: PhotoEntry): Promise<void>;
}

/** Set `isParentLocal` while the server does not have the parent. */
export function usePhotoList(
  list: PhotoList,
  parentId: string,
  isParentLocal = false,
): PhotoListState {
  const api = useApi();
  const ownerId = useAccountId();
  const queue = useUploadQueue();
  const items = useUploadItems();
  const runTask = usePhotoTask();
  const kinds = getItemKinds(list);

  const query = useQuery({
    queryKey: photoKeys.getList(list.name, parentId),
    queryFn: ({ signal }) => list.fetchPhotos({ api, parentId, signal }),
    enabled: ownerId !== null && !isParentLocal,
    // A parent that was just uploaded has an empty list, and needs no loading state.
    initialData: isParentLocal ? [] : undefined,
    initialDataUpdatedAt: 0,
  });

  async function addPhoto(photo: Photo): Promise<void> {
    if (ownerId === null) return;
    const item = { ownerId, subjectId: parentId, kind: kinds.addition, payload: { photo } };
    await queue.runTransaction((transaction) => enqueueUpload(transaction, item));
  }

  async function removePhoto({ photo, upload }: PhotoEntry): Promise<void> {
    if (ownerId === null) return;
    await queue.runTransaction(async (transaction) => {
      if (upload) await deleteUploadItem(transaction, upload.id);
      await deleteLocalPhoto(transaction, photo.id);
      // Also for a queued photo, because its request may have reached the server.
      await enqueueUpload(transaction, {
        ownerId,
        subjectId: parentId,
        kind: kinds.removal,
        payload: { photoId: photo.id },
      });
    });
  }

  return {
    entries: mergePhotos(list, parentId, query.data ?? [], items),
    query,
    addPhoto: (photo) => runTask(() => addPhoto(photo)),
    removePhoto: (entry) => runTask(() => removePhoto(entry)),
  };
}
