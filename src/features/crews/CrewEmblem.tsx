import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { TONE_COLORS } from "@/components/toneColors";
import { radii, tones, type Tone } from "@/theme/tokens";

import { CREW_STYLE_ICONS } from "./crewStyles";
import type { CrewStyle } from "./types";

const TONES: Record<CrewStyle, Tone> = {
  touring: "accent",
  casual: "warning",
  commute: "neutral",
  track: "danger",
  offroad: "success",
};

export function CrewEmblem({
  crewStyle,
  size = 48,
}: {
  crewStyle: CrewStyle;
  size?: number;
}): ReactElement {
  const tone = TONES[crewStyle];
  return (
    <View
      style={[styles.emblem, { width: size, height: size, backgroundColor: tones[tone].surface }]}
    >
      <Icon name={CREW_STYLE_ICONS[crewStyle]} size={size / 2} color={TONE_COLORS[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: "center", justifyContent: "center", borderRadius: radii.card },
});
