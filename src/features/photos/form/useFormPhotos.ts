import { useAccountId, useApi } from "@/api/ApiContext";
import { enqueueUpload, type UploadItem } from "@/features/uploads/uploadItems";
import { useUploadItems, useUploadQueue } from "@/features/uploads/UploadQueueContext";
import { useServices } from "@/services/ServicesContext";

import { deleteLocalPhoto } from "../localPhotos";
import { isServerPhoto, type Photo, type PhotoEntry, type PhotoPayload } from "../types";
import { FORM_PHOTO_KIND } from "../upload/createPhotoHandlers";
import { sendWithPhotos } from "../upload/sendWithPhotos";

interface FormPhotos {
  entries: PhotoEntry[];
  /**
   * Calls `sendRequest` with the ordered ids, uploads any photo that the server lacks, and releases
   * the photos after a success.
   */
  submitPhotos<Result>(sendRequest: (photoIds: string[]) => Promise<Result>): Promise<Result>;
  startUpload(photo: Photo): Promise<void>;
  /** Cancels the uploads and deletes the phone's copies. Call it when a draft is discarded. */
  releasePhotos(photos: readonly Photo[]): Promise<void>;
}

function findUpload(items: readonly UploadItem[], photo: Photo): PhotoEntry["upload"] {
  return items.find(
    (item): item is UploadItem<PhotoPayload> =>
      item.kind === FORM_PHOTO_KIND && item.subjectId === photo.id,
  );
}

/** The upload state and the commands for `photos`, the value of a PhotoField. */
export function useFormPhotos(photos: readonly Photo[]): FormPhotos {
  const { database, reportError } = useServices();
  const api = useApi();
  const ownerId = useAccountId();
  const queue = useUploadQueue();
  const items = useUploadItems();
  const entries = photos.map((photo) => ({ photo, upload: findUpload(items, photo) }));

  async function startUpload(photo: Photo): Promise<void> {
    if (ownerId === null || isServerPhoto(photo)) return;
    const item = { ownerId, subjectId: photo.id, kind: FORM_PHOTO_KIND, payload: { photo } };
    await queue.runTransaction((transaction) => enqueueUpload(transaction, item));
  }

  async function releasePhotos(releasedPhotos: readonly Photo[]): Promise<void> {
    if (ownerId === null || releasedPhotos.length === 0) return;
    await queue
      .runTransaction(async (transaction) => {
        for (const { id } of releasedPhotos) {
          await queue.discardSubject(transaction, ownerId, id);
          await deleteLocalPhoto(transaction, id);
        }
      })
      .catch(reportError);
  }

  async function submitPhotos<Result>(
    sendRequest: (photoIds: string[]) => Promise<Result>,
  ): Promise<Result> {
    if (ownerId === null) throw new Error("submitPhotos needs a signed-in account");
    const photoIds = photos.map(({ id }) => id);
    const result = await sendWithPhotos({ api, database, ownerId }, () => sendRequest(photoIds));
    await releasePhotos(photos);
    return result;
  }

  return {
    entries,
    submitPhotos,
    startUpload,
    releasePhotos,
  };
}
