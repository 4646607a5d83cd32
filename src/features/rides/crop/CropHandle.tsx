import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { colors, radii, sizes } from "@/theme/tokens";

import type { PointRange } from "./indexedTrack";

const GRIP_WIDTH = 16;
/** How far the target reaches into the kept range. The rest lies outside, so both stay reachable. */
export const TARGET_OVERLAP = 14;

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const DRAG_THRESHOLD = 2;

interface Props {
  end: keyof PointRange;
  /** Where the crop cuts, from the parent's left edge. */
  x: number;
  label: string;
  percentage: number;
  valueText: string;
  onDrag: (x: number) => void;
  onStep: (direction: 1 | -1) => void;
}

export function CropHandle({
  end,
  x,
  label,
  percentage,
  valueText,
  onDrag,
  onStep,
}: Props): ReactElement {
  const [dragStartX, setDragStartX] = useState<number | null>(null);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => setDragStartX(x))
    .onUpdate(({ translationX }) => onDrag((dragStartX ?? x) + translationX))
    .onFinalize(() => setDragStartX(null));
  const left = end === "first" ? x + TARGET_OVERLAP - sizes.touchTarget : x - TARGET_OVERLAP;

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === "increment" ? 1 : -1)
        }
        style={[styles.target, { left }]}
      >
        <View style={[styles.grip, styles[end], dragStartX !== null && styles.pressed]}>
          <View style={styles.notch} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: "absolute", top: 0, bottom: 0, width: sizes.touchTarget },
  grip: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: GRIP_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accent,
  },
  first: {
    right: TARGET_OVERLAP,
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
  },
  last: {
    left: TARGET_OVERLAP,
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
  pressed: { backgroundColor: colors.onAccentSurface },
  notch: { width: 3, height: 22, borderRadius: 2, backgroundColor: colors.onAccent },
});
