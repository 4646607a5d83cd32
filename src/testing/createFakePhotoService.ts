import type { PhotoService } from "@/services/photos";

export const UNREADABLE_IMAGE_URI = "file:///unreadable.jpg";

/** Each pick yields one image unless a test overrides it. A "JPEG" holds its URI and its size. */
export function createFakePhotoService(): jest.Mocked<PhotoService> {
  return jest.mocked<PhotoService>({
    requestCameraPermission: jest.fn(async () => true),
    pickImages: jest.fn(async (origin) => [`file:///${origin}.jpg`]),
    takePendingImages: jest.fn(async () => []),
    compressImage: jest.fn(async (uri, maxSidePx) => {
      if (uri === UNREADABLE_IMAGE_URI) throw new Error(`Cannot decode ${uri}`);
      const jpeg = Uint8Array.from(Buffer.from(`${uri}@${maxSidePx}`));
      return { jpeg, width: maxSidePx, height: maxSidePx * 0.75 };
    }),
  });
}
