import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { RouteThumbnail } from "@/components/RouteThumbnail";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { useIsNarrowLayout } from "@/hooks/useIsNarrowLayout";
import { spacing } from "@/theme/tokens";
import { formatDistanceKm } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/joinDetails";

import type { Ride } from "./types";
import { UploadStateTag } from "./UploadStateTag";
import { useDecodedRoute } from "./useDecodedRoute";
import { useRideOverview } from "./useRideOverview";
import { useRideTitle } from "./useRideTitle";

interface Props {
  ride: Ride;
  showsVehicle?: boolean;
}

/** Opens the ride when pressed. */
export function RideCard({ ride, showsVehicle = false }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isNarrow = useIsNarrowLayout();
  const getTitle = useRideTitle();
  const route = useDecodedRoute(useRideOverview(ride)?.route ?? ride.thumbnailRoute);
  const details = [format.relativeDay(ride.startedAt), format.duration(ride.movingSeconds)];
  const distance = (
    <Figure size="small" value={formatDistanceKm(ride.distanceM)} unit={t("common.units.km")} />
  );

  return (
    <Card
      padded={false}
      style={styles.card}
      onPress={() => navigation.navigate("RideDetail", { rideId: ride.id })}
    >
      <RouteThumbnail route={route} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {getTitle(ride)}
        </Text>
        {isNarrow && distance}
        <Text variant="caption">{joinDetails(details)}</Text>
        {showsVehicle && (
          <Text variant="caption" numberOfLines={1}>
            {ride.vehicleName}
          </Text>
        )}
        {ride.uploadState !== "uploaded" && (
          <View style={styles.tag}>
            <UploadStateTag ride={ride} />
          </View>
        )}
      </View>
      {!isNarrow && distance}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
  tag: { marginTop: spacing.xs },
});
