import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PhotoListSection } from "@/features/photos/lists/PhotoListSection";

import { ridePhotoList } from "../ridePhotoList";
import { useRide } from "../useRide";

export function RidePhotos({ rideId }: { rideId: string }): ReactElement {
  const { t } = useTranslation();
  const { ride } = useRide(rideId);

  return (
    <PhotoListSection
      list={ridePhotoList}
      parentId={rideId}
      isParentLocal={ride?.isLocal}
      title={t("photos.ride.title")}
      emptyMessage={t("photos.ride.empty")}
    />
  );
}
