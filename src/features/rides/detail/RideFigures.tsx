import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { Tag } from "@/components/Tag";
import { KMH_PER_MPS } from "@/features/recording/rules/geometry";
import { spacing } from "@/theme/tokens";
import { formatHoursMinutes, formatMinutesSeconds } from "@/utils/formatDuration";
import { formatDistanceKm, formatSpeedKmh } from "@/utils/formatNumber";

import type { RideDetail } from "../types";
import { UploadStateTag } from "../UploadStateTag";

const SECONDS_PER_HOUR = 3600;

interface RideFiguresProps {
  ride: RideDetail;
  visibilityTag: ReactNode;
}

export function RideFigures({ ride, visibilityTag }: RideFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { distanceM, movingSeconds, maxSpeedKmh } = ride;
  const averageSpeedKmh = movingSeconds > 0 ? (distanceM / movingSeconds) * KMH_PER_MPS : 0;
  const movingTime =
    movingSeconds < SECONDS_PER_HOUR
      ? { value: formatMinutesSeconds(movingSeconds), unit: t("rides.detail.minuteUnit") }
      : { value: formatHoursMinutes(movingSeconds), unit: t("common.units.hours") };
  const speedProps = { unit: t("common.units.kmh"), style: styles.figure };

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
      <Card style={styles.figures}>
        <Figure label={t("rides.detail.movingTime")} {...movingTime} style={styles.figure} />
        <Figure
          label={t("rides.detail.averageSpeed")}
          value={formatSpeedKmh(averageSpeedKmh)}
          {...speedProps}
        />
        <Figure
          label={t("rides.detail.maxSpeed")}
          value={formatSpeedKmh(maxSpeedKmh)}
          {...speedProps}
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
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  figure: { flexGrow: 1 },
});
