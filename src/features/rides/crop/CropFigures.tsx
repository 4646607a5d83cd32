import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Figure } from "@/components/Figure";
import type { RideFigures } from "@/features/recording/rules/types";
import { useIsNarrowLayout } from "@/hooks/useIsNarrowLayout";
import { spacing } from "@/theme/tokens";
import { formatStopwatch } from "@/utils/formatDuration";
import { formatDistanceKm, formatSpeedKmh } from "@/utils/formatNumber";

export function CropFigures({ figures }: { figures: RideFigures }): ReactElement {
  const { t } = useTranslation();
  const size = useIsNarrowLayout() ? "small" : "medium";

  return (
    <View style={styles.figures}>
      <Figure
        size={size}
        label={t("rides.crop.distance")}
        value={formatDistanceKm(figures.distanceM)}
        unit={t("common.units.km")}
        testID="crop-distance"
      />
      <Figure
        size={size}
        label={t("rides.detail.movingTime")}
        value={formatStopwatch(figures.movingSeconds)}
      />
      <Figure
        size={size}
        label={t("rides.detail.maxSpeed")}
        value={formatSpeedKmh(figures.maxSpeedKmh)}
        unit={t("common.units.kmh")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // No wrapping, which would move the handles under the thumb when a figure gains a digit.
  figures: { flexDirection: "row", justifyContent: "space-between", gap: spacing.sm },
});
