import { scaleLinear } from "d3-scale";
import { area, curveMonotoneX } from "d3-shape";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useLayoutSize } from "@/hooks/useLayoutSize";
import { colors } from "@/theme/tokens";

interface AreaChartProps {
  /** Evenly spaced samples. The vertical axis starts at 0. */
  values: readonly number[];
  /** Summarises the data for screen readers. */
  accessibilityLabel: string;
  height?: number;
}

const STROKE_WIDTH = 2;

export function AreaChart({
  values,
  accessibilityLabel,
  height = 56,
}: AreaChartProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const scaleX = scaleLinear([0, values.length - 1], [STROKE_WIDTH, width - STROKE_WIDTH]);
  const scaleY = scaleLinear([0, Math.max(1, ...values)], [height - STROKE_WIDTH, STROKE_WIDTH]);
  const drawArea = area<number>((_, index) => scaleX(index), height, scaleY).curve(curveMonotoneX);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
      style={{ height }}
    >
      {size && (
        <Svg width={width} height={height}>
          <Path d={drawArea(values) ?? ""} fill={colors.accent} fillOpacity={0.18} />
          <Path
            d={drawArea.lineY1()(values) ?? ""}
            fill="none"
            stroke={colors.accent}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
