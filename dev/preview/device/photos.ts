import { photoService as realPhotoService } from "@/native/photos";
import type { PhotoService } from "@/services/photos";

import { API_URL } from "../apiUrl";
import { createDeviceStore } from "./createDeviceStore";

interface PhotoDeviceState {
  isCameraDenied: boolean;
  /** The gallery opens the browser's file chooser instead of returning demo photos. */
  usesFileChooser: boolean;
  /** The demo photos of the next pick, by name. Without any, a pick takes the next in turn. */
  nextPhotoNames: string[];
  pickCount: number;
}

const DEFAULT_PHOTO_NAMES = [
  "landscape-sunset",
  "naked-blue-dusk",
  "landscape-forest",
  "sport-green-sunset",
  "landscape-morning",
  "classic-red-forest",
  "landscape-dusk",
];

export const photoStore = createDeviceStore<PhotoDeviceState>("photos", {
  isCameraDenied: false,
  usesFileChooser: false,
  nextPhotoNames: [],
  pickCount: 0,
});

export const photoService: PhotoService = {
  requestCameraPermission: async () => !photoStore.getState().isCameraDenied,
  async pickImages(origin, maxCount) {
    const { usesFileChooser, nextPhotoNames, pickCount } = photoStore.getState();
    if (origin === "gallery" && usesFileChooser) {
      return realPhotoService.pickImages(origin, maxCount);
    }
    photoStore.setState({ nextPhotoNames: [], pickCount: pickCount + 1 });
    const defaultName = DEFAULT_PHOTO_NAMES[pickCount % DEFAULT_PHOTO_NAMES.length];
    const names = nextPhotoNames.length > 0 ? nextPhotoNames : [defaultName];
    return names.map((name) => `${API_URL}/dev/photos/${name}.jpg`);
  },
  takePendingImages: async () => [],
  compressImage: realPhotoService.compressImage,
};
