import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useFormat } from "@/hooks/useFormat";
import { colors, sizes, spacing } from "@/theme/tokens";
import { formatStopwatch } from "@/utils/formatDuration";

import { formatLiveDistanceKm } from "./formatLiveDistance";
import { useRecorderState } from "./RecorderContext";
import { StateDot } from "./StateDot";

/** Shown above the tabs while a ride is active; it returns to the ride. */
export function ActiveRideBar(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const ride = useRecorderState((state) => state.ride);
  const problem = useRecorderState(({ hasWriteError, gapMs }) => {
    if (hasWriteError) return t("recording.writeError.title");
    return gapMs === null
      ? null
      : t("recording.gap.title", { duration: format.duration(gapMs / 1000) });
  });
  useAnnouncement(problem);
  if (!ride) return null;

  const isPaused = ride.state === "paused";
  const status = problem ?? t(isPaused ? "recording.states.paused" : "recording.states.recording");
  const figures = `${formatLiveDistanceKm(ride.distanceM)} ${t("common.units.km")} · ${formatStopwatch(ride.movingSeconds)}`;

  return (
    <Touchable
      aria-label={t("recording.returnToRide")}
      aria-valuetext={`${status}, ${figures}`}
      onPress={() => navigation.navigate("LiveRide")}
      style={styles.bar}
    >
      <StateDot isPaused={isPaused} />
      <Text variant="label" color={problem ? "warning" : "onAccentSurface"} style={styles.status}>
        {status}
      </Text>
      {!problem && (
        <Text variant="bodyStrong" tabular maxFontSizeMultiplier={1.15}>
          {figures}
        </Text>
      )}
      <Icon name="chevron-up" color="onAccentSurface" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.accentSurface,
  },
  status: { flex: 1 },
});
