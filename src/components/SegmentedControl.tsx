import { useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing } from "@/theme/tokens";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  /** Null selects no segment. */
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

const MAX_EQUAL_WIDTH_OPTIONS = 3;
/** At a larger scale, a word such as "Schedules" breaks within a third of a small phone. */
const MAX_EQUAL_WIDTH_FONT_SCALE = 1.3;

/** Up to three segments share the width equally. More take their labels' widths and can scroll. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactElement {
  const hasEqualWidths = options.length <= MAX_EQUAL_WIDTH_OPTIONS;
  const scrollRef = useRef<ScrollView>(null);

  /** Scrolls to the end on the segment's side, so that a half-hidden one shows in full. */
  function revealSegment(index: number): void {
    if (index < options.length / 2) scrollRef.current?.scrollTo({ x: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  const segments = options.map((option, index) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role="tab"
        aria-selected={isSelected}
        disabled={disabled}
        onPress={() => {
          revealSegment(index);
          onChange(option.value);
        }}
        style={[styles.segment, hasEqualWidths && styles.equalWidth, isSelected && styles.selected]}
      >
        <Text
          variant={hasEqualWidths ? "label" : "caption"}
          color={isSelected ? "accent" : "text"}
          align="center"
          maxFontSizeMultiplier={hasEqualWidths ? MAX_EQUAL_WIDTH_FONT_SCALE : undefined}
        >
          {option.label}
        </Text>
      </Touchable>
    );
  });

  return (
    <View role="tablist" aria-label={accessibilityLabel}>
      <View style={styles.outline} />
      {hasEqualWidths ? (
        <View style={styles.row}>{segments}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}
        >
          {segments}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  row: { flexDirection: "row", flexGrow: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radii.control,
  },
  equalWidth: { flex: 1, paddingHorizontal: 2 },
  selected: { borderColor: colors.accent },
});
