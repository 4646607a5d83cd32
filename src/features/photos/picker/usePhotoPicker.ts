import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccountId } from "@/api/ApiContext";
import { showToast } from "@/components/showToast";
import { useConfirmation } from "@/hooks/useConfirmation";
import type { PhotoOrigin } from "@/services/photos";
import { useServices } from "@/services/ServicesContext";

import { importPhoto } from "../localPhotos";
import type { Photo } from "../types";
import { pickImagesFor, takeRecoveredPhotos } from "./interruptedPick";

interface PhotoPickerOptions {
  /** Identifies the list or form across launches, so that an interrupted pick returns to it. */
  targetKey: string;
  /** How many more photos fit. */
  maxCount: number;
  /** Called once per photo, in order, as each is ready. */
  onPick(photo: Photo): Promise<void>;
}

export interface PhotoPickerState {
  isOpen: boolean;
  maxCount: number;
  /** False while the list is full or an earlier pick is being compressed. */
  canPick: boolean;
  importingCount: number;
  open(): void;
  close(): void;
  pickFromDevice(origin: PhotoOrigin): Promise<void>;
  pickPhotos(photos: readonly Photo[]): Promise<void>;
}

/** Render the result with `<PhotoPicker picker={...} />`. */
export function usePhotoPicker({
  targetKey,
  maxCount,
  onPick,
}: PhotoPickerOptions): PhotoPickerState {
  const { t } = useTranslation();
  const services = useServices();
  const ownerId = useAccountId();
  const requestConfirmation = useConfirmation();
  const [isOpen, setIsOpen] = useState(false);
  const [importingCount, setImportingCount] = useState(0);

  async function pickPhotos(photos: readonly Photo[]): Promise<void> {
    setIsOpen(false);
    for (const photo of photos) await onPick(photo);
  }

  const handleRecovered = useEffectEvent((photos: Photo[]) => pickPhotos(photos));
  useEffect(() => {
    if (ownerId === null) return;
    takeRecoveredPhotos(services.database, { ownerId, targetKey })
      .then((photos) => (photos.length > 0 ? handleRecovered(photos) : undefined))
      .catch(services.reportError);
  }, [services, ownerId, targetKey]);

  async function explainDeniedCamera(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("photos.cameraDenied.title"),
      message: t("photos.cameraDenied.message"),
      confirmLabel: t("photos.cameraDenied.openSettings"),
    });
    if (isConfirmed) await services.openSettings();
  }

  async function importImages(accountId: string, uris: readonly string[]): Promise<void> {
    let failedCount = 0;
    for (const [index, uri] of uris.entries()) {
      setImportingCount(uris.length - index);
      try {
        await onPick(await importPhoto(services, accountId, uri));
      } catch {
        failedCount += 1;
      }
    }
    setImportingCount(0);
    if (failedCount > 0) showToast(t("photos.importFailed", { count: failedCount }), "error");
  }

  async function pickFromDevice(origin: PhotoOrigin): Promise<void> {
    setIsOpen(false);
    if (ownerId === null) return;
    try {
      if (origin === "camera" && !(await services.photos.requestCameraPermission())) {
        return await explainDeniedCamera();
      }
      const uris = await pickImagesFor(services, { ownerId, targetKey }, origin, maxCount);
      // The file chooser of older Android versions ignores the selection limit.
      if (uris.length > maxCount) showToast(t("photos.overLimit", { count: maxCount }), "info");
      await importImages(ownerId, uris.slice(0, maxCount));
    } catch (error) {
      services.reportError(error);
      showToast(t(`photos.unavailable.${origin}`), "error");
    }
  }

  return {
    isOpen,
    maxCount,
    canPick: maxCount > 0 && importingCount === 0,
    importingCount,
    open: () => setIsOpen(true),
    close: () => setIsOpen(false),
    pickFromDevice,
    pickPhotos,
  };
}
