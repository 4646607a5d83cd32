import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { RouteMap } from "@/components/RouteMap";

import type { RideDetail } from "./types";
import { useDecodedRoute } from "./useDecodedRoute";
import { useRideOverview } from "./useRideOverview";

interface Props {
  ride: RideDetail;
  interactive?: boolean;
  style: StyleProp<ViewStyle>;
}

/** Draws the thumbnail's route until the full one is known. */
export function RideRouteMap({ ride, ...mapProps }: Props): ReactElement {
  const { t } = useTranslation();
  const overview = useRideOverview(ride);
  const route = useDecodedRoute(overview?.route ?? ride.thumbnailRoute);
  if (ride.isLocal && !overview) return <View style={mapProps.style} />;

  const isOnAnotherPhone = !ride.isLocal && !ride.isUploadComplete;
  return (
    <RouteMap
      {...mapProps}
      route={route}
      emptyMessage={isOnAnotherPhone ? t("rides.detail.routePending") : undefined}
    />
  );
}
