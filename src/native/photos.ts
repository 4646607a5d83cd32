import { toByteArray } from "base64-js";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";

import type { CompressedImage, PhotoService } from "@/services/photos";

const JPEG_QUALITY = 0.85;

function listUris(result: ImagePickerResult): string[] {
  return result.assets?.map(({ uri }) => uri) ?? [];
}

async function compressImage(uri: string, maxSidePx: number): Promise<CompressedImage> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can be 0 or precede the orientation; the rendered image's cannot.
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > maxSidePx) {
      context.resize(image.width > image.height ? { width: maxSidePx } : { height: maxSidePx });
      const original = image;
      image = await context.renderAsync();
      original.release();
    }
    const { base64, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    if (!base64) throw new Error("saveAsync returned no data although base64 is true");
    return { jpeg: toByteArray(base64), width, height };
  } finally {
    image.release();
    context.release();
  }
}

export const photoService: PhotoService = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  async pickImages(origin, maxCount) {
    if (origin === "camera") return listUris(await launchCameraAsync({ mediaTypes: "images" }));
    return listUris(
      await launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }),
    );
  },
  async takePendingImages() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? listUris(result) : [];
  },
  compressImage,
};
