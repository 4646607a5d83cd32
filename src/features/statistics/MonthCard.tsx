import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BarChart } from "@/components/BarChart";
import { Card } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { Skeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";

import { getPeriod, listBucketDays } from "./periods";
import { useStatistics } from "./useStatistics";

const CARD_HEIGHT = 72;
const MIN_BAR_COUNT = 10;
/** From this distance, the card shows whole kilometres. */
const MIN_ROUNDED_DISTANCE_KM = 100;

/** This month's distance and rides, with a bar for each day so far. It opens Statistics. */
export function MonthCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const period = getPeriod("month", now);
  const { statistics, query } = useStatistics({ period });
  const month = format.dateAs(now, "month");
  const openStatistics = (): void => navigation.navigate("Statistics");

  if (!statistics) {
    if (!query.isError) return <Skeleton height={CARD_HEIGHT} />;
    return (
      <Card onPress={openStatistics}>
        <Text variant="caption">{month}</Text>
        <Text>{t("statistics.loadFailed")}</Text>
      </Card>
    );
  }

  const distanceKm = statistics.distanceM / 1000;
  const distance = formatNumber(distanceKm, distanceKm < MIN_ROUNDED_DISTANCE_KM ? 1 : 0);
  const km = t("common.units.km");
  const caption = `${month} · ${t("statistics.rideCount", { count: statistics.rideCount })}`;
  const note = statistics.isPartial && t("statistics.partialShort");
  const bars = listBucketDays(period, [], now)
    .slice(0, Math.max(now.getDate(), MIN_BAR_COUNT))
    .map((day) => ({
      value: statistics.buckets.find(({ firstDay }) => firstDay === day)?.distanceM ?? 0,
    }));

  return (
    <Card
      onPress={openStatistics}
      accessibilityLabel={[t("statistics.title"), caption, `${distance} ${km}`, note]
        .filter(Boolean)
        .join(", ")}
      style={styles.card}
    >
      <View style={styles.text}>
        <Figure label={caption} value={distance} unit={km} />
        {note && <Text variant="small">{note}</Text>}
      </View>
      <BarChart
        bars={bars}
        height={40}
        highlightedIndex={now.getDate() - 1}
        accessibilityLabel={t("statistics.distance")}
        style={styles.chart}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
    minHeight: CARD_HEIGHT,
  },
  text: { flexShrink: 1 },
  chart: { flexGrow: 1, flexBasis: 80, flexShrink: 0, maxWidth: 160 },
});
