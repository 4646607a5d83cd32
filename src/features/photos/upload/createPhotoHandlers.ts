import type { QueryClient } from "@tanstack/react-query";

import type { ApiClient } from "@/api/client";
import { ApiError } from "@/api/errors";
import type { UploadHandler } from "@/features/uploads/UploadHandler";
import type { Database } from "@/services/database";

import {
  getItemKinds,
  type PhotoList,
  type PhotoListRequest,
  type RemovalPayload,
} from "../lists/PhotoList";
import { deleteLocalPhoto } from "../localPhotos";
import { photoKeys } from "../photoKeys";
import type { PhotoPayload, ServerPhoto } from "../types";
import { sendLocalPhoto, sendWithPhotos } from "./sendWithPhotos";

/** A photo of a form, which the form attaches when it is submitted. The subject is the photo's id. */
export const FORM_PHOTO_KIND = "photo.form";

interface Dependencies {
  database: Database;
  queryClient: QueryClient;
  saveQueryCache(): Promise<void>;
  createAccountApi(accountId: string): ApiClient;
}

function isParentDeletedError(error: unknown): boolean {
  return error instanceof ApiError && (error.code === "not_found" || error.status === 410);
}

function createListHandlers(
  list: PhotoList,
  { database, queryClient, saveQueryCache, createAccountApi }: Dependencies,
): UploadHandler[] {
  async function updateCache(
    { parentId, signal }: PhotoListRequest,
    update: (photos: ServerPhoto[] | undefined) => ServerPhoto[] | undefined,
  ): Promise<void> {
    const queryKey = photoKeys.getList(list.name, parentId);
    // A response that is already on its way would restore the previous list.
    await queryClient.cancelQueries({ queryKey });
    if (signal.aborted) throw new Error("The upload was cancelled before its result was cached");

    const photos = queryClient.setQueryData<ServerPhoto[]>(queryKey, update);
    for (const staleKey of [...(photos ? [] : [queryKey]), ...(list.dependentKeys ?? [])]) {
      void queryClient.invalidateQueries({ queryKey: staleKey });
    }
    await saveQueryCache();
  }

  const additionHandler: UploadHandler<PhotoPayload> = {
    kind: getItemKinds(list).addition,
    async send({ ownerId, subjectId, payload }, { signal }) {
      const api = createAccountApi(ownerId);
      const request = { api, parentId: subjectId, signal };
      try {
        // Attaching first means that a retry never sends the bytes twice.
        const photos = await sendWithPhotos({ api, database, ownerId, signal }, () =>
          list.addPhoto(request, payload.photo.id),
        );
        await updateCache(request, () => photos);
      } catch (error) {
        if (!isParentDeletedError(error)) throw error;
      }
    },
    deleteLocalData: (transaction, { payload }) => deleteLocalPhoto(transaction, payload.photo.id),
  };

  const removalHandler: UploadHandler<RemovalPayload> = {
    kind: getItemKinds(list).removal,
    // The only refusal is that the parent no longer exists.
    isBestEffort: true,
    async send({ ownerId, subjectId, payload: { photoId } }, { signal }) {
      const request = { api: createAccountApi(ownerId), parentId: subjectId, signal };
      await list.removePhoto(request, photoId);
      await updateCache(request, (photos) => photos?.filter(({ id }) => id !== photoId));
    },
  };

  return [additionHandler, removalHandler];
}

export function createPhotoHandlers(
  lists: readonly PhotoList[],
  dependencies: Dependencies,
): UploadHandler[] {
  const { database, createAccountApi } = dependencies;
  // It has no deleteLocalData: the form needs the bytes until it releases them.
  const formPhotoHandler: UploadHandler<PhotoPayload> = {
    kind: FORM_PHOTO_KIND,
    async send({ ownerId, payload }, { signal }) {
      const sender = { api: createAccountApi(ownerId), database, ownerId, signal };
      await sendLocalPhoto(sender, payload.photo.id);
    },
  };
  return [formPhotoHandler, ...lists.flatMap((list) => createListHandlers(list, dependencies))];
}
