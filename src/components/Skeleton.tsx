import type { ReactElement } from "react";
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { colors, radii } from "@/theme/tokens";

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** One block of a loading placeholder. */
export function Skeleton({ width = "100%", height = 12, style }: SkeletonProps): ReactElement {
  return <View style={[styles.block, { width, height }, style]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.tag, backgroundColor: colors.cardRaised },
});
