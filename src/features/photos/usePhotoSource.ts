import { useQuery, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { fromByteArray } from "base64-js";
import type { ImageSource } from "expo-image";

import { useAccountId, useApi } from "@/api/ApiContext";
import { readData } from "@/api/client";
import { useServices } from "@/services/ServicesContext";

import { readLocalJpeg } from "./localPhotos";
import { photoKeys } from "./photoKeys";
import { isServerPhoto, type Photo, type PhotoSize, type ServerPhoto } from "./types";

/** The URLs of a newer response cannot have expired, so fetching it again would not help. */
const MIN_REFETCH_AGE_MS = 60_000;

interface PhotoSource {
  /** Null while the photo is looked up, and when the lookup failed. */
  source: ImageSource | null;
  isUnavailable: boolean;
  /** Call it when `source` fails to load. */
  refreshUrl(): void;
}

/** The cache key outlasts the signed URL, so that a cached screen keeps its pictures offline. */
function createImageSource(apiUrl: string, photo: ServerPhoto, size: PhotoSize): ImageSource {
  const path = size === "full" ? photo.url : photo.thumbnailUrl;
  return { uri: `${apiUrl}${path}`, cacheKey: `${photo.id}.${size}` };
}

function refetchQueriesWithPhoto(queryClient: QueryClient, photo: ServerPhoto): void {
  void queryClient.invalidateQueries(
    {
      type: "active",
      predicate: ({ state }) =>
        Math.abs(Date.now() - state.dataUpdatedAt) > MIN_REFETCH_AGE_MS &&
        JSON.stringify(state.data ?? null).includes(photo.url),
    },
    { cancelRefetch: false },
  );
}

export function usePhotoSource(photo: Photo, size: PhotoSize): PhotoSource {
  const { apiUrl, database } = useServices();
  const api = useApi();
  const ownerId = useAccountId();
  const queryClient = useQueryClient();
  // Null for a server photo, so that a list of them adds no queries to the cache.
  const referenceId = isServerPhoto(photo) ? null : photo.id;

  const localQuery = useQuery({
    queryKey: photoKeys.getLocalUri(referenceId, size),
    async queryFn() {
      const jpeg = ownerId && (await readLocalJpeg(database, ownerId, photo.id, size));
      return jpeg ? `data:image/jpeg;base64,${fromByteArray(jpeg)}` : null;
    },
    enabled: referenceId !== null,
    networkMode: "always",
    staleTime: "static",
    gcTime: 0,
    meta: { persistence: "never" },
  });
  const ownedQuery = useQuery({
    queryKey: photoKeys.getOwned(referenceId),
    queryFn: ({ signal }) =>
      readData(api.GET("/photos/{id}", { params: { path: { id: photo.id } }, signal })),
    enabled: localQuery.data === null,
    gcTime: 0,
    meta: { persistence: "never" },
  });

  const serverPhoto = isServerPhoto(photo) ? photo : ownedQuery.data;
  const serverSource = serverPhoto ? createImageSource(apiUrl, serverPhoto, size) : null;
  const source = localQuery.data ? { uri: localQuery.data } : serverSource;
  return {
    source,
    isUnavailable: !source && (localQuery.isError || ownedQuery.isError || ownedQuery.isPaused),
    refreshUrl: () => serverPhoto && refetchQueriesWithPhoto(queryClient, serverPhoto),
  };
}
