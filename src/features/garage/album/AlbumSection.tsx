import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { useErrorMessage } from "@/api/useErrorMessage";
import { showToast } from "@/components/showToast";
import { PhotoListSection } from "@/features/photos/lists/PhotoListSection";
import type { PhotoEntry } from "@/features/photos/types";
import type { ViewerAction } from "@/features/photos/viewer/PhotoViewer";

import { useSetSignaturePhotoMutation } from "../mutations";
import type { Vehicle } from "../queries";
import { vehiclePhotoList } from "./vehiclePhotoList";

/** The vehicle's memory photos. The viewer sets one of them as the signature photo. */
export function AlbumSection({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const setSignaturePhoto = useSetSignaturePhotoMutation(vehicle.id);

  function isSignature({ photo }: PhotoEntry): boolean {
    return photo.id === vehicle.signaturePhotoId;
  }

  function createSignatureAction(entry: PhotoEntry): ViewerAction {
    const isUploaded = entry.upload === undefined;
    return {
      label: t(isSignature(entry) ? "garage.album.isSignature" : "garage.album.setSignature"),
      icon: isSignature(entry) ? "star" : "star-outline",
      disabled: isSignature(entry) || !isUploaded || !isOnline || setSignaturePhoto.isPending,
      onPress: () =>
        setSignaturePhoto.mutate(entry.photo.id, {
          onError: (error) => showToast(getErrorMessage(error), "error"),
        }),
    };
  }

  return (
    <PhotoListSection
      list={vehiclePhotoList}
      parentId={vehicle.id}
      title={t("garage.album.title")}
      emptyMessage={t("garage.album.empty")}
      includesAlbum={false}
      getBadge={(entry) => (isSignature(entry) ? t("garage.album.badge") : undefined)}
      getActions={(entry) => [createSignatureAction(entry)]}
    />
  );
}
