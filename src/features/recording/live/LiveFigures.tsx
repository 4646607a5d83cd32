import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Figure } from "@/components/Figure";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { colors, spacing } from "@/theme/tokens";
import { formatStopwatch } from "@/utils/formatDuration";
import { formatSpeedKmh } from "@/utils/formatNumber";

import { formatLiveDistanceKm } from "../formatLiveDistance";
import { useRecorderState } from "../RecorderContext";

/** About the width of a large figure's character, with its share of the unit and the gaps. */
const CHARACTER_WIDTH = 22;

/** It replaces the speed, because a rider who forgets to resume loses the rest of the ride. */
function PausedIndicator(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.paused}>
      <Icon name="pause-circle-outline" size={64} color="warning" />
      <Text variant="display" color="warning">
        {t("recording.states.paused")}
      </Text>
    </View>
  );
}

export function LiveFigures(): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isPaused = useRecorderState(({ ride }) => ride?.state === "paused");
  const speed = useRecorderState(({ speedKmh }) =>
    speedKmh === null ? null : formatSpeedKmh(speedKmh),
  );
  const distance = useRecorderState(({ ride }) => formatLiveDistanceKm(ride?.distanceM ?? 0));
  const movingTime = useRecorderState(({ ride }) => formatStopwatch(ride?.movingSeconds ?? 0));
  const largeWidth =
    (distance.length + movingTime.length) * CHARACTER_WIDTH * Math.min(fontScale, 1.3);
  const size = largeWidth <= width ? "large" : "medium";

  return (
    <View style={styles.figures}>
      {isPaused ? (
        <PausedIndicator />
      ) : (
        <Figure
          size="hero"
          align="center"
          value={speed ?? "–"}
          color={speed === null ? "textSecondary" : "text"}
          unit={t("common.units.kmh")}
          testID="live-speed"
        />
      )}
      <View style={styles.row}>
        <Figure
          size={size}
          align="center"
          label={t("recording.distance")}
          value={distance}
          unit={t("common.units.km")}
          style={styles.cell}
          testID="live-distance"
        />
        <View style={styles.divider} />
        <Figure
          size={size}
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
  paused: { minHeight: 135, alignItems: "center", justifyContent: "center", gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center" },
  cell: { flexGrow: 1, minWidth: "40%" },
  divider: { width: 1, height: 48, backgroundColor: colors.outline },
});
