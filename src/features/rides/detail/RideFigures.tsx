import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { KMH_PER_MPS } from "@/features/recording/rules/geometry";
import { useFormat } from "@/hooks/useFormat";
import { useIsNarrowLayout } from "@/hooks/useIsNarrowLayout";
import { spacing } from "@/theme/tokens";
import { formatStopwatch } from "@/utils/formatDuration";
import { formatDistanceKm, formatSpeedKmh } from "@/utils/formatNumber";

import type { RideDetail } from "../types";
import { UploadStateTag } from "../UploadStateTag";

interface RideFiguresProps {
  ride: RideDetail;
  visibilityTag: ReactNode;
}

export function RideFigures({ ride, visibilityTag }: RideFiguresProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const size = useIsNarrowLayout() ? "small" : "medium";
  const { distanceM, movingSeconds, maxSpeedKmh } = ride;
  const averageSpeedKmh = movingSeconds > 0 ? (distanceM / movingSeconds) * KMH_PER_MPS : 0;
  const timeRange = `${format.time(ride.startedAt)} – ${format.time(ride.endedAt ?? ride.startedAt)}`;

  return (
    <>
      <View style={styles.headline}>
        <Figure
          size="large"
          value={formatDistanceKm(distanceM)}
          unit={t("common.units.km")}
          testID="ride-distance"
        />
        <View style={styles.tags}>
          {ride.crop && <Tag icon="content-cut" label={t("rides.crop.tag")} />}
          {visibilityTag}
          <UploadStateTag ride={ride} />
        </View>
      </View>
      <Text variant="label" color="textSecondary" style={styles.details}>
        {`${timeRange} · ${ride.vehicleName}`}
      </Text>
      <Card style={styles.figures}>
        <Figure
          size={size}
          label={t("rides.detail.movingTime")}
          value={formatStopwatch(movingSeconds)}
        />
        <Figure
          size={size}
          label={t("rides.detail.averageSpeed")}
          value={formatSpeedKmh(averageSpeedKmh)}
          unit={t("common.units.kmh")}
        />
        <Figure
          size={size}
          label={t("rides.detail.maxSpeed")}
          value={formatSpeedKmh(maxSpeedKmh)}
          unit={t("common.units.kmh")}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, maxWidth: "100%" },
  details: { marginTop: -spacing.xs },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
