import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";

import { useLayoutSize } from "@/hooks/useLayoutSize";
import { colors } from "@/theme/tokens";

import { Text } from "./Text";

interface Bar {
  value: number;
  /** Shown under the bar. With many bars, label only some. */
  label?: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** Summarises the data for screen readers. */
  accessibilityLabel: string;
  height?: number;
  /** The bar drawn in the accent colour. Without it, all bars are. */
  highlightedIndex?: number;
  /** Adds grid lines, labelled with this function. */
  formatTick?: (value: number) => string;
  style?: StyleProp<ViewStyle>;
}

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.66;
const TICK_COUNT = 2;
const LABEL_WIDTH = 44;
const LABEL_HEIGHT = 20;

export function BarChart({
  bars,
  accessibilityLabel,
  height = 140,
  highlightedIndex,
  formatTick,
  style,
}: BarChartProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const plotWidth = (size?.width ?? 0) - (formatTick ? LABEL_WIDTH : 0);
  const plotBottom = height - (bars.some((bar) => bar.label) ? LABEL_HEIGHT : 0);
  const step = plotWidth / bars.length;
  const barWidth = Math.min(step * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const maxValue = Math.max(0, ...bars.map((bar) => bar.value));
  const scaleY = scaleLinear([0, maxValue || 1], [plotBottom, formatTick ? LABEL_HEIGHT / 2 : 0]);
  const ticks =
    formatTick && maxValue > 0 ? scaleY.nice(TICK_COUNT).ticks(TICK_COUNT).slice(1) : [];

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
      style={[{ height }, style]}
    >
      {size && (
        <>
          <Svg width={plotWidth} height={plotBottom}>
            {ticks.map((tick) => (
              <Line
                key={tick}
                x1={0}
                x2={plotWidth}
                y1={scaleY(tick)}
                y2={scaleY(tick)}
                stroke={colors.cardRaised}
              />
            ))}
            {bars.map(({ value }, index) => {
              const top = Math.min(scaleY(value), plotBottom - MIN_BAR_HEIGHT);
              const isHighlighted =
                highlightedIndex === undefined ? value > 0 : index === highlightedIndex;
              return (
                <Rect
                  key={index}
                  x={(index + 0.5) * step - barWidth / 2}
                  y={top}
                  width={barWidth}
                  height={plotBottom - top}
                  rx={Math.min(3, barWidth / 3)}
                  fill={isHighlighted ? colors.accent : colors.accentMuted}
                />
              );
            })}
          </Svg>
          {ticks.map((tick) => (
            <Text
              key={tick}
              variant="small"
              align="right"
              allowFontScaling={false}
              style={[styles.tickLabel, { top: scaleY(tick) - LABEL_HEIGHT / 2 }]}
            >
              {formatTick?.(tick)}
            </Text>
          ))}
          {bars.map(({ label }, index) =>
            label ? (
              <Text
                key={index}
                variant="small"
                align="center"
                numberOfLines={1}
                allowFontScaling={false}
                style={[styles.barLabel, { left: (index + 0.5) * step - LABEL_WIDTH / 2 }]}
              >
                {label}
              </Text>
            ) : null,
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tickLabel: { position: "absolute", right: 0, lineHeight: LABEL_HEIGHT },
  barLabel: { position: "absolute", bottom: 0, width: LABEL_WIDTH },
});
