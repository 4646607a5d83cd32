import { scaleLinear } from "d3-scale";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/generated/limits";
import { AreaChart } from "@/components/AreaChart";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { colors, sizes, spacing } from "@/theme/tokens";
import { formatSpeedKmh } from "@/utils/formatNumber";

import { buildSpeedProfile } from "../buildSpeedProfile";
import { CropHandle, TARGET_OVERLAP } from "./CropHandle";
import {
  calculateRangeFigures,
  findNearestIndex,
  getFraction,
  moveEnd,
  stepEnd,
  type IndexedTrack,
  type PointRange,
} from "./indexedTrack";

const ENDS = ["first", "last"] as const;
const CHART_HEIGHT = 76;
/** Android ignores touches outside a parent, so the handles' targets must fit beside the chart. */
const CHART_INSET = sizes.touchTarget - TARGET_OVERLAP;
/** Fractions of the chart. The buttons are finer than a thumb can drag. */
const BUTTON_STEP = 0.002;
const SCREEN_READER_STEP = 0.02;

interface Props {
  track: IndexedTrack;
  range: PointRange;
  onChange: (range: PointRange) => void;
}

export function CropRangeCard({ track, range, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [size, handleLayout] = useLayoutSize();
  const lastIndex = track.points.length - 1;
  const scaleX = scaleLinear([0, 1], [CHART_INSET, (size?.width ?? 0) - CHART_INSET]);
  const getX = (end: keyof PointRange): number => scaleX(getFraction(track, range[end]));
  const formatTime = (end: keyof PointRange): string =>
    format.dateAs(track.points[range[end]]?.timeMs ?? 0, "timeWithSeconds");

  const chart = useMemo(() => {
    const { maxSpeedKmh } = calculateRangeFigures(track, { first: 0, last: lastIndex });
    return (
      <AreaChart
        values={buildSpeedProfile(track.points, LIMITS.MAX_SPEED_PROFILE_SAMPLES, maxSpeedKmh)}
        height={CHART_HEIGHT}
        accessibilityLabel={t("rides.detail.speedChart", { maxSpeed: formatSpeedKmh(maxSpeedKmh) })}
      />
    );
  }, [track, lastIndex, t]);

  function renderHandle(end: keyof PointRange): ReactElement {
    return (
      <CropHandle
        key={end}
        end={end}
        x={getX(end)}
        label={t(`rides.crop.${end}.label`)}
        percentage={Math.round(100 * getFraction(track, range[end]))}
        valueText={formatTime(end)}
        onDrag={(x) =>
          onChange(moveEnd(track, range, end, findNearestIndex(track, scaleX.invert(x))))
        }
        onStep={(direction) => onChange(stepEnd(track, range, end, direction * SCREEN_READER_STEP))}
      />
    );
  }

  function renderStepButton(end: keyof PointRange, direction: "earlier" | "later"): ReactElement {
    const stepped = stepEnd(track, range, end, direction === "later" ? BUTTON_STEP : -BUTTON_STEP);
    return (
      <IconButton
        icon={direction === "later" ? "chevron-right" : "chevron-left"}
        color="accent"
        label={t(`rides.crop.${end}.${direction}`)}
        disabled={stepped[end] === range[end]}
        onPress={() => onChange(stepped)}
      />
    );
  }

  return (
    <Card padded={false} style={styles.card}>
      <View onLayout={handleLayout} style={styles.chart}>
        {chart}
        {size && (
          <>
            <View style={[styles.overlay, styles.removed, { left: 0, width: getX("first") }]} />
            <View style={[styles.overlay, styles.removed, { left: getX("last"), right: 0 }]} />
            <View
              style={[
                styles.overlay,
                styles.kept,
                { left: getX("first"), width: getX("last") - getX("first") },
              ]}
            />
            {ENDS.map(renderHandle)}
          </>
        )}
      </View>
      <View style={styles.steppers}>
        {ENDS.map((end) => (
          <View key={end} style={styles.stepper}>
            {renderStepButton(end, "earlier")}
            <View>
              <Text variant="caption" align="center">
                {t(`rides.crop.${end}.label`)}
              </Text>
              <Text variant="bodyStrong" tabular align="center">
                {formatTime(end)}
              </Text>
            </View>
            {renderStepButton(end, "later")}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  chart: { paddingHorizontal: CHART_INSET, paddingTop: spacing.sm },
  overlay: { position: "absolute", top: 0, bottom: 0, pointerEvents: "none" },
  removed: { backgroundColor: colors.card, opacity: 0.7 },
  kept: { borderTopWidth: 2, borderBottomWidth: 2, borderColor: colors.accent },
  steppers: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.xs },
  stepper: { flexGrow: 1, flexDirection: "row", alignItems: "center", justifyContent: "center" },
});
