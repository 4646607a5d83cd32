import type { ReactElement } from "react";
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

/** Up to three segments share the width equally. More take their labels' widths and can scroll. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactElement {
  const hasEqualWidths = options.length <= MAX_EQUAL_WIDTH_OPTIONS;
  const segments = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role="tab"
        aria-selected={isSelected}
        disabled={disabled}
        onPress={() => onChange(option.value)}
        style={[styles.segment, hasEqualWidths && styles.equalWidth, isSelected && styles.selected]}
      >
        <Text
          variant={hasEqualWidths ? "label" : "caption"}
          color={isSelected ? "accent" : "text"}
          align="center"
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
