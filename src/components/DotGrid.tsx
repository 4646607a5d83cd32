import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/theme/tokens";
import type { Size } from "@/utils/mapProjection";

const DOT_SPACING = 20;

/** The backdrop of a route that has no map tiles. */
export function DotGrid({ width, height }: Size): ReactElement {
  const rows = Array.from(
    { length: Math.ceil(height / DOT_SPACING) },
    (_, index) => `M${DOT_SPACING / 2} ${(index + 0.5) * DOT_SPACING}H${width}`,
  );
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={rows.join("")}
        stroke={colors.cardRaised}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray={[0.1, DOT_SPACING - 0.1]}
      />
    </Svg>
  );
}
