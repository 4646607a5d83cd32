import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/generated/limits";
import { EmptyView } from "@/components/EmptyView";
import { QueryFallback, type QueryState } from "@/components/QueryFallback";
import { Screen } from "@/components/Screen";
import { Skeleton } from "@/components/Skeleton";

import { RideFallbackScreen } from "../RideFallbackScreen";
import type { RideDetail } from "../types";
import { useRide } from "../useRide";
import { CropEditor } from "./CropEditor";
import { useTrackQuery } from "./queries";

export function CropRideScreen({ rideId }: { rideId: string }): ReactElement {
  const { ride, query } = useRide(rideId);
  if (!ride) return <RideFallbackScreen ride={ride} query={query} />;
  if (ride.isLocal || !ride.isUploadComplete) {
    return <UnavailableScreen reason="notUploaded" icon="cloud-upload-outline" />;
  }
  if ((ride.pointCount ?? 0) <= LIMITS.MIN_CROP_POINTS) {
    return <UnavailableScreen reason="noRoute" icon="map-marker-off-outline" />;
  }
  // A list's copy of the ride does not tell its crop.
  return ride.crop === undefined ? <PendingScreen query={query} /> : <TrackLoader ride={ride} />;
}

function TrackLoader({ ride }: { ride: RideDetail }): ReactElement {
  const query = useTrackQuery(ride.id);
  return query.data ? (
    <CropEditor ride={ride} track={query.data} />
  ) : (
    <PendingScreen query={query} />
  );
}

function PendingScreen({ query }: { query: QueryState }): ReactElement {
  const { t } = useTranslation();
  if (query.fetchStatus === "paused") {
    return <UnavailableScreen reason="offline" icon="cloud-off-outline" />;
  }
  const skeleton = [220, 48, 160].map((height) => <Skeleton key={height} height={height} />);
  return (
    <Screen title={t("rides.crop.title")}>
      <QueryFallback query={query} skeleton={skeleton} errorTitle={t("rides.detail.loadFailed")} />
    </Screen>
  );
}

interface UnavailableScreenProps extends Pick<ComponentProps<typeof EmptyView>, "icon"> {
  reason: "notUploaded" | "noRoute" | "offline";
}

function UnavailableScreen({ reason, icon }: UnavailableScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t("rides.crop.title")}>
      <EmptyView
        tone="warning"
        icon={icon}
        title={t(`rides.crop.${reason}.title`)}
        message={t(`rides.crop.${reason}.message`)}
        action={{ label: t("common.goBack"), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
