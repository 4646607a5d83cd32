import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

const LANDSCAPES = {
  sunset: {
    sky: "#3d3472",
    horizon: "#d98c78",
    farRidge: "M0 52C14 46 22 49 34 55S56 50 68 48S88 54 100 53",
    nearRidge: "M0 68C12 72 24 70 36 66S58 68 72 70S90 66 100 69",
  },
  forest: {
    sky: "#2f5860",
    horizon: "#cfc291",
    farRidge: "M0 56C12 54 20 42 32 44S50 54 62 50S84 44 100 54",
    nearRidge: "M0 66C14 62 26 70 40 68S62 62 76 66S92 70 100 64",
  },
  morning: {
    sky: "#2a4a73",
    horizon: "#a3c3d6",
    farRidge: "M0 46C10 44 18 54 30 54S48 44 60 47S82 58 100 50",
    nearRidge: "M0 70C16 68 28 60 42 62S64 72 78 70S92 64 100 66",
  },
  dusk: {
    sky: "#2a2556",
    horizon: "#8a7cc8",
    farRidge: "M0 54C8 52 14 41 24 43S42 56 56 54S80 42 100 48",
    nearRidge: "M0 64C12 66 22 72 38 70S60 63 74 64S90 72 100 70",
  },
};

export type LandscapeName = keyof typeof LANDSCAPES;

export const LANDSCAPE_NAMES = Object.keys(LANDSCAPES) as LandscapeName[];

/** Sky, hills and a road that fill the parent. The road is the lowest 16%. */
export function Landscape({ name }: { name: LandscapeName }): ReactElement {
  const gradientId = useId();
  const { sky, horizon, farRidge, nearRidge } = LANDSCAPES[name];
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={sky} />
            <Stop offset="0.72" stopColor={horizon} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        <Path d={`${farRidge}V100H0z`} fill={sky} fillOpacity={0.5} />
        <Path d={`${nearRidge}V100H0z`} fill={sky} fillOpacity={0.85} />
        <Rect y={84} width={100} height={16} fill="#2b2d3a" />
      </Svg>
      <View style={styles.sun} />
    </View>
  );
}

const styles = StyleSheet.create({
  sun: {
    position: "absolute",
    top: "15%",
    right: "9%",
    height: "13%",
    aspectRatio: 1,
    borderRadius: 999,
    backgroundColor: "rgba(255, 255, 255, 0.72)",
  },
});
