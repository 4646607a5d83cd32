import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsNarrowLayout } from "@/hooks/useIsNarrowLayout";
import { colors, radii, sizes, spacing } from "@/theme/tokens";

import { useRecorderState } from "../RecorderContext";
import { StateDot } from "../StateDot";

const GPS_ICONS = {
  good: { name: "signal-cellular-3", color: "success" },
  weak: { name: "signal-cellular-1", color: "warning" },
  searching: { name: "signal-cellular-outline", color: "warning" },
} as const;

export function RideStatus(): ReactElement | null {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const isPaused = useRecorderState(({ ride }) => ride?.state === "paused");
  const vehicleName = useRecorderState(({ ride }) => ride?.vehicleName);
  const gpsQuality = useRecorderState((state) => state.gpsQuality);
  const stateText = t(isPaused ? "recording.states.paused" : "recording.states.recording");
  const gpsText = t(`recording.gps.${gpsQuality}`);
  // A weak signal comes and goes too often to announce.
  useAnnouncement(!isPaused && gpsQuality === "searching" ? `${stateText}, ${gpsText}` : stateText);
  if (vehicleName === undefined) return null;

  const status = `${stateText} · ${vehicleName}`;

  return (
    <View
      accessible
      role="status"
      aria-label={isPaused ? status : `${status}, ${gpsText}`}
      style={styles.status}
    >
      <StateDot isPaused={isPaused} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={1}>
          {isNarrow ? stateText : status}
        </Text>
        {!isPaused && gpsQuality !== "good" && (
          <Text variant="caption" color="warning" numberOfLines={1}>
            {gpsText}
          </Text>
        )}
      </View>
      {!isPaused && <Icon {...GPS_ICONS[gpsQuality]} size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  text: { flexShrink: 1 },
});
