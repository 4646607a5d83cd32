import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Screen } from "@/components/Screen";
import { useFormat } from "@/hooks/useFormat";
import { formatDistanceKm } from "@/utils/formatNumber";

import { RideFallbackScreen } from "./RideFallbackScreen";
import { RideRouteMap } from "./RideRouteMap";
import { useRide } from "./useRide";
import { useRideTitle } from "./useRideTitle";

export function RideMapScreen({ rideId }: { rideId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getTitle = useRideTitle();
  const { ride, query } = useRide(rideId);
  if (!ride) return <RideFallbackScreen ride={ride} query={query} />;

  const distance = `${formatDistanceKm(ride.distanceM)} ${t("common.units.km")}`;
  return (
    <Screen
      title={getTitle(ride)}
      subtitle={`${distance} · ${format.duration(ride.movingSeconds)}`}
      backIcon="close"
      scrollable={false}
    >
      <RideRouteMap ride={ride} interactive style={styles.map} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
