import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/theme/tokens";

import type { ColorName } from "./Text";

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  color?: ColorName;
  /** Without a label, the bar is decorative and screen readers skip it. */
  accessibilityLabel?: string;
}

export function ProgressBar({
  progress,
  color = "accent",
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-hidden={!accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: 3, overflow: "hidden", backgroundColor: colors.cardRaised },
  fill: { height: "100%", borderRadius: 3 },
});
