import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { colors } from "@/theme/tokens";

const MAIN_ROADS =
  "M72 0c14 34 62 44 54 92s-70 62-76 122 34 70 26 116" +
  "M312 0c-16 42-34 60-22 96s46 52 36 94-46 50-36 140" +
  "M0 246c40-6 62-24 96-12s34 50 70 48 26-34 58-30 30 34 62 24 52-46 104-38";
const SIDE_ROADS =
  "M8 0c6 48 58 52 62 98s-38 78-42 130" +
  "M158 0c-6 44-44 60-62 92M0 156c52-18 84 20 140 18s78-14 110 10 40 60 44 96" +
  "M322 28c10 48-6 92-58 102s-96-6-130 36M262 0c26 44 72 76 128 88M390 172c-34 14-44 34-40 62";
const ROUTE =
  "M196 282c14-16 44-20 42-44s-38-26-42-52 16-34 2-52-40-20-30-38 38-12 54-20 10-22 24-22" +
  " 14 20 26 16 2-26 14-28 10 24 22 22 8-18 20-16";

/** A mountain pass on a faint map, which fades into the page at its top and bottom. */
export function SignInArtwork(): ReactElement {
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width="100%" height="100%" viewBox="0 0 390 330" preserveAspectRatio="xMidYMin slice">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={SIDE_ROADS} stroke={colors.card} strokeWidth={1.2} />
          <Path d={MAIN_ROADS} stroke={colors.card} strokeWidth={2.6} />
          <Path d={ROUTE} stroke={colors.accent} strokeOpacity={0.16} strokeWidth={12} />
          <Path d={ROUTE} stroke={colors.accent} strokeWidth={4} />
        </G>
        <G stroke={colors.background} strokeWidth={3}>
          <Circle cx={196} cy={282} r={7} fill={colors.success} />
          <Circle cx={328} cy={48} r={7} fill={colors.onAccentSurface} />
        </G>
      </Svg>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="artworkFade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={colors.background} />
              <Stop offset={0.12} stopColor={colors.background} stopOpacity={0} />
              <Stop offset={0.55} stopColor={colors.background} stopOpacity={0} />
              <Stop offset={1} stopColor={colors.background} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#artworkFade)" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { ...StyleSheet.absoluteFill, overflow: "hidden" },
});
