import type { PhotoSize } from "./types";

export const photoKeys = {
  albums: ["photos", "albums"] as const,
  getLocalUri: (photoId: string | null, size: PhotoSize) =>
    ["photos", "localUri", photoId, size] as const,
  getOwned: (photoId: string | null) => ["photos", "owned", photoId] as const,
  getList: (listName: string, parentId: string) => ["photos", "list", listName, parentId] as const,
};
