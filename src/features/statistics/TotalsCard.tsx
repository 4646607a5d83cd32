import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BarChart } from "@/components/BarChart";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Figure } from "@/components/Figure";
import { useFormat } from "@/hooks/useFormat";
import { useIsNarrowLayout } from "@/hooks/useIsNarrowLayout";
import { spacing } from "@/theme/tokens";
import { formatDistanceKm, formatNumber } from "@/utils/formatNumber";

import { listBucketDays, type Period } from "./periods";
import type { Statistics } from "./useStatistics";

const MAX_LABEL_COUNT = 7;
const BUCKET_DATE_STYLES = {
  week: "weekdayFull",
  month: "dayMonth",
  year: "month",
  all: "year",
} as const;

interface Props {
  period: Period;
  statistics: Statistics;
}

export function TotalsCard({ period, statistics }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const size = useIsNarrowLayout() ? "small" : "medium";
  const { buckets, rideCount, distanceM, movingSeconds } = statistics;
  const km = t("common.units.km");
  const distancesM = new Map(buckets.map((bucket) => [bucket.firstDay, bucket.distanceM]));
  const days = listBucketDays(period, [...distancesM.keys()], new Date());
  const labelInterval = Math.ceil(days.length / MAX_LABEL_COUNT);

  function formatLabel(day: string, index: number): string {
    if (period.kind === "week") return format.dateAs(day, "weekday");
    if (period.kind === "month") return String(index + 1);
    return period.kind === "year" ? format.dateAs(day, "monthShort") : day.slice(0, 4);
  }

  const bars = days.map((day, index) => ({
    value: (distancesM.get(day) ?? 0) / 1000,
    label: index % labelInterval === 0 ? formatLabel(day, index) : undefined,
  }));
  const barDescriptions = [...distancesM]
    .sort(([first], [second]) => first.localeCompare(second))
    .map(([day, bucketM]) => {
      const name = format.dateAs(day, BUCKET_DATE_STYLES[period.kind]);
      return `${name} ${formatDistanceKm(bucketM)} ${km}`;
    });

  return (
    <Card style={styles.card}>
      <Figure
        size="large"
        label={t("statistics.distance")}
        value={formatDistanceKm(distanceM)}
        unit={km}
        testID="statistics-distance"
      />
      <BarChart
        bars={bars}
        height={132}
        formatTick={(value) => formatNumber(value, 2)}
        accessibilityLabel={t("statistics.chart", { bars: barDescriptions.join(", ") })}
      />
      <Divider />
      <View style={styles.figures}>
        <Figure size={size} label={t("statistics.rides")} value={formatNumber(rideCount)} />
        <Figure
          size={size}
          label={t("rides.detail.movingTime")}
          value={format.duration(movingSeconds)}
        />
        <Figure
          size={size}
          label={t("statistics.perRide")}
          value={formatDistanceKm(distanceM / rideCount)}
          unit={km}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.md,
  },
});
