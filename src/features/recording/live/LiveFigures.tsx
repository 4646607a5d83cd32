import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Figure } from "@/components/Figure";
import { colors, spacing } from "@/theme/tokens";
import { formatStopwatch } from "@/utils/formatDuration";
import { formatSpeedKmh } from "@/utils/formatNumber";

import { formatLiveDistanceKm } from "../formatLiveDistance";
import { useRecorderState } from "../RecorderContext";

export function LiveFigures(): ReactElement {
  const { t } = useTranslation();
  const speed = useRecorderState(({ speedKmh }) =>
    speedKmh === null ? null : formatSpeedKmh(speedKmh),
  );
  const distance = useRecorderState(({ ride }) => formatLiveDistanceKm(ride?.distanceM ?? 0));
  const movingTime = useRecorderState(({ ride }) => formatStopwatch(ride?.movingSeconds ?? 0));

  return (
    <View style={styles.figures}>
      <Figure
        size="hero"
        align="center"
        value={speed ?? "–"}
        color={speed === null ? "textSecondary" : "text"}
        unit={t("common.units.kmh")}
        testID="live-speed"
      />
      <View style={styles.row}>
        <Figure
          size="large"
          align="center"
          label={t("recording.distance")}
          value={distance}
          unit={t("common.units.km")}
          style={styles.cell}
          testID="live-distance"
        />
        <View style={styles.divider} />
        <Figure
          size="large"
          align="center"
          label={t("recording.movingTime")}
          value={movingTime}
          style={styles.cell}
          testID="live-moving-time"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: "row", alignItems: "center" },
  cell: { flexGrow: 1, minWidth: "40%" },
  divider: { width: 1, height: 48, backgroundColor: colors.outline },
});
