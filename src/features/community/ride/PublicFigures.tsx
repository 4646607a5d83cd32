import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Figure } from "@/components/Figure";
import { spacing } from "@/theme/tokens";
import { useFormat } from "@/hooks/useFormat";
import { formatNumber } from "@/utils/formatNumber";

import type { PostRide } from "./queries";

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
  const format = useFormat();
  const { distanceKm = null, movingMinutes = null } = figures ?? {};
  if (distanceKm === null || movingMinutes === null) return null;

  return (
    <View style={[styles.row, style]}>
      <Figure
        size={size}
        label={t("sharing.post.distance")}
        value={formatNumber(distanceKm)}
        unit={t("common.units.km")}
        style={styles.distance}
      />
      <Figure
        size={size}
        label={t("sharing.post.movingTime")}
        value={format.duration(movingMinutes * SECONDS_PER_MINUTE)}
        style={styles.movingTime}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  distance: { flex: 2 },
  movingTime: { flex: 3 },
});
