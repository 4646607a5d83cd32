export type PhotoOrigin = "camera" | "gallery";

export interface CompressedImage {
  jpeg: Uint8Array;
  width: number;
  height: number;
}

/** The URIs are in a cache that the system can purge, so compress and store them at once. */
export interface PhotoService {
  /** Asks if the system still allows asking. The gallery needs no permission. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves to no URIs when the rider cancels. */
  pickImages(origin: PhotoOrigin, maxCount: number): Promise<string[]>;
  /** The result of a pick during which Android destroyed the activity. It is returned once. */
  takePendingImages(): Promise<string[]>;
  /** Applies the orientation and reduces the long side to at most `maxSidePx`. */
  compressImage(uri: string, maxSidePx: number): Promise<CompressedImage>;
}
