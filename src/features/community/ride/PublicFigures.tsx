import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Figure } from "@/components/Figure";
import { spacing } from "@/theme/tokens";
import { formatHoursMinutes } from "@/utils/formatDuration";
import { formatNumber } from "@/utils/formatNumber";

import type { PostRide } from "./queries";

const MINUTES_PER_HOUR = 60;
const SECONDS_PER_MINUTE = 60;

interface PublicFiguresProps {
  figures: Pick<PostRide, "distanceKm" | "movingMinutes"> | null;
  size?: "small" | "medium";
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a post without a ride, or with under 1 km outside the privacy zones. */
export function PublicFigures({
  figures,
  size = "small",
  style,
}: PublicFiguresProps): ReactElement | null {
  const { t } = useTranslation();
  const { distanceKm = null, movingMinutes = null } = figures ?? {};
  if (distanceKm === null || movingMinutes === null) return null;

  const movingTime =
    movingMinutes < MINUTES_PER_HOUR
      ? { value: formatNumber(movingMinutes), unit: t("sharing.post.minuteUnit") }
      : {
          value: formatHoursMinutes(movingMinutes * SECONDS_PER_MINUTE),
          unit: t("common.units.hours"),
        };
  return (
    <View style={[styles.row, style]}>
      <Figure
        size={size}
        label={t("sharing.post.distance")}
        value={formatNumber(distanceKm)}
        unit={t("common.units.km")}
        style={styles.figure}
      />
      <Figure
        size={size}
        label={t("sharing.post.movingTime")}
        {...movingTime}
        style={styles.figure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  figure: { flex: 1 },
});
