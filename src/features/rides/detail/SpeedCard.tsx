import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AreaChart } from "@/components/AreaChart";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";
import { formatSpeedKmh } from "@/utils/formatNumber";

import type { RideOverview } from "../types";

interface Props {
  overview: RideOverview;
  maxSpeedKmh: number;
}

export function SpeedCard({
  overview: { speedProfileKmh, pauseCount },
  maxSpeedKmh,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (speedProfileKmh.length < 2) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="overline" role="heading">
          {t("rides.detail.speed")}
        </Text>
        {pauseCount > 0 && (
          <Text variant="caption">{t("rides.detail.pauseCount", { count: pauseCount })}</Text>
        )}
      </View>
      <AreaChart
        values={speedProfileKmh}
        height={64}
        accessibilityLabel={t("rides.detail.speedChart", { maxSpeed: formatSpeedKmh(maxSpeedKmh) })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
